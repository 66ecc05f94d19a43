import { maskContacts } from '../chat/maskContacts';
import type { Point } from '../core';
import type { EntertainerProfile, Media, Rate, Service } from './records';

const GRID_STEPS_PER_DEGREE = 50;

/** On a grid of about 2 km, so that a profile never gives away a home. */
export function blurPosition({ lat, lng }: Point): Point {
  const snap = (degrees: number, steps: number): number =>
    Number((Math.round(degrees * steps) / steps).toFixed(4));
  const row = snap(lat, GRID_STEPS_PER_DEGREE);
  const stepsAlongRow = Math.max(
    1,
    Math.round(GRID_STEPS_PER_DEGREE * Math.cos((row * Math.PI) / 180)),
  );
  return { lat: row, lng: snap(lng, stepsAlongRow) };
}

export function startingRateOf(services: Service[]): Rate | null {
  const [lowest] = services
    .filter(({ active }) => active)
    .sort((a, b) => a.rateCents - b.rateCents);
  return lowest ? { rateType: lowest.rateType, rateCents: lowest.rateCents } : null;
}

/** The gallery's first photo, or failing that a frame of its first video. */
export function coverOf(gallery: Media[]): Pick<EntertainerProfile, 'coverKey' | 'thumbKey'> {
  const photo = gallery.find(({ kind }) => kind === 'photo');
  if (photo) return { coverKey: photo.key, thumbKey: photo.thumbKey ?? photo.key };
  const frame = gallery[0]?.thumbKey ?? null;
  return { coverKey: frame, thumbKey: frame };
}

/** The owner writes a service directly, so its contact details are masked where it is shown or copied. */
export function maskService(service: Service, { baseCity }: EntertainerProfile): Service {
  return {
    ...service,
    title: maskContacts(service.title, baseCity.country),
    description: maskContacts(service.description, baseCity.country),
  };
}
