import { DiscoverScreen } from '../../screens/discover/DiscoverScreen';
import { ActProfileScreen } from '../../screens/discover/profile/ActProfileScreen';
import { SavedActsScreen } from '../../screens/discover/SavedActsScreen';
import type { Routes } from '../Routes';

export type DiscoverParams = {
  Discover: undefined;
  ActProfile: { actId: string; day?: string; eventId?: string };
  SavedActs: undefined;
};

export const discoverRoutes: Routes<DiscoverParams> = {
  Discover: { path: '', screen: DiscoverScreen },
  ActProfile: { path: 'acts/:actId', screen: ActProfileScreen },
  SavedActs: { path: 'saved', screen: SavedActsScreen },
};
