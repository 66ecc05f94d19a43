export * from './actions';
export * from './buckets';
export * from './records';
export * from './totals';
