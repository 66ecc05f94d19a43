import { isSeeded, seed } from '../../dev/seed';
import { expect, test } from '../support/browser';
import { testStack } from '../support/testStack';

test('the sample marketplace is there', async ({ world }) => {
  if (!(await isSeeded(world))) await seed(world, testStack);
  expect(await isSeeded(world)).toBe(true);
});
