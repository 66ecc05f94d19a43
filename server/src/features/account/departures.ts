import type { Obligation } from '@footlight/domain';
import type { Context } from '../../core/context';
import { departure as bookings } from '../bookings/departure';
import { departure as chat } from '../chat/departure';
import { departure as notifications } from '../notifications/departure';
import { departure as payments } from '../payments/departure';
import { departure as reviews } from '../reviews/departure';

// Notifications go last, since erasing the rest may write some.
export const DEPARTURES = [bookings, chat, payments, reviews, notifications];

export async function obligationsOf(context: Context, uid: string): Promise<Obligation[]> {
  const answers = await Promise.all(
    DEPARTURES.map((departure) => departure.waitsFor?.(context, uid) ?? []),
  );
  return [...new Set(answers.flat())];
}
