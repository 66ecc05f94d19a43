export * from './actions';
export * from './quote';
export * from './records';
export * from './refundSplit';
export * from './reminders';
export * from './slot';
export * from './transitions';
