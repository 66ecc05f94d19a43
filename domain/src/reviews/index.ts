export * from './actions';
export * from './eligibility';
export * from './rating';
export * from './records';
