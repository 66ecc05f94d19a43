import { MASK } from './maskContacts';

function escapeRegExp(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Masks each of `names` where it appears in full. It is case-sensitive, so "Will" leaves "will". */
export function maskNames(text: string, names: string[]): string {
  return names.reduce(
    (masked, name) =>
      masked.replace(
        new RegExp(`(?<![\\p{L}\\p{N}])${escapeRegExp(name)}(?![\\p{L}\\p{N}])`, 'gu'),
        MASK,
      ),
    text,
  );
}
