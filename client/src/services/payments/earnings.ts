import {
  dayIn,
  pendingEarnings,
  recentMonths,
  sentByMonth,
  spanOfDay,
  UNSENT_STATES,
  type Earning,
  type MonthTotal,
  type PayeeStanding,
  type Payout,
  type PayoutSource,
} from '@footlight/domain';
import { limit, orderBy, query, where, type Query } from 'firebase/firestore';
import { useAccount } from '../../provider/account';
import { useNow } from '../../provider/now';
import { useCollections } from '../core/collections';
import { combineLive } from '../core/combineLive';
import { useCompleteLiveList } from '../core/completeLiveList';
import { useLiveList, type Live } from '../core/live';
import { useLivePages, type LivePages } from '../core/livePages';

export const CHART_MONTHS = 6;

export interface Earnings {
  pending: Earning[];
  months: MonthTotal[];
}

function useOwnPayouts(): Query<Payout> {
  return query(useCollections()('payouts'), where('payeeId', '==', useAccount().id));
}

/** Unsent payouts, and those that paid gigs will bring. */
export function usePendingEarnings(standing: PayeeStanding): Omit<Live<Earning[]>, 'updatedAt'> {
  const paidGigs = query(
    useCollections()('bookings'),
    where('entertainerId', '==', useAccount().id),
    where('state', 'in', ['paid', 'disputed']),
  );
  const unsentPayouts = query(useOwnPayouts(), where('state', 'in', UNSENT_STATES));
  return combineLive(
    {
      bookings: useCompleteLiveList(['earnings', 'gigs'], paidGigs),
      payouts: useCompleteLiveList(['earnings', 'unsent'], unsentPayouts),
    },
    ({ bookings, payouts }) => pendingEarnings(bookings, payouts, standing),
  );
}

export function useEarnings(
  standing: PayeeStanding,
  timeZone: string,
): Omit<Live<Earnings>, 'updatedAt'> {
  const today = dayIn(useNow(), timeZone);
  const months = recentMonths(today, CHART_MONTHS);
  const since = spanOfDay(months[0] ?? today, timeZone).startAt;
  const recentPayouts = query(
    useOwnPayouts(),
    where('sentAt', '>=', since),
    orderBy('sentAt', 'desc'),
  );
  return combineLive(
    {
      pending: { ...usePendingEarnings(standing), updatedAt: null },
      sent: useCompleteLiveList(['earnings', 'recent'], recentPayouts),
    },
    ({ pending, sent }) => ({ pending, months: sentByMonth(sent, months, timeZone) }),
  );
}

export function useSentPayouts(): LivePages<Payout> {
  const sent = query(useOwnPayouts(), where('state', '==', 'sent'), orderBy('sentAt', 'desc'));
  return useLivePages(['earnings', 'sent'], sent, 10);
}

/** A query, since the rules can't tell whose a payout is before it exists. */
export function usePayoutFor({ kind, id }: PayoutSource): Payout | undefined {
  const matching = query(
    useOwnPayouts(),
    where('source.kind', '==', kind),
    where('source.id', '==', id),
    limit(1),
  );
  return useLiveList(['payout', kind, id], matching).data?.[0];
}
