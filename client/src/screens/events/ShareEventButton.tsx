import type { LiveEvent } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { useShare } from '../useShare';

export function ShareEventButton({ event }: { event: LiveEvent }): ReactNode {
  const { t } = useTranslation('events');
  const share = useShare();
  return (
    <Button
      icon="export-variant"
      label={t('share')}
      onPress={() => void share(event.title, `/events/${event.id}`)}
    />
  );
}
