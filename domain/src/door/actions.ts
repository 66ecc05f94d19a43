import { refusalsOf, type Actions } from '../core';

export const doorActions = {} satisfies Actions;

export const doorRefusal = refusalsOf('door', []);
