import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApp } from './src/createApp';
import { platform } from './src/platform';
import { identityProvidersFor } from './src/services/account/identityProviders';
import { connectFirebase } from './src/services/core/firebase';

const firebase = connectFirebase(platform.session, {
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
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
