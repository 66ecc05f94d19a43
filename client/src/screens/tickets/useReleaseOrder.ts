import { useTranslation } from 'react-i18next';
import { askToConfirm } from '../../components';
import { useAction } from '../../services/core/actions';

interface ReleaseOrder {
  /** Resolves with the buyer's answer, without waiting for the server. */
  confirmRelease(onReleased?: () => void): Promise<boolean>;
  isPending: boolean;
}

export function useReleaseOrder(orderId: string): ReleaseOrder {
  const { t } = useTranslation('tickets');
  const { mutate, isPending } = useAction('tickets', 'releaseOrder');
  return {
    isPending,
    async confirmRelease(onReleased) {
      const isConfirmed = await askToConfirm({
        title: t('hold.leaveTitle'),
        body: t('hold.leaveBody'),
        confirmLabel: t('hold.release'),
        cancelLabel: t('hold.keep'),
      });
      if (isConfirmed) mutate({ orderId }, { onSuccess: onReleased });
      return isConfirmed;
    },
  };
}
