import type { LiveEvent } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListGroup, ListRow, Picture, toast } from '../../../components';
import { useNow } from '../../../provider/now';
import { useAction } from '../../../services/core/actions';
import { useAppNavigation } from '../../navigation';
import { EventAbout } from '../detail/EventAbout';
import { EventHeading } from '../detail/EventHeading';
import { EditorPage } from './EditorPage';
import { listIncompleteSteps } from './steps';
import { TierRows } from './TierRows';
import { useVerificationGate } from './useVerificationGate';

export function PreviewStep({ event }: { event: LiveEvent }): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const onceVerified = useVerificationGate();
  const publish = useAction('events', 'publish');
  const eventId = event.id;
  const incompleteSteps = listIncompleteSteps(event, useNow());
  const onSuccess = (): void => {
    toast.done(t('editor.published'));
    navigation.popTo('EventOverview', { eventId });
  };
  const publishButton = (
    <Button
      needsNetwork
      label={t('editor.publish')}
      isBusy={publish.isPending}
      onPress={() => onceVerified(() => publish.mutate({ eventId }, { onSuccess }))}
    />
  );
  return (
    <EditorPage step="preview" event={event} mainAction={publishButton}>
      {incompleteSteps.length > 0 && (
        <ListGroup>
          {incompleteSteps.map(({ step, reason }) => (
            <ListRow
              key={step}
              icon="alert"
              tone="warn"
              title={t(`errors.${reason}`)}
              onPress={() => navigation.setParams({ step })}
            />
          ))}
        </ListGroup>
      )}
      <Picture mediaKey={event.posterKey} className="aspect-[5/3] rounded-card" />
      <EventHeading event={event} />
      <TierRows event={event} title={t('steps.tickets')} empty={<></>} />
      <EventAbout event={event} />
    </EditorPage>
  );
}
