import { foldText, type City } from '@footlight/domain';
import { CITY_ROWS, toCity } from './cities';
import type { CityRow } from './CityRow';

interface Entry {
  row: CityRow;
  name: string;
  /** "austin texas", "austin tx", "austin us" */
  qualified: string[];
  otherNames: string[];
}

const MAX_MATCHES = 8;
let entries: Entry[] | undefined;

function fold(text: string): string {
  return foldText(text).replace(/\b(saint|sankt)\b/g, 'st');
}

function toEntry(row: CityRow): Entry {
  const [, fullName, region, country, , , , regionCode, ...otherNames] = row;
  const name = fold(fullName);
  const places = [fold(region), regionCode.toLowerCase(), country.toLowerCase()];
  return { row, name, otherNames, qualified: places.map((place) => `${name} ${place}`) };
}

/** Whole names first, then beginnings of names, then later words; the larger city wins a tie. */
export function searchCities(text: string): City[] {
  const typed = fold(text);
  if (!typed) return [];
  // Built on first use: every function loads this file, and only one searches.
  const all = (entries ??= CITY_ROWS.map(toEntry));
  const begins = (name: string): boolean => name.startsWith(typed);
  const matches = new Set([
    ...all.filter(({ name, otherNames }) => name === typed || otherNames.includes(typed)),
    ...all.filter(({ qualified }) => qualified.some(begins)),
    ...all.filter(({ name, otherNames }) => name.includes(` ${typed}`) || otherNames.some(begins)),
  ]);
  return [...matches].slice(0, MAX_MATCHES).map(({ row }) => toCity(row));
}
