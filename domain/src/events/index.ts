export * from './actions';
export * from './details';
export * from './lineup';
export * from './nearby';
export * from './phase';
export * from './records';
export * from './tiers';
