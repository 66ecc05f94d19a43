import type { MediaPlatform } from '../types/media';

export const media: MediaPlatform = {};
