import { isSeeded, seed } from '../../dev/seed';
import { expect, test } from '../support/browser';

test('the sample marketplace is there', async ({ world }) => {
  if (!(await isSeeded(world))) await seed(world);
  expect(await isSeeded(world)).toBe(true);
});
