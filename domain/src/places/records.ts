import type { Point } from '../core';

export interface City extends Point {
  id: string;
  name: string;
  region: string;
  /** ISO code, as `US`. */
  country: string;
  timeZone: string;
}
