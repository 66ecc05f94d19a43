import { shiftDay, type Day } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill, Text } from '../../components';
import { useFormat } from '../../locales/format';

export function DayHeading({ day, today }: { day: Day; today: Day }): ReactNode {
  const { t } = useTranslation('calendar');
  const year = day.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric';
  const name = useFormat().day(day, { weekday: 'long', day: 'numeric', month: 'long', year });
  const nearness = { [today]: t('today'), [shiftDay(today, 1)]: t('tomorrow') }[day];
  return (
    <View className="flex-row flex-wrap items-center gap-2 pt-1">
      <Text variant="card" role="heading">
        {name}
      </Text>
      {nearness && <Pill tone="accent-ink" label={nearness} />}
    </View>
  );
}
