import { createApp } from '@footlight/client/src/createApp';
import { platform } from '@footlight/client/src/platform';
import { registerRootComponent } from 'expo';
import { firebase } from './firebase';
import { localIdentityProviders } from './localIdentityProviders';
import { localMediaStore } from './localMediaStore';
import { localPushService } from './localPushService';
import { LoginSwitcher } from './LoginSwitcher';
import { stack } from './stack';

const Footlight = createApp({
  firebase,
  platform,
  settings: { currency: process.env.EXPO_PUBLIC_CURRENCY ?? 'USD', webUrl: stack.url('app') },
  ports: {
    identityProviders: localIdentityProviders,
    media: localMediaStore,
    push: localPushService,
  },
});

registerRootComponent(() => (
  <LoginSwitcher>
    <Footlight />
  </LoginSwitcher>
));
