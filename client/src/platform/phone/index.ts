import type { DevicePlatform } from '../types';
import { calendar } from './calendar';
import { checkout } from './checkout';
import { map } from './map';
import { media } from './media';
import { pickers } from './pickers';
import { scanner } from './scanner';
import { session } from './session';
import { sharing } from './sharing';

export const platform: DevicePlatform = {
  calendar,
  checkout,
  map,
  media,
  pickers,
  scanner,
  session,
  sharing,
};
