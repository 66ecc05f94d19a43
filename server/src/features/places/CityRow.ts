/** One line of cities.json, which `scripts/cutCities.ts` writes, largest city first. */
export type CityRow = [
  id: number,
  name: string,
  region: string,
  country: string,
  lat: number,
  lng: number,
  timeZone: string,
  /** As `TX`; empty where regions have only numbers. */
  regionCode: string,
  /** Folded names in other languages. */
  ...otherNames: string[],
];
