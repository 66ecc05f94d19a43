import { DEFAULT_RADIUS_KM } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';
import { useSearchArea } from '../../../services/places/area';
import { AreaButton } from '../../places/AreaButton';
import { AreaPrompt } from '../../places/AreaPrompt';
import { NearbyEvents } from './NearbyEvents';

export function EventsScreen(): ReactNode {
  const { t } = useTranslation();
  const area = useSearchArea();
  return (
    <Screen
      isTab
      title={t('tabs.Events')}
      scrolls={!area}
      actions={area && <AreaButton radiusKm={DEFAULT_RADIUS_KM} />}
    >
      {area ? <NearbyEvents area={area} /> : <AreaPrompt />}
    </Screen>
  );
}
