import { DEFAULT_RADIUS_KM, type City } from '@footlight/domain';
import { useRuntime } from '../../provider/runtime';
import { useAnswer } from '../core/actions';

/** For the ground of a drawn map. Pins and distances show without them. */
export function useMapTowns({ lat, lng }: City): City[] {
  const { needsTowns } = useRuntime().platform.map;
  const around = { lat, lng, radiusKm: 3 * DEFAULT_RADIUS_KM };
  const options = { enabled: needsTowns, staleTime: Infinity, meta: { keepOffline: true } };
  return useAnswer('places', 'townsAround', around, options).data ?? [];
}
