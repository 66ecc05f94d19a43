import type { Point } from '@footlight/domain';
import { WORLD_PIXELS } from './usePinClusters';

const EQUATOR_KM = 40_075;

export function pixelsPerKm({ lat }: Point, zoom: number): number {
  return (WORLD_PIXELS * 2 ** zoom) / (EQUATOR_KM * Math.cos((lat * Math.PI) / 180));
}

/** The zoom at which a circle, with a margin, is `pixels` across. */
export function zoomToFit(centre: Point, radiusKm: number, pixels: number): number {
  return Math.log2(pixels / (2.3 * radiusKm * pixelsPerKm(centre, 0)));
}
