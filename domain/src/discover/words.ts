import type { ActCategory } from '../acts/records';
import { foldText } from '../core';
import type { SearchableAct } from './records';

/** Folded, in both languages, and in the plural, since a typed word may be the start of one. */
const CATEGORY_WORDS: Record<ActCategory, string> = {
  dj: 'djs djanes deejays disc jockeys',
  mc: 'mcs emcees hosts presenters moderation moderatoren moderatorinnen',
  band: 'bands livebands live musicians musiker',
  singer: 'singers vocalists vocals musicians gesang sangerinnen saengerinnen musiker',
  dancer: 'dancers dancing tanzerinnen taenzerinnen',
  comedian: 'comedians comedy comics standup stand up komikerinnen',
  other: 'variety variete other',
};

// Scripts that put no space between words, or that folding takes apart.
const UNSPACED = /[\u0e00-\u0eff\u1100-\u11ff\u3040-\u9fff]/;

/** Every typed word must begin a word of the act's name or of one of its categories. */
export function textMatcher(text: string): (act: SearchableAct) => boolean {
  const typed = foldText(text).split(' ');
  const joined = typed.join('');
  // A name can be all punctuation, which folding drops.
  if (joined === '') return ({ stageName }) => stageName.includes(text.trim());
  return ({ stageName, categories }) => {
    const name = foldText(stageName);
    const known = [
      '',
      name,
      name.replaceAll(' ', ''),
      ...categories.map((each) => CATEGORY_WORDS[each]),
    ].join(' ');
    const isKnown = (word: string): boolean =>
      known.includes(UNSPACED.test(word) ? word : ` ${word}`);
    return typed.every(isKnown) || isKnown(joined);
  };
}
