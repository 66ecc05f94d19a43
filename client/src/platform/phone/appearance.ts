import { Appearance } from 'react-native';
import type { AppearancePlatform } from '../types/appearance';

export const appearance: AppearancePlatform = {
  applyTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
