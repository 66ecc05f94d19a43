import { refusalsOf, type Actions } from '../core';

export const paymentsActions = {} satisfies Actions;

export const paymentsRefusal = refusalsOf('payments', []);
