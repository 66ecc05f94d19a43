import type { Point } from '@footlight/domain';
import { geoMercator, type GeoProjection } from 'd3-geo';
import { useState } from 'react';
import { MAX_ZOOM, WORLD_PIXELS } from '../../../components/map/usePinClusters';
import { zoomToFit } from '../../../components/map/zoomToFit';

export type Pixel = [x: number, y: number];

interface Camera {
  focus: Point;
  zoom: number;
}

export interface Viewport extends Camera {
  size: Pixel;
  resize(size: Pixel): void;
  pixelOf(point: Point): Pixel;
  pointAt(pixel: Pixel): Point;
  /** Drags the ground under `from` to `to`, zooming by `levels` around it. */
  move(from: Pixel, to: Pixel, levels?: number): void;
  /** Null returns to the first view. */
  jumpTo(camera: Camera | null): void;
}

const MIN_ZOOM = 8;

function projectionOf({ focus, zoom }: Camera, [width, height]: Pixel): GeoProjection {
  return geoMercator()
    .rotate([-focus.lng, 0])
    .center([0, focus.lat])
    .scale((WORLD_PIXELS * 2 ** zoom) / (2 * Math.PI))
    .translate([width / 2, height / 2]);
}

export function useViewport(centre: Point, radiusKm: number): Viewport {
  const [size, resize] = useState<Pixel>([360, 360]);
  const [moved, setMoved] = useState<Camera | null>(null);
  const first = { focus: centre, zoom: zoomToFit(centre, radiusKm, Math.min(...size)) };
  const camera = moved ?? first;
  const project = projectionOf(camera, size);
  const pointAt = (pixel: Pixel, seenBy = camera): Point => {
    const [lng, lat] = projectionOf(seenBy, size).invert?.(pixel) ?? [0, 0];
    return { lat, lng };
  };
  return {
    ...camera,
    size,
    resize,
    pointAt,
    pixelOf: ({ lat, lng }) => project([lng, lat]) ?? [0, 0],
    jumpTo: setMoved,
    move: (from, to, levels = 0) =>
      setMoved((last) => {
        const before = last ?? first;
        const zoom = Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, before.zoom + levels));
        const grabbed = { focus: pointAt(from, before), zoom };
        // With the grabbed spot in the middle, the new middle lies opposite `to`.
        return { focus: pointAt([size[0] - to[0], size[1] - to[1]], grabbed), zoom };
      }),
  };
}
