export * from './actions';
export * from './breakEven';
export * from './buckets';
export * from './nameSearch';
export * from './records';
export * from './series';
export * from './tierStanding';
export * from './totals';
