import { refusalsOf, type Actions } from '../core';

export const adminActions = {} satisfies Actions;

export const adminRefusal = refusalsOf('admin', []);
