import * as domain from '@footlight/domain';
import { expect, test } from 'vitest';
import { de } from '../../client/src/locales/de';
import { en } from '../../client/src/locales/en';

function sentences(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : sentences(value, `${prefix}${key}.`),
  );
}

const gapsIn = (text) => [...new Set(text.match(/{{(?!count)\w+/g))].sort();
const shapeOf = (tree) =>
  Object.fromEntries(sentences(tree).map(([key, text]) => [key, gapsIn(text)]));

test('German has every English sentence, with the same gaps', () => {
  expect(shapeOf(de)).toEqual(shapeOf(en));
});

test('every refusal has words', () => {
  const keys = shapeOf(en);
  const unworded = Object.values(domain)
    .flatMap((value) => value?.reasons?.map((reason) => `${value.feature}.errors.${reason}`) ?? [])
    .filter((key) => !(key in keys) && !(`${key}_other` in keys));
  expect(unworded).toEqual([]);
});
