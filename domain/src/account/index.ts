export * from './actions';
export * from './details';
export * from './records';
export * from './signIn';
