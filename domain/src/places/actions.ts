import { refusalsOf, type Actions } from '../core';

export const placesActions = {} satisfies Actions;

export const placesRefusal = refusalsOf('places', []);
