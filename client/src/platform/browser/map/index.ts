import type { MapPlatform } from '../../types/map';
import { PinMap } from './PinMap';
import { PinPicker } from './PinPicker';

export const map: MapPlatform = { needsTowns: true, PinMap, PinPicker };
