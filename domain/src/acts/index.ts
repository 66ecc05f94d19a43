export * from './actions';
export * from './availability';
export * from './derived';
export * from './limits';
export * from './records';
