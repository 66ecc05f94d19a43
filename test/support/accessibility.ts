import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const describeElement = ({ html }) => html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 140);

/** Switches `page` to `colorScheme`, and fails softly on each serious or critical axe violation. */
export async function expectAccessible(page, screenName, colorScheme) {
  await page.emulateMedia({ colorScheme });
  const axe = new AxeBuilder({ page }).setLegacyMode();
  // The themes differ only in colour.
  if (colorScheme === 'dark') axe.withRules('color-contrast');
  const { violations } = await axe.analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${describeElement(nodes[0])}`);
  expect.soft(seriousViolations, `${screenName}, ${colorScheme}`).toEqual([]);
}
