import { refusalsOf, type Actions } from '../core';

export const actsActions = {} satisfies Actions;

export const actsRefusal = refusalsOf('acts', []);
