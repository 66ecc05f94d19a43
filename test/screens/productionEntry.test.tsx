import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getLinkingURL } from 'expo-linking';
// Loaded before the tests, because the stylesheet registers hooks.
import '../../client/src/createApp';
import { device, sample } from './recordedFirebase';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-footlight',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
};

function loadEntry(settings) {
  Object.assign(process.env, settings);
  jest.requireActual('../../client');
}

// These run first: Jest caches the entry once it has loaded without an error.
test.each(Object.keys(SETTINGS))('a build without %s fails and names it', (name) => {
  expect(() => loadEntry({ ...SETTINGS, [name]: '' })).toThrow(name);
});

describe('with the required settings and no adapters', () => {
  let App;

  beforeAll(() => {
    loadEntry(SETTINGS);
    [App] = registerRootComponent.mock.lastCall;
  });

  test('the app starts on Welcome', async () => {
    device.uid = null;
    render(<App />);
    expect(await screen.findByText(/Book the act/)).toBeOnTheScreen();
  });

  test('adding a photo is refused, and the message names the missing adapter', async () => {
    device.uid = sample.ids.customer;
    getLinkingURL.mockReturnValueOnce('footlight://settings/details');
    render(<App />);
    fireEvent.press(await screen.findByLabelText(/^(Add a|Change) photo$/));
    expect(await screen.findByText(/no provider set up for this \(media\)/)).toBeOnTheScreen();
  });
});
