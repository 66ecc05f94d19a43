import '../global.css';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost } from './components/feedback/ConfirmHost';
import { ToastHost } from './components/feedback/ToastHost';
import { ThemeRoot } from './components/theme/ThemeRoot';
import { applyLanguage } from './locales';
import { RuntimeContext, type Runtime } from './provider/runtime';
import { SessionGate } from './routes/SessionGate';
import { restorePreferences, usePreferences } from './services/account/preferences';
import { followConnectivity } from './services/core/connectivity';

export function createApp(runtime: Runtime): ComponentType {
  followConnectivity();
  void restorePreferences();

  return function Footlight(): ReactNode {
    const { theme, language } = usePreferences();
    useEffect(() => applyLanguage(language), [language]);
    useEffect(() => runtime.platform.appearance.applyTheme(theme), [theme]);
    return (
      <RuntimeContext value={runtime}>
        <SafeAreaProvider>
          <ThemeRoot choice={theme}>
            <SessionGate />
            <ConfirmHost />
            <ToastHost />
          </ThemeRoot>
        </SafeAreaProvider>
      </RuntimeContext>
    );
  };
}
