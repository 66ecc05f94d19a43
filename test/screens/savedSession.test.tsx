import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { saveSession } from '../../client/src/services/account/savedSession';
import { launchApp, media } from './app';
import { device, sample, setCurrentUser } from './recordedFirebase';

const uid = sample.ids.customer;

beforeEach(async () => {
  device.isAuthPending = true;
  await saveSession({ uid, hasEmail: true, suggestedName: '' });
});

test('tickets are saved on the device before Firebase Auth responds', async () => {
  launchApp('customer', `/tickets/${sample.event.id}`);
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`footlight.cache.${uid}`)).toContain(
      sample.tickets.valid.code,
    ),
  );
});

test('a link opens after sign-in when the saved session was revoked', async () => {
  launchApp(null, `/bookings/${sample.bookings.accepted.id}`);
  await screen.findByLabelText('Pay $220.00');
  act(() => setCurrentUser(null));
  await screen.findByText(/Book the act/);
  act(() => setCurrentUser(uid));
  expect(await screen.findByLabelText('Pay $220.00')).toBeOnTheScreen();
});

test("a photo's URL is requested only after Firebase Auth has restored the user", async () => {
  launchApp('customer', `/acts/${sample.ids.entertainer}`);
  await screen.findByLabelText('Request booking');
  expect(media.url).not.toHaveBeenCalled();
  act(() => setCurrentUser(uid));
  await waitFor(() => expect(media.url).toHaveBeenCalled());
});
