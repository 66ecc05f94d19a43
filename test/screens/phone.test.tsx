import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { setItemAsync } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform, Share } from 'react-native';
import { createApp } from '../../client/src/createApp';
import { platform } from '../../client/src/platform';
import { routes } from '../../client/src/routes/features';
import { sampleVisits } from '../../dev/sample/visits';
import { device, sample } from './recordedFirebase';

configure({ asyncUtilTimeout: 20_000 });

const visits = sampleVisits(sample);
const App = createApp({
  firebase: { auth: {}, db: {}, functions: {} },
  platform,
  settings: { currency: 'USD' },
  ports: { media: { url: async (key) => `file:///${key}` } },
});

function open(who, path = '/') {
  Object.assign(device, { uid: sample.ids[who] ?? null, url: `footlight:/${path}`, calls: [] });
  render(<App />);
}

const press = async (name) => fireEvent.press(await screen.findByLabelText(name));
const nativeView = (type) => waitFor(() => screen.UNSAFE_getByType(type));

test('every route has a visit', () => {
  expect(new Set(visits.map(([route]) => route))).toEqual(new Set(Object.keys(routes)));
});

// The console is for a browser, where Playwright opens it.
test.each(visits.filter(([route]) => route !== 'Admin'))(
  'a link opens %s',
  async (_route, who, path, words) => {
    open(who, path);
    expect(await screen.findAllByText(new RegExp(words, 'i'))).not.toHaveLength(0);
  },
);

test('a link waits behind Welcome when nobody is signed in', async () => {
  open('nobody', `/events/${sample.event.id}`);
  expect(await screen.findByText(/Book the act/)).toBeOnTheScreen();
});

test('the session is stored under a key that the secure store accepts', async () => {
  await platform.session.persistence.setItem('firebase:authUser:key:[DEFAULT]', 'session');
  expect(setItemAsync).toHaveBeenCalledWith('firebase_authUser_key__DEFAULT_', 'session');
});

test("paying opens the provider's page with a way back into the app", async () => {
  open('customer', `/bookings/${sample.bookings.accepted.id}`);
  await press('Pay $220.00');
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  expect(openAuthSessionAsync.mock.calls[0].slice(0, 2)).toEqual([
    expect.stringContaining('/pay/'),
    expect.stringMatching(/^footlight:\/\/checkout\/booking/),
  ]);
});

test('sharing an event hands its link to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  open('customer', `/events/${sample.event.id}`);
  await press(/^Share/);
  expect(share).toHaveBeenCalledWith(
    expect.objectContaining({
      message: expect.stringContaining(`footlight://events/${sample.event.id}`),
    }),
  );
});

test("the camera's code is sent to the door", async () => {
  const { code } = sample.tickets.valid;
  open('doorStaff', `/door/${sample.event.id}`);
  fireEvent(await nativeView('CameraView'), 'barcodeScanned', { data: code });
  expect(await screen.findAllByText('Admitted')).not.toHaveLength(0);
  expect(device.calls.at(-1).payload).toMatchObject({ action: 'scan', input: { code } });
});

test("the platform's map pins an event", async () => {
  open('customer', '/events');
  fireEvent.press(await screen.findByText('Map'));
  expect((await nativeView('Marker')).props.coordinate).toEqual({
    latitude: sample.event.lat,
    longitude: sample.event.lng,
  });
});

test("the platform's picker sets a day, whatever the device's zone", async () => {
  open('promoter', '/promoter/editor');
  fireEvent.press((await screen.findAllByLabelText(/^(date|start date|starts on|day):/i))[0]);
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.calls[0][0]
      : (await nativeView('DateTimePicker')).props;
  act(() => picker.onValueChange({}, new Date('2099-06-12T00:00:00Z')));
  if (Platform.OS === 'ios') await press('Done');
  expect(await screen.findAllByText('Jun 12, 2099')).not.toHaveLength(0);
});
