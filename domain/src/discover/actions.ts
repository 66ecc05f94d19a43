import { refusalsOf, type Actions } from '../core';

export const discoverActions = {} satisfies Actions;

export const discoverRefusal = refusalsOf('discover', []);
