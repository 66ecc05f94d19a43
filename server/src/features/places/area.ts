import type { AreaChoice, User } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { nearestCity, requireCity } from './cities';

/** Choosing a city forgets the device's position. */
export function areaFields(choice?: AreaChoice): Pick<User, 'city' | 'lat' | 'lng'> {
  if (choice && 'lat' in choice) return { city: nearestCity(choice), ...choice };
  return { city: choice ? requireCity(choice.cityId) : null, lat: null, lng: null };
}

export const setArea: Handler<'places', 'setArea'> = async (call, choice) => {
  await requireRole(call, 'member');
  await call.collection('users').doc(call.uid).update(areaFields(choice));
};
