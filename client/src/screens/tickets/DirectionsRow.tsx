import type { EventCopy } from '@footlight/domain';
import { openURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact, ListGroup, ListRow, Sheet, toast } from '../../components';

// Each link opens its app where that is installed, and its website elsewhere.
const MAP_APPS = {
  'Apple Maps': { icon: 'apple', link: 'https://maps.apple.com/?daddr=' },
  'Google Maps': {
    icon: 'google-maps',
    link: 'https://www.google.com/maps/dir/?api=1&destination=',
  },
} as const;

export function DirectionsRow({ event }: { event: EventCopy }): ReactNode {
  const { t } = useTranslation('tickets');
  const [isOpen, setIsOpen] = useState(false);
  const address = `${event.address}, ${event.cityName}`;
  return (
    <>
      <ListRow
        icon="directions"
        title={t('ticket.directions')}
        subtitle={address}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={event.venueName} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Fact icon="map-marker" text={address} />
        <ListGroup>
          {Object.entries(MAP_APPS).map(([name, { icon, link }]) => (
            <ListRow
              key={name}
              icon={icon}
              title={name}
              onPress={() => {
                setIsOpen(false);
                openURL(`${link}${event.lat},${event.lng}`).catch(toast.refusal);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
