import { DEFAULT_RADIUS_KM } from '@footlight/domain';
import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { pixelsPerKm } from '../../../components/map/zoomToFit';
import { useTheme } from '../../../components/theme/theme';
import type { MapArea, MapTown } from '../../types/map';
import type { Viewport } from './useViewport';

type PlacedTown = MapTown & { x: number; y: number };

const RINGS_KM = [0.5, 1, 2, 5, 10, DEFAULT_RADIUS_KM];
const SMALLEST_RING = 44;
const LETTER_WIDTH = 7.5;

/** Where two names would collide, the larger town keeps its own. */
function withRoomForName(towns: PlacedTown[]): PlacedTown[] {
  const collide = (a: PlacedTown, b: PlacedTown): boolean =>
    Math.abs(a.y - b.y) < 30 &&
    Math.abs(a.x - b.x) < ((a.name.length + b.name.length) * LETTER_WIDTH) / 2 + 12;
  return towns.reduce<PlacedTown[]>(
    (named, town) => (named.some((other) => collide(other, town)) ? named : [...named, town]),
    [],
  );
}

/** Towns and distances from our own data: there is no tile service to ask. */
export function MapGround({
  viewport,
  centre,
  towns,
}: Pick<MapArea, 'centre' | 'towns'> & { viewport: Viewport }): ReactNode {
  const { t } = useTranslation('events');
  const { colors } = useTheme();
  const [dots, glow] = [useId(), useId()];
  const km = pixelsPerKm(centre, viewport.zoom);
  const [cx, cy] = viewport.pixelOf(centre);
  const pitch = 16 * 2 ** (viewport.zoom % 1);
  const placed = towns.map((town) => {
    const [x, y] = viewport.pixelOf(town);
    return { ...town, x, y };
  });
  const lettering = {
    textAnchor: 'middle',
    fontFamily: 'InterSemiBold',
    fill: colors.muted,
    stroke: colors.surface,
    strokeWidth: 3,
    strokeOpacity: 0.7,
    strokeLinejoin: 'round',
    paintOrder: 'stroke',
  } as const;
  return (
    <svg aria-hidden width="100%" height="100%">
      <pattern id={dots} x={cx} y={cy} width={pitch} height={pitch} patternUnits="userSpaceOnUse">
        <circle cx={1} cy={1} r={1} fill={colors.slate} opacity={0.55} />
      </pattern>
      <radialGradient id={glow}>
        <stop offset={0} stopColor={colors.slate} stopOpacity={0.6} />
        <stop offset={1} stopColor={colors.slate} stopOpacity={0} />
      </radialGradient>
      <circle cx={cx} cy={cy} r={DEFAULT_RADIUS_KM * km} fill={colors.surface} />
      {placed.map(({ id, x, y }, rank) => (
        <circle key={id} cx={x} cy={y} r={(1.5 + 8 / (rank + 1)) * km} fill={`url(#${glow})`} />
      ))}
      <rect width="100%" height="100%" fill={`url(#${dots})`} />
      {RINGS_KM.filter((ring) => ring * km >= SMALLEST_RING).map((ring) => (
        <g key={ring}>
          <circle
            cx={cx}
            cy={cy}
            r={ring * km}
            fill={colors.slate}
            fillOpacity={0.1}
            stroke={colors.edge}
            strokeOpacity={0.4}
          />
          <text {...lettering} x={cx} y={cy - ring * km + 4} fontSize={11}>
            {t('km', { km: ring })}
          </text>
        </g>
      ))}
      {withRoomForName(placed).map(({ id, name, x, y }, rank) => (
        <g key={id}>
          <circle cx={x} cy={y} r={3} fill={colors.edge} />
          <text {...lettering} x={x} y={y + (rank ? 17 : -28)} fontSize={rank ? 12 : 15}>
            {name}
          </text>
        </g>
      ))}
      <circle cx={cx} cy={cy} r={6} fill={colors.trust} stroke={colors.surface} strokeWidth={2.5} />
    </svg>
  );
}
