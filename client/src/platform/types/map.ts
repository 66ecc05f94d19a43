import type { Point } from '@footlight/domain';
import type { ComponentType } from 'react';

export interface MapPin extends Point {
  id: string;
  /** Read out. */
  label: string;
  /** The few characters on the pin. */
  text: string;
  pictureKey: string | null;
}

export interface MapTown extends Point {
  id: string;
  name: string;
}

export interface MapArea {
  centre: Point;
  /** How far around the centre is in view at first. */
  radiusKm: number;
  /** Largest first. */
  towns: MapTown[];
}

export interface PinMapProps extends MapArea {
  pins: MapPin[];
  selectedIds: string[];
  /** Several ids when the pins share a spot. */
  onSelect(ids: string[]): void;
}

export interface PinPickerProps extends MapArea {
  firstFocus: Point;
  value: Point;
  onChange(point: Point): void;
}

export interface MapPlatform {
  /** True where there is no platform map, so that the app draws the ground itself. */
  needsTowns: boolean;
  PinMap: ComponentType<PinMapProps>;
  PinPicker: ComponentType<PinPickerProps>;
}
