import AxeBuilder from '@axe-core/playwright';
import { buildSample, PEOPLE } from '../../dev/sample/sample';
import { sampleVisits } from '../../dev/sample/visits';
import { expect, test } from '../support/browser';

async function violationsOn(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  const axe = new AxeBuilder({ page }).setLegacyMode();
  // The themes differ in nothing but colour.
  const { violations } = await (
    colorScheme === 'dark' ? axe.withRules('color-contrast') : axe
  ).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `${colorScheme} ${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 140)}`,
    );
}

test(
  'no screen has a serious accessibility fault or logs an error',
  { tag: '@a11y' },
  async ({ world, open }) => {
    test.setTimeout(900_000);
    const sample = await buildSample(world);
    const faults = [];
    for (const person of PEOPLE) {
      const page = await open(sample.ids[person], '/profile');
      await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
      page.on(
        'console',
        (line) =>
          line.type() === 'error' &&
          faults.push(`${page.url()} logs: ${line.text()} ${line.location().url.slice(0, 90)}`),
      );
      for (const [route, , path, words] of sampleVisits(sample).filter(
        ([, who]) => who === person,
      )) {
        await page.goto(path);
        await expect
          .soft(page.getByText(words).filter({ visible: true }).first(), route)
          .toBeVisible();
        await expect
          .soft(page.getByTestId('skeleton').filter({ visible: true }), route)
          .toHaveCount(0);
        for (const scheme of ['dark', 'light'])
          faults.push(...(await violationsOn(page, scheme)).map((fault) => `${route} ${fault}`));
      }
    }
    expect(faults).toEqual([]);
  },
);
