import type { AvailabilityRule, WeeklyWindow } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, ListGroup, Tappable, Text } from '../../../components';
import { useFormat } from '../../../locales/format';
import { HoursSheet } from './HoursSheet';
import { weekdayName, WEEKDAYS } from './weekdays';

function Hours({ startMin, endMin }: WeeklyWindow): ReactNode {
  const { t } = useTranslation('acts');
  const { clock } = useFormat();
  return (
    <View className="flex-row items-center gap-1">
      {endMin > 1440 && (
        <Icon name="weather-night" size={16} tone="trust" label={t('hours.overnight')} />
      )}
      <Text variant="label" tabular className="shrink">
        {startMin === 0 && endMin === 1440
          ? t('hours.allDay')
          : `${clock(startMin)} – ${clock(endMin)}`}
      </Text>
    </View>
  );
}

export function WeeklyHours({ rules }: { rules: AvailabilityRule[] }): ReactNode {
  const { t } = useTranslation('acts');
  const format = useFormat();
  const [openDay, setOpenDay] = useState<number>();
  const inOrder = [...rules].sort((a, b) => a.startMin - b.startMin);
  return (
    <>
      <ListGroup title={t('hours.weekly')}>
        {WEEKDAYS.map((weekday) => {
          const own = inOrder.filter((rule) => rule.weekday === weekday);
          return (
            <Tappable
              key={weekday}
              onPress={() => setOpenDay(weekday)}
              className="min-h-[50px] flex-row items-center gap-1 py-2.5"
            >
              <Text variant="strong" tone={own.length > 0 ? 'ink' : 'muted'}>
                {weekdayName(format, weekday)}
              </Text>
              <View className="flex-1 items-end gap-1">
                {own.map((rule) => (
                  <Hours key={rule.id} {...rule} />
                ))}
                {own.length === 0 && <Text variant="caption">{t('hours.off')}</Text>}
              </View>
              <Icon name="chevron-right" />
            </Tappable>
          );
        })}
      </ListGroup>
      {openDay !== undefined && (
        <HoursSheet weekday={openDay} rules={inOrder} onClose={() => setOpenDay(undefined)} />
      )}
    </>
  );
}
