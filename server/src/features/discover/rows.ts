import {
  workingWeekdays,
  type ActCategory,
  type IndexedAct,
  type RateType,
  type SearchableAct,
  type WeeklyWindow,
} from '@footlight/domain';

type Row = [
  stageName: string,
  categories: ActCategory[],
  lat: number,
  lng: number,
  travelRadiusKm: number,
  rate: [RateType, number] | null,
  ratingAvg: number,
  ratingCount: number,
  weekdays: string,
];

/** One string an act: Firestore then stores no field names, and indexes one value rather than ten. */
export function packRow(act: SearchableAct, rules: WeeklyWindow[]): string {
  return JSON.stringify([
    act.stageName,
    act.categories,
    act.position.lat,
    act.position.lng,
    act.travelRadiusKm,
    act.startingRate && [act.startingRate.rateType, act.startingRate.rateCents],
    act.ratingAvg,
    act.ratingCount,
    workingWeekdays(rules).join(''),
  ] satisfies Row);
}

export function unpackRow(id: string, row: string): IndexedAct {
  const [stageName, categories, lat, lng, travelRadiusKm, rate, ratingAvg, ratingCount, weekdays] =
    JSON.parse(row) as Row;
  return {
    id,
    stageName,
    categories,
    travelRadiusKm,
    ratingAvg,
    ratingCount,
    position: { lat, lng },
    startingRate: rate && { rateType: rate[0], rateCents: rate[1] },
    weekdays: [...weekdays].map(Number),
  };
}
