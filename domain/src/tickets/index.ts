export * from './actions';
export * from './codes';
export * from './records';
