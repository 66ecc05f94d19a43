export * from './actions';
export * from './maskContacts';
export * from './maskNames';
export * from './records';
