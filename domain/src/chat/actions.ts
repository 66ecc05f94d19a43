import { refusalsOf, type Actions } from '../core';

export const chatActions = {} satisfies Actions;

export const chatRefusal = refusalsOf('chat', []);
