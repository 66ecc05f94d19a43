export * from './actions';
export * from './attendance';
export * from './records';
export * from './scanning';
