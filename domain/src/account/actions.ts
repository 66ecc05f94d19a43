import { refusalsOf, type Actions } from '../core';

export const accountActions = {} satisfies Actions;

export const accountRefusal = refusalsOf('account', []);
