import { refusalsOf, type Actions } from '../core';

export const notificationsActions = {} satisfies Actions;

export const notificationsRefusal = refusalsOf('notifications', []);
