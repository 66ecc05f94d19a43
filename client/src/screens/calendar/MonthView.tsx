import {
  CALENDAR_KINDS,
  dayIn,
  firstOfMonth,
  isOnCalendarDay,
  type CalendarEntry,
  type CalendarKind,
  type Day,
} from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Loaded, MonthGrid, Notice, Skeleton, type DayLook } from '../../components';
import { useFormat } from '../../locales/format';
import { useNow } from '../../provider/now';
import { useCalendarEntries } from '../../services/calendar/entries';
import { DayHeading } from './DayHeading';
import { EntryCard } from './EntryCard';
import { KIND_LOOKS, KindLabel } from './KindLabel';

function kindsAmong(entries: CalendarEntry[]): CalendarKind[] {
  return CALENDAR_KINDS.filter((kind) => entries.some((entry) => entry.kind === kind));
}

export function MonthView(): ReactNode {
  const { t } = useTranslation('calendar');
  const { timeZone } = useFormat();
  const today = dayIn(useNow(), timeZone);
  const [{ month, picked }, setShown] = useState<{ month: Day; picked?: Day }>({
    month: firstOfMonth(today),
  });
  const source = useCalendarEntries(timeZone, month);
  const entries = source.data ?? [];
  const inMonth = entries.filter(({ day }) => firstOfMonth(day) === month);
  const entriesOn = (day: Day): CalendarEntry[] =>
    entries.filter((entry) => isOnCalendarDay(entry, day));

  // Until a day is picked, the month opens on the next one that has something on it.
  const start = month === firstOfMonth(today) ? today : month;
  const selected = picked ?? inMonth.find(({ day }) => day >= start)?.day ?? start;

  const lookOf = (day: Day): DayLook => {
    const kinds = kindsAmong(entriesOn(day));
    return {
      isSelected: day === selected,
      isStruck: kinds.includes('blocked'),
      dots: kinds.map((kind) => KIND_LOOKS[kind].tone),
      note: kinds.map((kind) => t(`kinds.${kind}`)).join(', '),
    };
  };

  return (
    <ScrollView
      tabIndex={0}
      showsVerticalScrollIndicator={false}
      contentContainerClassName="gap-3 px-4 pb-6 pt-1"
    >
      <MonthGrid
        month={month}
        lookOf={lookOf}
        onMonthChange={(first) => setShown({ month: first })}
        onPress={(day) => setShown({ month, picked: day })}
      />
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
        {kindsAmong(inMonth).map((kind) => (
          <KindLabel key={kind} kind={kind} label={t(`kinds.${kind}`)} />
        ))}
      </View>
      <DayHeading day={selected} today={today} />
      <Loaded
        source={{ ...source, data: source.data && entriesOn(selected) }}
        skeleton={<Skeleton heights={[104]} />}
        empty={<Notice icon="calendar-blank" tone="muted" text={t('freeDay')} />}
      >
        {(list) => list.map((entry) => <EntryCard key={entry.id} entry={entry} />)}
      </Loaded>
    </ScrollView>
  );
}
