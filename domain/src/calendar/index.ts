export * from './appointments';
export * from './entries';
export * from './months';
