export * from './actions';
export * from './payouts';
export * from './records';
export * from './timing';
