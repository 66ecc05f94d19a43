import { HOLD_TIME, MINUTE, type Order } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Meter, Text } from '../../components';
import { useNow } from '../../provider/now';

export function HoldCountdown({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('tickets');
  const remaining = order.holdEndsAt.getTime() - useNow(1000).getTime();
  const left = Math.min(HOLD_TIME, Math.max(0, remaining));
  const tone = left < 2 * MINUTE ? 'accent-ink' : 'trust';
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <Icon name="timer-outline" size={26} tone={tone} />
        <View className="flex-1">
          <Text variant="strong">{t('hold.title')}</Text>
          <Text variant="caption">{`${order.qty} × ${order.tierName}`}</Text>
        </View>
        <Text role="timer" variant="section" tone={tone} tabular>
          {new Date(left).toISOString().slice(14, 19)}
        </Text>
      </View>
      <Meter label={t('hold.timeLeft')} share={left / HOLD_TIME} tone={tone} />
    </View>
  );
}
