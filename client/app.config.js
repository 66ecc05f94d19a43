const { relative } = require('node:path');
const permissionTexts = require('./config/permissionTexts.json');
const withAndroidAccentColor = require('./config/withAndroidAccentColor');
const withMaps = require('./config/withMaps');
const palettes = require('./src/components/theme/palettes.json');

const appId = process.env.FOOTLIGHT_APP_ID ?? 'app.footlight';
const webUrl = process.env.EXPO_PUBLIC_WEB_URL;
const webHosts = webUrl ? [new URL(webUrl).hostname] : [];
const { camera, photos, location, calendar, motion } = permissionTexts.en;

const getAssetPath = (name) => `./${relative(process.cwd(), `${__dirname}/assets/${name}`)}`;

const createIntentFilter = (data) => ({
  action: 'VIEW',
  category: ['BROWSABLE', 'DEFAULT'],
  autoVerify: data.scheme === 'https',
  data,
});

const createLocale = (texts) => ({
  ios: {
    NSCameraUsageDescription: texts.camera,
    NSPhotoLibraryUsageDescription: texts.photos,
    NSLocationWhenInUseUsageDescription: texts.location,
    NSCalendarsUsageDescription: texts.calendar,
    NSCalendarsFullAccessUsageDescription: texts.calendar,
    NSMotionUsageDescription: texts.motion,
  },
});

module.exports = {
  name: 'Footlight',
  slug: 'footlight',
  description: 'Book the act. Fill the room.',
  scheme: 'footlight',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon.png'),
  locales: { en: createLocale(permissionTexts.en), de: createLocale(permissionTexts.de) },
  ios: {
    bundleIdentifier: appId,
    // Sign in with Apple returns to an https URL, which an auth session can catch since iOS 17.4.
    deploymentTarget: '17.4',
    associatedDomains: webHosts.flatMap((host) => [`applinks:${host}`, `webcredentials:${host}`]),
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: getAssetPath('mark.png'),
      backgroundColor: palettes.light.accent,
    },
    // The offline cache holds ticket codes and chats.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: [
      // Google's sign-in redirects to the app id as a scheme. On iOS, Expo registers it by default.
      createIntentFilter({ scheme: appId }),
      ...webHosts.map((host) => createIntentFilter({ scheme: 'https', host })),
    ],
  },
  web: { favicon: getAssetPath('favicon.png'), output: 'single' },
  plugins: [
    [
      'expo-splash-screen',
      { image: getAssetPath('mark.png'), imageWidth: 200, backgroundColor: palettes.light.accent },
    ],
    [
      'expo-camera',
      { cameraPermission: camera, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      { cameraPermission: camera, photosPermission: photos, microphonePermission: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never requested, but expo-location links CoreMotion, so the App Store requires a text.
        motionUsagePermission: motion,
      },
    ],
    ['expo-calendar', { calendarPermission: calendar, remindersPermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts), supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [withMaps, { androidKey: process.env.FOOTLIGHT_ANDROID_MAPS_KEY }],
    [
      withAndroidAccentColor,
      { light: palettes.light['accent-ink'], dark: palettes.dark['accent-ink'] },
    ],
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-video',
    'expo-web-browser',
  ],
};
