import { refusalsOf, type Actions } from '../core';

export const verificationActions = {} satisfies Actions;

export const verificationRefusal = refusalsOf('verification', []);
