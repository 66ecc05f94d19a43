import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice } from '../../../components';
import { useFormat } from '../../../locales/format';
import type { TicketPurchase } from './usePurchase';

export function BuyButton({ purchase }: { purchase: TicketPurchase }): ReactNode {
  const { t } = useTranslation('tickets');
  const { money } = useFormat();
  const { selection, unavailableReason } = purchase;

  function getButtonState(): { label: string; disabled?: boolean | string } {
    if (unavailableReason) return { label: t(`stops.${unavailableReason}`), disabled: true };
    if (!selection) return { label: t('buy.tickets'), disabled: t('buy.chooseFirst') };
    const { tier, qty } = selection;
    const total = money(tier.priceCents * qty, tier.currency);
    return { label: t(tier.priceCents === 0 ? 'buy.free' : 'buy.paid', { count: qty, total }) };
  }

  return (
    <>
      <ErrorNotice error={purchase.error} />
      <Button
        {...getButtonState()}
        needsNetwork={selection !== null}
        isBusy={purchase.isPending}
        onPress={purchase.submit}
      />
    </>
  );
}
