import { refusalsOf, type Actions } from '../core';

export const ticketsActions = {} satisfies Actions;

export const ticketsRefusal = refusalsOf('tickets', []);
