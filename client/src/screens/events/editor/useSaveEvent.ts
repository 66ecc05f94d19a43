import { isEventMoved, type EventDetails, type LiveEvent } from '@footlight/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { askToConfirm, toast } from '../../../components';
import { useAction } from '../../../services/core/actions';

interface SaveEvent {
  save(details: EventDetails, onSaved: (eventId: string) => void): Promise<void>;
  isSaving: boolean;
}

export function useSaveEvent(event: LiveEvent | null): SaveEvent {
  const { t } = useTranslation(['events', 'common']);
  const [requestKey] = useState(randomUUID);
  const action = useAction('events', 'save');
  const isPublished = event?.status === 'published';
  return {
    isSaving: action.isPending,
    async save(next, onSaved) {
      const question = {
        title: t('editor.move.title'),
        body: t('editor.move.body'),
        confirmLabel: t('editor.move.confirm'),
      };
      const concernsOthers = isPublished || Boolean(event?.lineup.length);
      if (event && concernsOthers && isEventMoved(event, next) && !(await askToConfirm(question)))
        return;
      const details = {
        ...next,
        startAt: next.startAt.toISOString(),
        endAt: next.endAt.toISOString(),
      };
      const onSuccess = ({ eventId }: { eventId: string }): void => {
        if (isPublished) toast.done(t('common:saved'));
        onSaved(eventId);
      };
      action.mutate({ eventId: event?.id, requestKey, details }, { onSuccess });
    },
  };
}
