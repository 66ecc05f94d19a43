import { refusalsOf, type Actions } from '../core';

export const bookingsActions = {} satisfies Actions;

export const bookingsRefusal = refusalsOf('bookings', []);
