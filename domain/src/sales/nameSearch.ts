import { foldText } from '../core';
import { MAX_NAME_KEY_LENGTH } from '../tickets/codes';

export interface NameSearch {
  /** The one entry of `nameKeys` that a query can ask for: the longest word, as the rarest. */
  key: string;
  isOneWord: boolean;
  /** Whether every typed word begins a word of the name. */
  matches(record: { nameKeys: string[] }): boolean;
}

/** Null when nothing searchable was typed. */
export function nameSearchFor(text: string): NameSearch | null {
  const keys = foldText(text)
    .split(' ')
    .map((word) => [...word].slice(0, MAX_NAME_KEY_LENGTH).join(''))
    .sort((a, b) => b.length - a.length);
  if (!keys[0]) return null;
  return {
    key: keys[0],
    isOneWord: keys.length === 1,
    matches: ({ nameKeys }) => keys.every((key) => nameKeys.includes(key)),
  };
}
