export * from './actions';
export * from './nearby';
export * from './phase';
export * from './records';
