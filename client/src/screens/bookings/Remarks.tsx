import type { Booking } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '../../components';
import { usePartyName } from './usePartyName';

function Remark({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <View className="gap-1">
      <Text variant="label" tone="muted">
        {title}
      </Text>
      {text ? <Text>{text}</Text> : null}
    </View>
  );
}

/** Why it was called off or disputed, and what support decided. */
export function Remarks({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('bookings');
  const nameOf = usePartyName();
  const { reason, decision, history } = booking;
  if (!reason && !decision) return null;
  const speaker = history.filter(({ by }) => by !== 'admin').at(-1)?.by;
  const name = nameOf(booking, speaker === 'customer' ? speaker : 'entertainer');
  return (
    <Card>
      {reason ? <Remark title={t('detail.reasonFrom', { name })} text={reason} /> : null}
      {decision && (
        <Remark
          title={t('detail.decision', { percent: decision.refundPercent })}
          text={decision.note}
        />
      )}
    </Card>
  );
}
