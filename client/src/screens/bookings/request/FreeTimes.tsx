import {
  DAY,
  getDurationMs,
  HOUR,
  minuteIn,
  spanOfDay,
  suggestGigs,
  type Day,
  type Span,
} from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip, Notice } from '../../../components';
import { useFormat } from '../../../locales/format';

const DEFAULT_DURATION_MS = 3 * HOUR;
/** An earlier start belongs to the previous night: it can be typed, but isn't suggested. */
export const NIGHT_END_MINUTE = 6 * 60;

interface Props {
  day: Day;
  spans: Span[];
  timeZone: string;
  minHours: number | null;
  chosen: Span | null;
  onChoose(startMin: number, endMin: number): void;
}

/** A day's free stretches, and start times that fill in both fields with one tap. */
export function FreeTimes({ day, spans, timeZone, minHours, chosen, onChoose }: Props): ReactNode {
  const { t } = useTranslation('bookings', { keyPrefix: 'request' });
  const format = useFormat();
  const minuteOf = (at: Date): number => minuteIn(at, timeZone);

  const formatSpan = (span: Span): string => {
    const time = format.clock(minuteOf(span.startAt));
    if (getDurationMs(span) >= DAY)
      return minuteOf(span.startAt) === 0 ? t('allDay') : t('freeFrom', { time });
    const times = `${time} – ${format.clock(minuteOf(span.endAt))}`;
    return span.endAt > spanOfDay(day, timeZone).endAt ? t('overnight', { times }) : times;
  };
  if (spans.length === 0)
    return (
      <Notice
        icon="calendar-remove"
        tone="warn"
        title={t('nothingFree', { day: format.day(day) })}
      />
    );

  const gigs = suggestGigs(spans, {
    day,
    timeZone,
    preferredMs: chosen ? getDurationMs(chosen) : DEFAULT_DURATION_MS,
    minimumMs: (minHours ?? 1) * HOUR,
  }).filter(({ startAt }) => minuteOf(startAt) >= NIGHT_END_MINUTE);
  return (
    <View className="gap-1">
      <Notice
        icon="clock-check-outline"
        tone="good"
        title={t('freeOn', { day: format.day(day) })}
        text={spans.map(formatSpan).join('\n')}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
      >
        {gigs.map(({ startAt, endAt }) => (
          <Chip
            key={startAt.getTime()}
            label={format.clock(minuteOf(startAt))}
            isSelected={startAt.getTime() === chosen?.startAt.getTime()}
            onPress={() => onChoose(minuteOf(startAt), minuteOf(endAt))}
          />
        ))}
      </ScrollView>
    </View>
  );
}
