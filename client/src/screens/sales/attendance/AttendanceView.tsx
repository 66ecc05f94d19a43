import {
  checkInsByHour,
  turnoutOf,
  type Attendance,
  type LiveEvent,
  type TicketTier,
} from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, ListGroup, ListRow, Meter, Text } from '../../../components';
import { BarChart, type Bar } from '../../../components/chart/BarChart';
import { MeterRow } from '../../../components/chart/MeterRow';
import { useFormat } from '../../../locales/format';
import { useNow } from '../../../provider/now';
import { useAppNavigation } from '../../navigation';
import { Headline } from '../Headline';

interface Props {
  event: LiveEvent;
  tiers: TicketTier[];
  attendance: Attendance | null;
}

function HourlyCard({ event, attendance }: Props): ReactNode {
  const { t } = useTranslation('sales');
  const format = useFormat();
  const bars = checkInsByHour(attendance, event).map(({ startAt, admitted }): Bar => ({
    key: startAt.toISOString(),
    label: format.date(startAt, event.timeZone, { hour: 'numeric' }),
    value: admitted,
    text: t('attendance.hour', {
      time: format.dateTime(startAt, event.timeZone),
      number: format.number(admitted),
    }),
  }));
  const most = Math.max(...bars.map(({ value }) => value));
  return (
    <Card>
      <Text variant="card">{t('attendance.byHour')}</Text>
      {most > 0 ? (
        <BarChart
          label={t('attendance.byHour')}
          bars={bars}
          formatValue={format.number}
          restingKey={bars.find(({ value }) => value === most)?.key}
        />
      ) : (
        <Text tone="muted">{t('attendance.nobodyYet')}</Text>
      )}
    </Card>
  );
}

function Turnout(props: Props): ReactNode {
  const { t } = useTranslation('sales');
  const { number } = useFormat();
  const { event, tiers, attendance } = props;
  const absence = useNow() >= event.endAt ? 'noShows' : 'toCome';
  const whole = turnoutOf(attendance);
  const percent = (share: number): string => number(share, { style: 'percent' });
  const absent = (count: number): string =>
    t(`attendance.${absence}`, { count, number: number(count) });
  return (
    <>
      <Card>
        <Headline
          label={t('attendance.checkedIn')}
          figure={number(whole.admitted)}
          gain={t('attendance.shareOf', {
            share: percent(whole.share),
            expected: number(whole.expected),
          })}
          detail={absent(whole.absent)}
        />
        <Meter label={t('attendance.checkedIn')} share={whole.share} />
      </Card>
      <HourlyCard {...props} />
      <Card style={{ gap: 16 }}>
        {tiers.map(({ id, name }) => {
          const tier = turnoutOf(attendance, id);
          return (
            <MeterRow
              key={id}
              title={name}
              detail={`${number(tier.admitted)} / ${number(tier.expected)} · ${percent(tier.share)}`}
              note={absent(tier.absent)}
              share={tier.share}
            />
          );
        })}
      </Card>
    </>
  );
}

export function AttendanceView(props: Props): ReactNode {
  const { t } = useTranslation(['sales', 'door']);
  const navigation = useAppNavigation();
  const eventId = props.event.id;
  return (
    <>
      {turnoutOf(props.attendance).expected > 0 ? (
        <Turnout {...props} />
      ) : (
        <EmptyState
          icon="account-group"
          title={t('attendance.empty.title')}
          body={t('attendance.empty.body')}
        />
      )}
      <ListGroup>
        <ListRow
          icon="shield-account"
          title={t('door:staff.title')}
          onPress={() => navigation.navigate('DoorStaff', { eventId })}
        />
        <ListRow
          icon="account-star"
          title={t('door:guests.title')}
          onPress={() => navigation.navigate('GuestList', { eventId })}
        />
      </ListGroup>
    </>
  );
}
