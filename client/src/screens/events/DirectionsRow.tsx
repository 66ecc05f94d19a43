import type { EventCopy } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Fact, ListGroup, ListRow, Sheet, toast } from '../../components';
import { buildDirectionsUrl, formatAddress, MAP_APPS } from './directions';

export function DirectionsRow({ event, title }: { event: EventCopy; title: string }): ReactNode {
  const { t } = useTranslation('events');
  const [isOpen, setIsOpen] = useState(false);
  const address = formatAddress(event);
  return (
    <>
      <ListRow icon="directions" title={title} subtitle={address} onPress={() => setIsOpen(true)} />
      <Sheet title={t('directions')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Fact icon="map-marker" text={address} />
        <ListGroup>
          {MAP_APPS.map((app) => (
            <ListRow
              key={app.name}
              icon={app.icon}
              title={app.name}
              onPress={() => {
                setIsOpen(false);
                Linking.openURL(buildDirectionsUrl(app, event)).catch(toast.refusal);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
