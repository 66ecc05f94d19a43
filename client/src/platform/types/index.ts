import type { AppearancePlatform } from './appearance';
import type { CalendarPlatform } from './calendar';
import type { CheckoutPlatform } from './checkout';
import type { DialogsPlatform } from './dialogs';
import type { MapPlatform } from './map';
import type { MediaPlatform } from './media';
import type { PickersPlatform } from './pickers';
import type { ScannerPlatform } from './scanner';
import type { SessionPlatform } from './session';
import type { SharingPlatform } from './sharing';

/** What phones and browsers do in different ways. */
export interface DevicePlatform {
  appearance: AppearancePlatform;
  calendar: CalendarPlatform;
  checkout: CheckoutPlatform;
  dialogs: DialogsPlatform;
  map: MapPlatform;
  media: MediaPlatform;
  pickers: PickersPlatform;
  scanner: ScannerPlatform;
  session: SessionPlatform;
  sharing: SharingPlatform;
}
