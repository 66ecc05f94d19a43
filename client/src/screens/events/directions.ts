import type { EventCopy } from '@footlight/domain';

type Address = Pick<EventCopy, 'address' | 'cityName'>;

// Each URL opens its app where that is installed, and its website elsewhere.
export const MAP_APPS = [
  {
    name: 'Google Maps',
    icon: 'google-maps',
    urlPrefix: 'https://www.google.com/maps/dir/?api=1&destination=',
  },
  { name: 'Apple Maps', icon: 'apple', urlPrefix: 'https://maps.apple.com/?daddr=' },
] as const;

export function formatAddress({ address, cityName }: Address): string {
  return [address, cityName].filter(Boolean).join(', ');
}

/** Uses the street address, because an event's pin stays at the city centre until it is moved. */
export function buildDirectionsUrl(app: (typeof MAP_APPS)[number], event: Address): string {
  return app.urlPrefix + encodeURIComponent(formatAddress(event));
}
