import { refusalsOf, type Actions } from '../core';

export const eventsActions = {} satisfies Actions;

export const eventsRefusal = refusalsOf('events', []);
