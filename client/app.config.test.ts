import { execFileSync } from 'node:child_process';
import { beforeAll, expect, test } from 'vitest';
import withMaps from './config/withMaps';

let config, ios, android;

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: import.meta.dirname,
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_WEB_URL: 'https://footlight.example',
      FOOTLIGHT_APP_ID: 'example.footlight',
      FOOTLIGHT_ANDROID_MAPS_KEY: 'maps-key',
    },
  });
  config = JSON.parse(output);
  ({ ios, android } = config._internal.modResults);
}, 60_000);

const getUsageDescriptions = () =>
  Object.fromEntries(
    Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription')),
  );
const getApplication = () => android.manifest.manifest.application[0];
const findIntentFilter = (scheme) =>
  getApplication().activity[0]['intent-filter'].find(({ data }) =>
    data?.some(({ $ }) => $['android:scheme'] === scheme),
  );

test('every iOS permission has our English text, and none a library default', () => {
  expect(getUsageDescriptions()).toEqual(config.locales.en.ios);
});

test('every iOS permission text is translated into German', () => {
  for (const [key, english] of Object.entries(getUsageDescriptions())) {
    expect(config.locales.de.ios[key], key).toContain('Footlight');
    expect(config.locales.de.ios[key], key).not.toBe(english);
  }
});

test('the Android manifest requests only the permissions that the app uses', () => {
  const requested = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(requested.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'READ_CALENDAR',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_CALENDAR',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test.each(['footlight', 'example.footlight'])('both platforms register the scheme %s', (scheme) => {
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(scheme);
  expect(findIntentFilter(scheme)).toBeDefined();
});

test('both platforms claim links to the web host', () => {
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:footlight.example',
    'webcredentials:footlight.example',
  ]);
  expect(findIntentFilter('https')).toMatchObject({
    $: { 'android:autoVerify': 'true' },
    data: [{ $: { 'android:host': 'footlight.example' } }],
  });
});

test('Android backups exclude the app data', () => {
  expect(getApplication().$['android:allowBackup']).toBe('false');
});

test("Android's dialogs use the accent color", () => {
  const theme = android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');
  expect(theme.item).toContainEqual({ $: { name: 'colorAccent' }, _: '@color/colorAccent' });
  expect(android.colors.resources.color).toContainEqual({
    $: { name: 'colorAccent' },
    _: '#B71515',
  });
});

test('the Android manifest holds the maps key', () => {
  expect(getApplication()['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
  });
});

test('an Android build without a maps key fails and names the setting', async () => {
  const { mods } = withMaps({}, { androidKey: undefined });
  await expect(mods.android.dangerous({ modRequest: {} })).rejects.toThrow(
    'FOOTLIGHT_ANDROID_MAPS_KEY',
  );
});
