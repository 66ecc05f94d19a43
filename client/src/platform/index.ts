import { Platform } from 'react-native';
import type { DevicePlatform } from './types';

/* eslint-disable @typescript-eslint/no-require-imports -- Importing the other platform's native modules would crash. */
export const platform: DevicePlatform =
  Platform.OS === 'web' ? require('./browser').platform : require('./phone').platform;
