import { z } from 'zod';
import { action, type Actions } from '../core';

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const notificationsActions = {
  registerDevice: action<{ registrationId: string }>()(
    z.object({
      token: z.string().min(1).max(4096),
      timeZone: z.string().max(64).refine(isTimeZone),
    }),
  ),
  /** Needs no sign-in, so that a device that signed out offline can still do it. */
  forgetDevice: action()(z.object({ registrationId: z.uuid() }), 30),
  markAllRead: action()(z.object({}), 30),
} satisfies Actions;
