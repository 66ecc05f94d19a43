import { act, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { launchApp, pressByLabel, receiveUrl, WEB_URL } from './app';
import { device, sample, setCurrentUser } from './recordedFirebase';

const { accepted, paid } = sample.bookings;
const eventPath = `/events/${sample.event.id}`;
const EVENT_URLS = [`footlight:/${eventPath}`, `footlight://${eventPath}`, WEB_URL + eventPath];

const findEventScreen = async () => (await screen.findAllByText(/General/))[0];
const findWelcomeScreen = () => screen.findByText(/Book the act/);
const findPayButton = () => screen.findByLabelText('Pay $220.00');
const signIn = () => act(() => setCurrentUser(sample.ids.customer));
const signOut = () => act(() => setCurrentUser(null));
const countCalls = (action) =>
  device.calls.filter(({ name, payload }) => (payload.action ?? name) === action).length;

test.each(EVENT_URLS)('%s opens the event at launch', async (url) => {
  launchApp('customer', url);
  expect(await findEventScreen()).toBeOnTheScreen();
});

test.each(EVENT_URLS)('%s opens the event in the running app', async (url) => {
  launchApp('customer', `/bookings/${accepted.id}`);
  await findPayButton();
  receiveUrl(url);
  expect(await findEventScreen()).toBeOnTheScreen();
});

test('a link to a second booking keeps the first in the back stack', async () => {
  launchApp('customer', `/bookings/${accepted.id}`);
  await findPayButton();
  receiveUrl(`${WEB_URL}/bookings/${paid.id}`);
  expect(screen.queryByLabelText('Pay $220.00')).toBeNull();
  await pressByLabel('Back');
  expect(await findPayButton()).toBeOnTheScreen();
});

test.each([
  'footlight://no-such-screen',
  'footlight://events/%E0%A4%A',
  `https://other.example${eventPath}`,
])('%s leaves the current screen open', async (url) => {
  launchApp('customer', `/bookings/${accepted.id}`);
  await findPayButton();
  receiveUrl(url);
  expect(screen.getByLabelText('Pay $220.00')).toBeOnTheScreen();
});

describe('sign-in', () => {
  test("a link opens after sign-in, although the provider's redirect arrived since", async () => {
    launchApp(null, eventPath);
    await findWelcomeScreen();
    receiveUrl('app.footlight:/oauthredirect?code=1');
    receiveUrl(`${WEB_URL}/oauthredirect#id_token=1`);
    signIn();
    expect(await findEventScreen()).toBeOnTheScreen();
  });

  test("the previous user's link doesn't open for the next", async () => {
    launchApp('stranger', eventPath);
    await findEventScreen();
    signOut();
    await findWelcomeScreen();
    signIn();
    expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
  });

  test('the same link opens again when it is tapped after signing out', async () => {
    launchApp('stranger', WEB_URL + eventPath);
    await findEventScreen();
    signOut();
    await findWelcomeScreen();
    receiveUrl(WEB_URL + eventPath);
    signIn();
    expect(await findEventScreen()).toBeOnTheScreen();
  });
});

describe('return from a provider', () => {
  const returnUrl = `footlight://checkout/booking/${accepted.id}?returned=yes`;

  async function startCheckout() {
    launchApp('customer', `/bookings/${accepted.id}`);
    await pressByLabel('Pay $220.00');
    await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  }

  test("checkout opens the provider's page with the app's scheme as its return URL", async () => {
    await startCheckout();
    expect(openAuthSessionAsync).toHaveBeenCalledWith(expect.stringContaining('/pay/'), returnUrl, {
      preferEphemeralSession: true,
    });
  });

  test('the return URL, delivered as a link, opens no second checkout', async () => {
    openAuthSessionAsync.mockReturnValueOnce(new Promise(() => {}));
    await startCheckout();
    receiveUrl(returnUrl);
    expect(screen.getAllByText('Checkout', { includeHiddenElements: true })).toHaveLength(1);
  });

  test('an app that was killed during checkout polls the payment and starts no other', async () => {
    launchApp('customer', returnUrl);
    await waitFor(() => expect(countCalls('getStatus')).toBeGreaterThan(0));
    expect(countCalls('createPayment')).toBe(0);
  });

  test('an app that was killed during payout linking confirms the account', async () => {
    launchApp('entertainer', 'footlight://earnings?returned=yes');
    await waitFor(() => expect(countCalls('confirmPayoutLink')).toBe(1));
  });
});
