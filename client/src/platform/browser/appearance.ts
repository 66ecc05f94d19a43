import type { AppearancePlatform } from '../types/appearance';

export const appearance: AppearancePlatform = {
  applyTheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
};
