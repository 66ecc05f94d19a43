import type { Earning } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, ListGroup, Tappable, Text } from '../../components';
import { useFormat } from '../../locales/format';
import { EARNING_LOOKS } from './earningLooks';
import { EarningSheet } from './EarningSheet';

function EarningRow({ earning, onPress }: { earning: Earning; onPress(): void }): ReactNode {
  const { t } = useTranslation('payments');
  const { money, price, date } = useFormat();
  const { status, amountCents, commissionCents, currency } = earning;
  const { icon, tone } = EARNING_LOOKS[status];
  const split =
    commissionCents > 0
      ? t('earnings.split', {
          gross: price(amountCents + commissionCents, currency),
          commission: price(commissionCents, currency),
        })
      : t('earnings.whole');
  return (
    <Tappable onPress={onPress} className="gap-1 py-3">
      <View className="flex-row gap-3">
        <Text variant="strong" className="flex-1">
          {earning.title}
        </Text>
        <Text variant="strong" tabular>
          {money(amountCents, currency)}
        </Text>
      </View>
      <Text variant="caption">{`${date(earning.startAt, earning.timeZone)} · ${split}`}</Text>
      <View className="flex-row items-center gap-1">
        <Icon name={icon} tone={tone} size={15} />
        <Text variant="label" tone={tone} className="flex-1">
          {t(`status.${status}`, { date: date(earning.payoutAt) })}
        </Text>
      </View>
    </Tappable>
  );
}

export function EarningList({
  title,
  earnings,
}: {
  title: string;
  earnings: Earning[];
}): ReactNode {
  const [openId, setOpenId] = useState<string>();
  const open = earnings.find(({ id }) => id === openId);
  if (earnings.length === 0) return null;
  return (
    <View>
      <ListGroup title={title}>
        {earnings.map((earning) => (
          <EarningRow key={earning.id} earning={earning} onPress={() => setOpenId(earning.id)} />
        ))}
      </ListGroup>
      {open && <EarningSheet earning={open} onClose={() => setOpenId(undefined)} />}
    </View>
  );
}
