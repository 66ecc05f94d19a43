import type { MapPlatform } from '../types/map';

export const map: MapPlatform = {};
