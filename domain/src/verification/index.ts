export * from './actions';
export * from './identity';
export * from './records';
