import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApp } from './src/createApp';
import { platform } from './src/platform';
import { identityProvidersFor } from './src/services/account/identityProviders';
import { connectFirebase } from './src/services/core/firebase';

// Expo inlines only a literal `process.env.NAME`, so the value can't be looked up by `name`.
function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} was not set when the app was built.`);
  return value;
}

const firebase = connectFirebase(platform.session, {
  apiKey: requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
  projectId: requireSetting(
    'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
    process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  ),
  appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
});

const settings = {
  currency: process.env.EXPO_PUBLIC_CURRENCY ?? 'USD',
  webUrl: process.env.EXPO_PUBLIC_WEB_URL,
};

const identityProviders = identityProvidersFor({
  googleClientId: Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    web: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  }),
  appleClientId: process.env.EXPO_PUBLIC_APPLE_CLIENT_ID,
  webUrl: settings.webUrl,
});

// An operator adds their media and push adapters to `ports`.
registerRootComponent(createApp({ firebase, platform, settings, ports: { identityProviders } }));
