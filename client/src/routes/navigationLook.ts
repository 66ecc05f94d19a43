import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useTheme } from '../components';

export const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** Props that every `NavigationContainer` of the app shares. */
export function useNavigationLook(): { theme: Theme; documentTitle: { enabled: boolean } } {
  const { colors, scheme } = useTheme();
  return {
    documentTitle: { enabled: false },
    theme: {
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors['accent-ink'],
        background: colors.canvas,
        card: colors.surface,
        text: colors.ink,
        border: colors.tint,
        notification: colors.accent,
      },
    },
  };
}
