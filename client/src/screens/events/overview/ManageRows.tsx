import type { LiveEvent } from '@footlight/domain';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { askToConfirm, ListGroup, ListRow, toast } from '../../../components';
import { useAction, useAnswer, useCall, useWrite } from '../../../services/core/actions';
import { useEventSales } from '../../../services/sales/figures';
import { useAppNavigation } from '../../navigation';
import { CancelSheet } from './CancelSheet';

export function ManageRows({
  event,
  isClosed,
}: {
  event: LiveEvent;
  isClosed: boolean;
}): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const call = useCall();
  const eventId = event.id;
  const isDraft = event.status === 'draft';
  const [isCancelling, setIsCancelling] = useState(false);
  const [requestKey, setRequestKey] = useState(randomUUID);
  // The preview isn't live, so the sales listener hides Delete when the first order arrives.
  const hasNoSales = useEventSales(eventId).data === null;
  const preview = useAnswer(
    'events',
    'previewCancellation',
    { eventId },
    { enabled: !isDraft && hasNoSales },
  );
  const canDelete = isDraft || (hasNoSales && preview.data?.canDelete);
  const duplicate = useAction('events', 'duplicate');
  // The event's listener unmounts these rows before the answer arrives, so the write itself leaves.
  const remove = useWrite(async () => {
    const question = {
      title: t('remove.title'),
      body: t('remove.body', { title: event.title }),
      confirmLabel: t('remove.confirm'),
    };
    if (!(await askToConfirm(question))) return;
    await call('events', 'remove', { eventId });
    toast.done(t('remove.done'));
    navigation.popTo('PromoterDashboard');
  });
  const onSuccess = (copy: { eventId: string }): void => {
    setRequestKey(randomUUID());
    toast.done(t('overview.duplicated'));
    navigation.navigate('EventEditor', copy);
  };
  return (
    <>
      <ListGroup title={t('overview.more')}>
        <ListRow
          icon={duplicate.isPending ? 'timer-sand' : 'content-copy'}
          title={t('overview.duplicate')}
          subtitle={t('overview.duplicateHint')}
          onPress={() => duplicate.mutate({ eventId, requestKey }, { onSuccess })}
        />
        {!isDraft && !isClosed && (
          <ListRow
            icon="cancel"
            tone="accent-ink"
            title={t('cancel.row')}
            onPress={() => setIsCancelling(true)}
          />
        )}
        {canDelete && (
          <ListRow
            icon="trash-can-outline"
            tone="accent-ink"
            title={t('remove.row')}
            onPress={() => remove.mutate()}
          />
        )}
      </ListGroup>
      {isCancelling && <CancelSheet eventId={eventId} onClose={() => setIsCancelling(false)} />}
    </>
  );
}
