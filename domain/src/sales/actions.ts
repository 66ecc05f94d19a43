import { refusalsOf, type Actions } from '../core';

export const salesActions = {} satisfies Actions;

export const salesRefusal = refusalsOf('sales', []);
