export * from './actions';
export * from './cards';
export * from './filters';
export * from './freeDays';
export * from './ranking';
export * from './records';
