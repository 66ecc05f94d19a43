import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Supercluster from 'supercluster';
import type { MapPin } from '../../platform/types/map';

export interface PinCluster extends Omit<MapPin, 'id'> {
  ids: string[];
  /** The zoom at which it comes apart. Null for one pin, or several at one venue. */
  splitsAt: number | null;
}

/** At zoom 0 the world is this many pixels wide, and each level doubles it. */
export const WORLD_PIXELS = 256;
export const MAX_ZOOM = 16;

export function usePinClusters(pins: MapPin[], zoom: number): PinCluster[] {
  const { t } = useTranslation('events');
  const index = useMemo(
    () =>
      new Supercluster<{ pin: MapPin }, object>({
        radius: 56,
        extent: WORLD_PIXELS,
        maxZoom: MAX_ZOOM,
      }).load(
        pins.map((pin) => ({
          type: 'Feature',
          properties: { pin },
          geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
        })),
      ),
    [pins],
  );
  return index
    .getClusters([-180, -90, 180, 90], Math.min(Math.round(zoom), MAX_ZOOM))
    .map((feature) => {
      const [lng = 0, lat = 0] = feature.geometry.coordinates;
      if ('pin' in feature.properties) {
        const { id, ...pin } = feature.properties.pin;
        return { ...pin, ids: [id], splitsAt: null };
      }
      const { cluster_id: clusterId, point_count: count } = feature.properties;
      const splitsAt = index.getClusterExpansionZoom(clusterId);
      const members = index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.pin);
      const label = t('map.cluster', { count });
      return {
        lat,
        lng,
        ids: members.map(({ id }) => id),
        label,
        text: label,
        pictureKey: members[0]?.pictureKey ?? null,
        splitsAt: splitsAt > MAX_ZOOM ? null : splitsAt,
      };
    });
}
