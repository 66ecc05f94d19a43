import type { EntertainerProfile } from '../acts/records';
import { distanceKm, type Point } from '../core';

/** What a list shows of an act. */
export interface ActSummary extends Pick<
  EntertainerProfile,
  | 'id'
  | 'stageName'
  | 'categories'
  | 'coverKey'
  | 'thumbKey'
  | 'startingRate'
  | 'ratingAvg'
  | 'ratingCount'
> {
  cityName: string;
  /** Null for someone who has chosen no area. */
  distanceKm: number | null;
}

export function summariseAct(profile: EntertainerProfile, near: Point | null): ActSummary {
  const { id, stageName, categories, coverKey, thumbKey, startingRate, ratingAvg, ratingCount } =
    profile;
  return {
    id,
    stageName,
    categories,
    coverKey,
    thumbKey,
    startingRate,
    ratingAvg,
    ratingCount,
    cityName: profile.baseCity.name,
    distanceKm: near && distanceKm(near, profile.position),
  };
}
