import { refusalsOf, type Actions } from '../core';

export const supportActions = {} satisfies Actions;

export const supportRefusal = refusalsOf('support', []);
