import { AvailabilityScreen } from '../../screens/acts/availability/AvailabilityScreen';
import { BlockedDatesScreen } from '../../screens/acts/availability/BlockedDatesScreen';
import { GalleryEditorScreen } from '../../screens/acts/gallery/GalleryEditorScreen';
import { StudioScreen } from '../../screens/acts/home/StudioScreen';
import { ServiceEditorScreen } from '../../screens/acts/offers/ServiceEditorScreen';
import { ServicesScreen } from '../../screens/acts/offers/ServicesScreen';
import { ProfileEditorScreen } from '../../screens/acts/ProfileEditorScreen';
import type { Routes } from '../Routes';

export type ActsParams = {
  Studio: undefined;
  StudioProfile: undefined;
  StudioMedia: undefined;
  StudioServices: undefined;
  StudioService: { serviceId?: string } | undefined;
  StudioAvailability: undefined;
  StudioBlockedDates: undefined;
};

export const actsRoutes: Routes<ActsParams> = {
  Studio: { path: 'studio', screen: StudioScreen },
  StudioProfile: { path: 'studio/profile', screen: ProfileEditorScreen },
  StudioMedia: { path: 'studio/media', screen: GalleryEditorScreen },
  StudioServices: { path: 'studio/services', screen: ServicesScreen },
  StudioService: { path: 'studio/service', screen: ServiceEditorScreen },
  StudioAvailability: { path: 'studio/availability', screen: AvailabilityScreen },
  StudioBlockedDates: { path: 'studio/blocked-dates', screen: BlockedDatesScreen },
};
