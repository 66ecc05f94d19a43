import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp';
import { platform } from './src/platform';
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

// An operator adds their media and push adapters to `ports`.
registerRootComponent(createApp({ firebase, platform, settings, ports: {} }));
