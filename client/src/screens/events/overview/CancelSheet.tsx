import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AmountRow,
  Button,
  Card,
  Divider,
  ErrorNotice,
  Loaded,
  Notice,
  Sheet,
  Skeleton,
  Text,
  toast,
} from '../../../components';
import { useFormat } from '../../../locales/format';
import { useAction, useAnswer } from '../../../services/core/actions';

/** People may still be buying while the sheet is open. */
const FRESH = { staleTime: 0, refetchInterval: 5000 };

export function CancelSheet({ eventId, onClose }: { eventId: string; onClose(): void }): ReactNode {
  const { t } = useTranslation('events');
  const format = useFormat();
  const preview = useAnswer('events', 'previewCancellation', { eventId }, FRESH);
  const cancel = useAction('events', 'cancel', { showsOwnError: true });
  const data = preview.isFetchedAfterMount && !preview.error ? preview.data : undefined;
  const onSuccess = (): void => {
    onClose();
    toast.done(t('cancel.done'));
  };
  const footer = (
    <>
      {data && (
        <Button
          needsNetwork
          label={
            data.refundCents > 0
              ? t('cancel.confirmRefund', { total: format.money(data.refundCents, data.currency) })
              : t('cancel.confirm')
          }
          isBusy={cancel.isPending}
          onPress={() => cancel.mutate({ eventId }, { onSuccess })}
        />
      )}
      <Button look="quiet" label={t('cancel.keep')} disabled={cancel.isPending} onPress={onClose} />
    </>
  );
  return (
    <Sheet isOpen title={t('cancel.title')} footer={footer} onClose={onClose}>
      <Text tone="muted">{t('cancel.body')}</Text>
      <Loaded
        source={{ data, error: preview.error, refetch: preview.refetch }}
        skeleton={<Skeleton heights={[100]} />}
      >
        {({ tickets, refundCents, currency, openBookings }) => (
          <>
            <Card>
              <AmountRow label={t('cancel.tickets')} amount={format.number(tickets)} />
              <Divider />
              <AmountRow
                isTotal
                label={t('cancel.total')}
                amount={format.money(refundCents, currency)}
              />
            </Card>
            {openBookings > 0 && (
              <Notice
                icon="alert"
                tone="warn"
                text={t('cancel.bookings', { count: openBookings })}
              />
            )}
          </>
        )}
      </Loaded>
      <ErrorNotice error={cancel.error} />
    </Sheet>
  );
}
