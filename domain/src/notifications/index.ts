export * from './actions';
export * from './records';
export * from './catalogue';
export * from './wording';
