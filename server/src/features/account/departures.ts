import type { Obligation } from '@footlight/domain';
import type { Context } from '../../core/context';
import { departure as acts } from '../acts/departure';
import { departure as admin } from '../admin/departure';
import { departure as bookings } from '../bookings/departure';
import { departure as chat } from '../chat/departure';
import { departure as discover } from '../discover/departure';
import { departure as door } from '../door/departure';
import { departure as events } from '../events/departure';
import { departure as notifications } from '../notifications/departure';
import { departure as payments } from '../payments/departure';
import { departure as reviews } from '../reviews/departure';
import { departure as sales } from '../sales/departure';
import { departure as support } from '../support/departure';
import { departure as tickets } from '../tickets/departure';
import { departure as verification } from '../verification/departure';

// Notifications go last, since erasing the rest may write some.
export const DEPARTURES = [
  acts,
  admin,
  bookings,
  chat,
  discover,
  door,
  events,
  payments,
  reviews,
  sales,
  support,
  tickets,
  verification,
  notifications,
];

export async function obligationsOf(context: Context, uid: string): Promise<Obligation[]> {
  const answers = await Promise.all(
    DEPARTURES.map((departure) => departure.waitsFor?.(context, uid) ?? []),
  );
  return [...new Set(answers.flat())];
}
