import { act, fireEvent, screen } from '@testing-library/react-native';
import { Appearance, Linking, Share } from 'react-native';
import { savePreferences } from '../../client/src/services/account/preferences';
import { saveSession } from '../../client/src/services/account/savedSession';
import { findNativeView, launchApp, pressByLabel, WEB_URL } from './app';
import { auth, device, records, sample } from './recordedFirebase';

const { event } = sample;

test('sharing an event passes its web link to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  launchApp('customer', `/events/${event.id}`);
  await pressByLabel(/^Share/);
  expect(share.mock.calls[0][0].message).toContain(`${WEB_URL}/events/${event.id}`);
});

test("the platform's map has a marker at the event", async () => {
  launchApp('customer', '/events');
  fireEvent.press(await screen.findByText('Map'));
  expect((await findNativeView('Marker')).props.coordinate).toEqual({
    latitude: event.lat,
    longitude: event.lng,
  });
});

test("the chosen theme is applied to the system's keyboard and dialogs", async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  launchApp('customer', '/profile');
  await act(() => savePreferences({ theme: 'dark' }));
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  await act(() => savePreferences({ theme: 'system' }));
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
});

describe('the door scanner', () => {
  afterEach(() => {
    device.hasCameraPermission = true;
  });

  test('sends a code that the camera reads to the server', async () => {
    const { code } = sample.tickets.valid;
    launchApp('doorStaff', `/door/${event.id}`);
    fireEvent(await findNativeView('CameraView'), 'barcodeScanned', { data: code });
    expect(await screen.findAllByText('Admitted')).not.toHaveLength(0);
    expect(device.calls.at(-1).payload).toMatchObject({ action: 'scan', input: { code } });
  });

  test("links to the system's settings when camera permission is denied", async () => {
    device.hasCameraPermission = false;
    launchApp('doorStaff', `/door/${event.id}`);
    await pressByLabel(/Open settings/i);
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

test('tickets open while Firebase Auth is still waiting for the network', async () => {
  jest.spyOn(auth, 'onAuthStateChanged').mockReturnValueOnce(jest.fn());
  await saveSession({ uid: sample.ids.customer, hasEmail: true, suggestedName: '' });
  launchApp('customer', '/tickets');
  expect(await screen.findAllByText(event.title)).not.toHaveLength(0);
});

test('a render error shows a message and leaves the rest of the app usable', async () => {
  records['events/corrupt'] = { ...records[`events/${event.id}`], id: 'corrupt', startAt: null };
  launchApp('customer', '/events/corrupt');
  await screen.findByText(/Something went wrong/);
  delete records['events/corrupt'];
  await pressByLabel('Back');
  expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
});
