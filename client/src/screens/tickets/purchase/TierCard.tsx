import { MAX_TICKETS_AN_ORDER } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Counter, Pill, Text } from '../../../components';
import { useFormat } from '../../../locales/format';
import type { TierAvailability } from './usePurchase';

interface Props extends TierAvailability {
  qty: number;
  onChange(qty: number): void;
}

export function TierCard({ tier, seatsLeft, stop, qty, onChange }: Props): ReactNode {
  const { t } = useTranslation('tickets');
  const format = useFormat();
  const price = tier.priceCents === 0 ? t('free') : format.price(tier.priceCents, tier.currency);
  const isOnSale = seatsLeft > 0 && !stop;
  return (
    <Card
      role="group"
      aria-label={tier.name}
      className={`min-h-[72px] flex-row items-center border-2 ${qty > 0 ? 'border-accent' : 'border-surface'}`}
      style={{ paddingVertical: 12, paddingHorizontal: 14 }}
    >
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{`${tier.name} · ${price}`}</Text>
        {isOnSale && (
          <Text variant="caption">{t('tier.left', { seats: format.number(seatsLeft) })}</Text>
        )}
        {seatsLeft === 0 && (
          <Text variant="caption">
            {t('tier.allGone', { seats: format.number(tier.quantity) })}
          </Text>
        )}
      </View>
      {isOnSale ? (
        <Counter
          label={tier.name}
          value={qty}
          max={Math.min(seatsLeft, MAX_TICKETS_AN_ORDER)}
          onChange={onChange}
        />
      ) : (
        <Pill label={t(`stops.${seatsLeft === 0 || !stop ? 'soldOut' : stop}`)} />
      )}
    </Card>
  );
}
