import type { EntertainerProfile } from '../acts/records';

export type ActRating = Pick<EntertainerProfile, 'ratingAvg' | 'ratingCount' | 'starCounts'>;

/** Worked out from whole counts each time, so that the average never drifts. */
export function ratingWith(earlierCounts: number[], newRatings: number[]): ActRating {
  const starCounts = [1, 2, 3, 4, 5].map(
    (stars) =>
      (earlierCounts[stars - 1] ?? 0) + newRatings.filter((rating) => rating === stars).length,
  );
  const ratingCount = starCounts.reduce((sum, count) => sum + count, 0);
  const stars = starCounts.reduce((sum, count, index) => sum + count * (index + 1), 0);
  return { starCounts, ratingCount, ratingAvg: ratingCount && stars / ratingCount };
}
