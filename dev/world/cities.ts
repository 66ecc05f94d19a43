import type { City } from '@footlight/domain';

export const NEW_YORK: City = {
  id: '5128581',
  name: 'New York City',
  region: 'New York',
  country: 'US',
  lat: 40.714,
  lng: -74.006,
  timeZone: 'America/New_York',
};
export const AUSTIN: City = {
  id: '4671654',
  name: 'Austin',
  region: 'Texas',
  country: 'US',
  lat: 30.267,
  lng: -97.743,
  timeZone: 'America/Chicago',
};
export const BERLIN: City = {
  id: '2950159',
  name: 'Berlin',
  region: 'Berlin',
  country: 'DE',
  lat: 52.524,
  lng: 13.411,
  timeZone: 'Europe/Berlin',
};
