import type { ReactNode } from 'react';
import { Tappable } from '../../../components/button/Tappable';
import { PinBubble } from '../../../components/map/PinBubble';
import { usePinClusters, type PinCluster } from '../../../components/map/usePinClusters';
import type { PinMapProps } from '../../types/map';
import { DrawnMap } from './DrawnMap';
import { useViewport } from './useViewport';

export function PinMap({ pins, selectedIds, onSelect, radiusKm, ...area }: PinMapProps): ReactNode {
  const viewport = useViewport(area.centre, radiusKm);
  const clusters = usePinClusters(pins, viewport.zoom);
  const open = ({ splitsAt, ids, lat, lng }: PinCluster): void =>
    splitsAt === null ? onSelect(ids) : viewport.jumpTo({ focus: { lat, lng }, zoom: splitsAt });
  return (
    <DrawnMap {...area} viewport={viewport} onTap={() => onSelect([])}>
      {clusters.map((cluster) => {
        const [left, top] = viewport.pixelOf(cluster);
        if (left < 0 || top < 0 || left > viewport.size[0] || top > viewport.size[1]) return null;
        return (
          <Tappable
            key={cluster.ids.join()}
            aria-label={cluster.label}
            onPress={() => open(cluster)}
            className="absolute min-h-11 w-max min-w-11 -translate-x-1/2 -translate-y-1/2 items-center justify-center"
            style={{ left, top }}
          >
            <PinBubble cluster={cluster} selectedIds={selectedIds} />
          </Tappable>
        );
      })}
    </DrawnMap>
  );
}
