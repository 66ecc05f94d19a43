import { LegalScreen, type LegalParams } from '../../screens/account/legal/LegalScreen';
import { LicencesScreen } from '../../screens/account/legal/LicencesScreen';
import { ProfileScreen } from '../../screens/account/profile/ProfileScreen';
import { DeleteAccountScreen } from '../../screens/account/settings/DeleteAccountScreen';
import { PersonalDetailsScreen } from '../../screens/account/settings/PersonalDetailsScreen';
import type { Routes } from '../Routes';

export type AccountParams = {
  Profile: undefined;
  PersonalDetails: undefined;
  DeleteAccount: undefined;
  Legal: LegalParams;
  Licences: undefined;
};

export const accountRoutes: Routes<AccountParams> = {
  Profile: { path: 'profile', screen: ProfileScreen },
  PersonalDetails: { path: 'settings/details', screen: PersonalDetailsScreen },
  DeleteAccount: { path: 'settings/delete', screen: DeleteAccountScreen },
  Legal: { path: 'legal/:document', screen: LegalScreen },
  Licences: { path: 'licences', screen: LicencesScreen },
};
