export * from './actions';
export * from './earnings';
export * from './payouts';
export * from './records';
export * from './timing';
