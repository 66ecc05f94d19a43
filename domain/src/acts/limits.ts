/** server/firestore.rules holds the same numbers, and its tests compare the two. */
export const ACT_LIMITS = {
  stageName: 60,
  categories: 3,
  bio: 1000,
  travelRadiusKm: 500,
  gapMinutes: 240,
  mediaItems: 30,
  services: 20,
  serviceTitle: 60,
  serviceDescription: 300,
  rateUnits: 1_000_000,
  minHours: 24,
  weeklyWindows: 30,
  blockedDaysAhead: 730,
  blockedDaysAtOnce: 366,
  blockedReason: 100,
} as const;
