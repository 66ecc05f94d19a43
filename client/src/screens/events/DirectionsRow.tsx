import type { EventCopy } from '@footlight/domain';
import { openURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact, ListGroup, ListRow, Sheet, toast } from '../../components';

// Each URL opens its app where that is installed, and its website elsewhere.
const MAP_APPS = [
  {
    name: 'Google Maps',
    icon: 'google-maps',
    urlPrefix: 'https://www.google.com/maps/dir/?api=1&destination=',
  },
  { name: 'Apple Maps', icon: 'apple', urlPrefix: 'https://maps.apple.com/?daddr=' },
] as const;

/** Routes to the street address, because an event's pin stays at the city centre until it is moved. */
export function DirectionsRow({ event, title }: { event: EventCopy; title: string }): ReactNode {
  const { t } = useTranslation('events');
  const [isOpen, setIsOpen] = useState(false);
  const address = [event.address, event.cityName].filter(Boolean).join(', ');
  return (
    <>
      <ListRow icon="directions" title={title} subtitle={address} onPress={() => setIsOpen(true)} />
      <Sheet title={t('directions')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Fact icon="map-marker" text={address} />
        <ListGroup>
          {MAP_APPS.map(({ name, icon, urlPrefix }) => (
            <ListRow
              key={name}
              icon={icon}
              title={name}
              onPress={() => {
                setIsOpen(false);
                openURL(urlPrefix + encodeURIComponent(address)).catch(toast.refusal);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
