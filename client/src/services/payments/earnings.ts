import {
  dayIn,
  pendingEarnings,
  recentMonths,
  sentByMonth,
  spanOfDay,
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
import { useLiveList, type Live } from '../core/live';
import { useLivePages, type LivePages } from '../core/livePages';

export const CHART_MONTHS = 6;
const MOST = 500;

export interface Earnings {
  pending: Earning[];
  months: MonthTotal[];
}

function useOwnPayouts(): Query<Payout> {
  return query(useCollections()('payouts'), where('payeeId', '==', useAccount().id));
}

export function useEarnings(
  standing: PayeeStanding,
  timeZone: string,
): Omit<Live<Earnings>, 'updatedAt'> {
  const { id } = useAccount();
  const own = useOwnPayouts();
  const today = dayIn(useNow(), timeZone);
  const months = recentMonths(today, CHART_MONTHS);
  const since = spanOfDay(months[0] ?? today, timeZone).startAt;
  const gigs = query(
    useCollections()('bookings'),
    where('entertainerId', '==', id),
    where('state', 'in', ['paid', 'disputed']),
    limit(MOST),
  );
  const unsent = query(
    own,
    where('state', 'in', ['scheduled', 'held', 'sending', 'failed']),
    limit(MOST),
  );
  const recent = query(own, where('sentAt', '>=', since), orderBy('sentAt', 'desc'), limit(MOST));
  return combineLive(
    {
      bookings: useLiveList(['earnings', 'gigs'], gigs),
      payouts: useLiveList(['earnings', 'unsent'], unsent),
      sent: useLiveList(['earnings', 'recent'], recent),
    },
    ({ bookings, payouts, sent }) => ({
      pending: pendingEarnings(bookings, payouts, standing),
      months: sentByMonth(sent, months, timeZone),
    }),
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
