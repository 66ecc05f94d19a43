import { foldText } from '../core';

/** Without 0, 1, I and O, which are mistaken for each other in a dark doorway. */
const REFERENCE_LETTERS = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
export const REFERENCE_LENGTH = 8;

export const MAX_NAME_KEY_LENGTH = 12;
const MAX_NAME_WORDS = 6;

export function referenceFrom(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) => REFERENCE_LETTERS[byte % 32]).join('');
}

/** K7Q2-9XMD */
export function showReference(reference: string): string {
  return `${reference.slice(0, 4)}-${reference.slice(4)}`;
}

/** "Zoë Li" gives z, zo, zoe, l and li. */
export function nameKeysOf(name: string): string[] {
  const words = foldText(name).split(' ').slice(0, MAX_NAME_WORDS);
  const keys = words.flatMap((word) => {
    const letters = [...word].slice(0, MAX_NAME_KEY_LENGTH);
    return letters.map((_, index) => letters.slice(0, index + 1).join(''));
  });
  return [...new Set(keys)];
}
