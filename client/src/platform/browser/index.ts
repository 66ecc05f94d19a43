import type { DevicePlatform } from '../types';
import { appearance } from './appearance';
import { calendar } from './calendar';
import { checkout } from './checkout';
import { dialogs } from './dialogs';
import { map } from './map';
import { media } from './media';
import { pickers } from './pickers';
import { scanner } from './scanner';
import { session } from './session';
import { sharing } from './sharing';

export const platform: DevicePlatform = {
  appearance,
  calendar,
  checkout,
  dialogs,
  map,
  media,
  pickers,
  scanner,
  session,
  sharing,
};
