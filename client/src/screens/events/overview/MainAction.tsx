import { eventPhase, type LiveEvent } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useAppNavigation } from '../../navigation';
import { listIncompleteSteps } from '../editor/steps';
import { ShareEventButton } from '../ShareEventButton';

export function MainAction({ event, now }: { event: LiveEvent; now: Date }): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const eventId = event.id;
  switch (eventPhase(event, now)) {
    case 'draft': {
      const step = listIncompleteSteps(event, now)[0]?.step ?? 'preview';
      return (
        <Button
          label={t(step === 'preview' ? 'overview.finish' : 'overview.resume')}
          onPress={() => navigation.navigate('EventEditor', { eventId, step })}
        />
      );
    }
    case 'paused':
      return (
        <Button label={t('verify.confirm')} onPress={() => navigation.navigate('Verification')} />
      );
    case 'running':
      return (
        <Button
          icon="qrcode-scan"
          label={t('overview.scan')}
          onPress={() => navigation.navigate('DoorScanner', { eventId })}
        />
      );
    default:
      return <ShareEventButton event={event} />;
  }
}
