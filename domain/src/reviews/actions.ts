import { refusalsOf, type Actions } from '../core';

export const reviewsActions = {} satisfies Actions;

export const reviewsRefusal = refusalsOf('reviews', []);
