import { readSettings, type Settings } from '../../server/src/core/settings';
import { LOOPBACK, type Addresses } from '../addresses';

export function devSettings(addresses: Addresses): Settings {
  const settings = readSettings(process.env);
  const local = [addresses.host, LOOPBACK, 'localhost'].flatMap((host) =>
    ['http', 'exp'].map((scheme) => `${scheme}://${host}:${addresses.port('app')}/`),
  );
  return { ...settings, appUrls: [...settings.appUrls, ...local] };
}
