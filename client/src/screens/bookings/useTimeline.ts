import {
  bookingDeadline,
  DAY,
  type Booking,
  type BookingActor,
  type BookingMove,
  type BookingStep,
} from '@footlight/domain';
import { useTranslation } from 'react-i18next';
import { useTimeWords } from '../../components';
import { useFormat } from '../../locales/format';
import { usePartyName } from './usePartyName';

export interface TimelineRow {
  mark: 'done' | 'stopped' | 'flagged' | 'current' | 'ahead';
  title: string;
  when: string;
}

const GOOD_NEWS: BookingStep[] = ['accept', 'pay', 'complete', 'settle'];

/** What has happened, then what comes next. */
export function useTimeline(booking: Booking, viewer: BookingActor, now: Date): TimelineRow[] {
  const { t } = useTranslation('bookings', { keyPrefix: 'timeline' });
  const format = useFormat();
  const { duration } = useTimeWords();
  const nameOf = usePartyName();
  const dayOf = (at: Date, zone?: string): string =>
    format.date(at, zone, { day: 'numeric', month: 'short' });
  const stampOf = (at: Date): string =>
    now.getTime() - at.getTime() < 6 * DAY
      ? `${format.date(at, undefined, { weekday: 'short' })} ${format.time(at)}`
      : dayOf(at);
  const rowOf = ({ step, by, at }: BookingMove): TimelineRow => {
    const setback = step === 'dispute' ? 'flagged' : 'stopped';
    return {
      mark: GOOD_NEWS.includes(step) ? 'done' : setback,
      title: t(step, {
        name: nameOf(booking, by === 'customer' ? by : 'entertainer'),
        context: by === viewer ? 'own' : undefined,
      }),
      when: stampOf(at),
    };
  };

  function whatFollows(): TimelineRow[] {
    if (booking.state === 'disputed')
      return [{ mark: 'current', title: t('awaitSupport'), when: '' }];
    const deadline = bookingDeadline(booking);
    if (!deadline) return [];
    if (now >= deadline.at)
      return [rowOf({ step: deadline.transition.step, by: 'system', at: deadline.at })];
    const when = t('left', { time: duration(deadline.at.getTime() - now.getTime()) });
    const payment = t(viewer === 'customer' ? 'payNow' : 'awaitPayment');
    const show: TimelineRow = {
      mark: 'ahead',
      title: t('show'),
      when: dayOf(booking.startAt, booking.timeZone),
    };
    if (booking.state === 'accepted') return [{ mark: 'current', title: payment, when }, show];
    if (booking.state === 'requested') {
      const title = t(viewer === 'entertainer' ? 'answer' : 'awaitAnswer');
      return [{ mark: 'current', title, when }, { mark: 'ahead', title: payment, when: '' }, show];
    }
    if (now < booking.endAt) return [{ ...show, mark: 'current' }];
    return [
      { ...show, mark: 'done' },
      { mark: 'current', title: t('autoComplete'), when },
    ];
  }

  return [
    { mark: 'done', title: t('request'), when: stampOf(booking.createdAt) },
    ...booking.history.map(rowOf),
    ...whatFollows(),
  ];
}
