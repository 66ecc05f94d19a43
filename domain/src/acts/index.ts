export * from './actions';
export * from './availability';
export * from './derived';
export * from './hours';
export * from './limits';
export * from './records';
export * from './schemas';
export * from './video';
