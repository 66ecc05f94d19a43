const palettes = require('./src/components/theme/palettes.json');
const { relative } = require('node:path');

const asset = (name) => `./${relative(process.cwd(), `${__dirname}/assets/${name}`)}`;
const appId = process.env.FOOTLIGHT_APP_ID ?? 'app.footlight';
const webHost = process.env.EXPO_PUBLIC_WEB_URL && new URL(process.env.EXPO_PUBLIC_WEB_URL).host;
const cameraPermission =
  'Footlight uses the camera for your ID check and to scan tickets at the door.';

module.exports = {
  name: 'Footlight',
  slug: 'footlight',
  description: 'Book the act. Fill the room.',
  scheme: ['footlight', appId],
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: asset('icon.png'),
  ios: {
    bundleIdentifier: appId,
    associatedDomains: webHost ? [`applinks:${webHost}`, `webcredentials:${webHost}`] : [],
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: asset('mark.png'), backgroundColor: palettes.light.accent },
    intentFilters: webHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            data: [{ scheme: 'https', host: webHost }],
            category: ['BROWSABLE', 'DEFAULT'],
          },
        ]
      : [],
  },
  web: { favicon: asset('favicon.png'), output: 'single' },
  plugins: [
    [
      'expo-splash-screen',
      { image: asset('mark.png'), imageWidth: 200, backgroundColor: palettes.light.accent },
    ],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        microphonePermission: false,
        photosPermission:
          'Footlight lets you choose photos and videos for your profile, events and chats.',
      },
    ],
    ['expo-location', { locationWhenInUsePermission: 'Footlight shows acts and events near you.' }],
    [
      'expo-calendar',
      { calendarPermission: 'Footlight keeps your bookings and tickets in your calendar.' },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.FOOTLIGHT_ANDROID_MAPS_KEY }],
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-localization',
    'expo-secure-store',
    'expo-video',
    'expo-web-browser',
  ],
};
