export * from './actions';
export * from './codes';
export * from './holding';
export * from './records';
export * from './selling';
