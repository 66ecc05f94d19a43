import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { DeviceEventEmitter, Linking } from 'react-native';
import { createApp } from '../../client/src/createApp';
import { platform } from '../../client/src/platform';
import { identityProvidersFor } from '../../client/src/services/account/identityProviders';
import { authStateReady, device, sample } from './recordedFirebase';

export const WEB_URL = 'https://footlight.example';
export const media = { url: jest.fn(async (key) => `file:///${key}`) };

const App = createApp({
  firebase: { auth: { authStateReady }, db: {}, functions: {} },
  platform,
  settings: { currency: 'USD', webUrl: WEB_URL },
  ports: {
    media,
    push: {
      register: async () => null,
      onMessage(listener) {
        const subscription = DeviceEventEmitter.addListener('push', listener);
        return () => subscription.remove();
      },
    },
    identityProviders: identityProvidersFor({
      googleClientId: 'google-client',
      appleClientId: 'apple-client',
      webUrl: WEB_URL,
    }),
  },
});

Linking.addEventListener.mockImplementation((type, listener) =>
  DeviceEventEmitter.addListener(type, listener),
);

/** Cold-starts the app from a link, as a person of the sample, or signed out for null. */
export function launchApp(person, url) {
  Object.assign(device, { uid: person && sample.ids[person], calls: [] });
  getLinkingURL.mockReturnValue(url.startsWith('/') ? `footlight:/${url}` : url);
  render(<App />);
}

export const receiveUrl = (url) => act(() => DeviceEventEmitter.emit('url', { url }));
export const receivePush = (push) => act(() => DeviceEventEmitter.emit('push', push));
export const pressByLabel = async (label) => fireEvent.press(await screen.findByLabelText(label));
export const findNativeView = (type) => waitFor(() => screen.UNSAFE_getByType(type));
