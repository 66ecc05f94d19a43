export * from './actions';
export * from './maskContacts';
export * from './records';
