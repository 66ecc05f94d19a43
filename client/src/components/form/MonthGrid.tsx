import { dayIn, firstOfMonth, shiftDay, weekdayOf, type Day } from '@footlight/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../locales/format';
import { useNow } from '../../provider/now';
import { IconButton } from '../button/IconButton';
import { Tappable } from '../button/Tappable';
import { Card } from '../layout/Card';
import { Text } from '../text/Text';
import { useTheme, type Tone } from '../theme/theme';

export interface DayLook {
  isSelected?: boolean;
  isHighlighted?: boolean;
  isDisabled?: boolean;
  isStruck?: boolean;
  dots?: Tone[];
  /** Read out after the date: what the marks mean. */
  note?: string;
}

interface Props {
  /** Any day of the month shown. */
  month: Day;
  onMonthChange(firstDay: Day): void;
  /** No month before this day's is offered. */
  earliest?: Day;
  lookOf(day: Day): DayLook;
  onPress(day: Day): void;
}

function DayCell({
  day,
  look,
  isToday,
  onPress,
}: {
  day: Day;
  look: DayLook;
  isToday: boolean;
  onPress(day: Day): void;
}): ReactNode {
  const { colors } = useTheme();
  const date = useFormat().day(day, { dateStyle: 'full' });
  const fill = look.isHighlighted ? 'bg-tint' : 'bg-transparent';
  const tone = look.isDisabled ? 'muted' : 'ink';
  return (
    <Tappable
      testID={`day-${day}`}
      aria-label={look.note ? `${date}, ${look.note}` : date}
      aria-pressed={look.isSelected}
      accessibilityState={{ selected: look.isSelected }}
      disabled={look.isDisabled}
      onPress={() => onPress(day)}
      className="h-11 flex-1 items-center justify-center"
    >
      <View
        className={`h-9 w-9 items-center justify-center rounded-full border ${look.isSelected ? 'bg-accent' : fill} ${isToday ? 'border-accent-ink' : 'border-transparent'}`}
      >
        <Text
          variant={look.isDisabled ? 'body' : 'strong'}
          tone={look.isSelected ? 'white' : tone}
          maxFontSizeMultiplier={1.3}
          className={look.isStruck ? 'line-through' : ''}
        >
          {Number(day.slice(8))}
        </Text>
        <View className="absolute bottom-0.5 flex-row gap-0.5">
          {look.dots?.map((dot, index) => (
            <View
              key={index}
              className="h-[5px] w-[5px] rounded-full"
              style={{ backgroundColor: colors[look.isSelected ? 'white' : dot] }}
            />
          ))}
        </View>
      </View>
    </Tappable>
  );
}

export function MonthGrid({
  month,
  onMonthChange,
  earliest = '',
  lookOf,
  onPress,
}: Props): ReactNode {
  const format = useFormat();
  const today = dayIn(useNow(), format.timeZone);
  const formatMonth = (day: Day): string => format.day(day, { month: 'long', year: 'numeric' });
  const first = firstOfMonth(month);
  const [previous, next] = [firstOfMonth(shiftDay(first, -1)), firstOfMonth(shiftDay(first, 31))];
  // Android appends regional preferences to the locale, as in en-US-u-mu-celsius.
  const weekStart = /^en(-US|-CA)?($|-u-)/.test(format.locale) ? 0 : 1;
  const leadingDayCount = (weekdayOf(first) - weekStart + 7) % 7;
  const getWeek = (index: number): Day[] =>
    [0, 1, 2, 3, 4, 5, 6].map((offset) => shiftDay(first, index * 7 + offset - leadingDayCount));
  const weeks = [0, 1, 2, 3, 4, 5]
    .map(getWeek)
    .filter((days) => days.some((day) => firstOfMonth(day) === first));
  return (
    <Card isFlush className="p-2">
      <View className="flex-row items-center pl-2">
        <Text variant="card" aria-live="polite" className="flex-1">
          {formatMonth(first)}
        </Text>
        <IconButton
          icon="chevron-left"
          label={formatMonth(previous)}
          disabled={first <= earliest}
          onPress={() => onMonthChange(previous)}
        />
        <IconButton
          icon="chevron-right"
          label={formatMonth(next)}
          onPress={() => onMonthChange(next)}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {getWeek(0).map((day) => (
          <Text key={day} variant="caption" numberOfLines={1} className="flex-1 text-center">
            {format.day(day, { weekday: 'short' })}
          </Text>
        ))}
      </View>
      {weeks.map((days) => (
        <View key={days[0]} className="flex-row">
          {days.map((day) =>
            firstOfMonth(day) === first ? (
              <DayCell
                key={day}
                day={day}
                look={lookOf(day)}
                isToday={day === today}
                onPress={onPress}
              />
            ) : (
              <View key={day} className="flex-1" />
            ),
          )}
        </View>
      ))}
    </Card>
  );
}
