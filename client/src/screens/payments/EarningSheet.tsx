import type { Earning } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow, Button, Card, Divider, Sheet, Text } from '../../components';
import { useFormat } from '../../locales/format';
import { useAppNavigation } from '../navigation';
import { EarningStatus } from './EarningStatus';

export function EarningSheet({
  earning,
  onClose,
}: {
  earning: Earning;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation('payments');
  const { money, dateTime } = useFormat();
  const { navigate } = useAppNavigation();
  const { source, amountCents, commissionCents, currency } = earning;
  const open = (): void => {
    onClose();
    if (source.kind === 'booking') navigate('BookingDetail', { bookingId: source.id });
    else navigate('Sales', { eventId: source.id });
  };
  return (
    <Sheet
      isOpen
      title={earning.title}
      onClose={onClose}
      footer={<Button look="quiet" label={t(`open.${source.kind}`)} onPress={open} />}
    >
      <Text tone="muted">{dateTime(earning.startAt, earning.timeZone)}</Text>
      <Card>
        <AmountRow
          label={t(`payout.gross.${source.kind}`)}
          amount={money(amountCents + commissionCents, currency)}
        />
        <AmountRow
          label={t('payout.commission')}
          amount={
            commissionCents > 0 ? money(-commissionCents, currency) : t('payout.noCommission')
          }
        />
        <Divider />
        <AmountRow isTotal label={t('payout.title')} amount={money(amountCents, currency)} />
      </Card>
      <EarningStatus earning={earning} />
    </Sheet>
  );
}
