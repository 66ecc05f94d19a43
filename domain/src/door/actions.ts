import { z } from 'zod';
import {
  action,
  idSchema,
  instantSchema,
  refusalsOf,
  requestKeySchema,
  type Actions,
} from '../core';
import type { LiveEvent } from '../events/records';
import { MAX_TICKETS_AN_ORDER } from '../tickets/selling';
import type { DoorTicket } from './records';
import type { ScanResult } from './scanning';

export const DOOR_LIMITS = { staff: 30, matches: 20, codeLength: 200 };

export type DoorEvent = Pick<
  LiveEvent,
  'id' | 'title' | 'posterKey' | 'promoterName' | 'venueName' | 'startAt' | 'endAt' | 'timeZone'
>;

const nameSchema = z.string().trim().min(1).max(60);
const atEvent = z.object({ eventId: idSchema });
const keyed = atEvent.extend({ key: requestKeySchema });
const invited = atEvent.extend({ token: idSchema });

export const doorInviteSchema = z.object({ label: nameSchema });
export const guestSchema = z.object({
  name: nameSchema,
  tierId: idSchema,
  qty: z.int().min(1).max(MAX_TICKETS_AN_ORDER),
});

// One account may be signed in at several doors.
const SCANS_PER_MINUTE = 1200;

export const doorActions = {
  scan: action<ScanResult>()(
    keyed.extend({ code: z.string().max(DOOR_LIMITS.codeLength) }),
    SCANS_PER_MINUTE,
  ),
  admit: action<ScanResult>()(keyed.extend({ ticketId: idSchema }), SCANS_PER_MINUTE),
  undo: action()(atEvent.extend({ ticketId: idSchema, checkedInAt: instantSchema })),
  search: action<DoorTicket[]>()(atEvent.extend({ name: z.string().max(80) }), 300),
  addGuest: action<{ orderId: string }>()(keyed.extend(guestSchema.shape)),
  invite: action<{ token: string }>()(atEvent.extend(doorInviteSchema.shape)),
  withdrawInvite: action()(invited),
  previewInvite: action<DoorEvent>()(invited, 30),
  join: action()(invited, 30),
  removeStaff: action()(atEvent.extend({ userId: idSchema })),
  shifts: action<DoorEvent[]>()(z.object({})),
} satisfies Actions;

export const doorRefusal = refusalsOf('door', ['closed', 'notOpen', 'inviteGone', 'tooManyStaff']);
