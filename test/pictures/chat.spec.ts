import { LOGINS } from '../../dev/logins';
import { expect, test } from '../support/browser';
import { capture } from './capture';

test('chat and support', async ({ open }) => {
  const page = await open(LOGINS.member.id, '/inbox');
  const nova = page.getByRole('button', { name: /Nova Reyes/ });
  await expect(nova).toBeVisible();
  await capture(page, 'inbox');
  await nova.click();
  await expect(page.getByText('two tops')).toBeVisible();
  await capture(page, 'chat');
  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByRole('radio', { name: 'Scam or fraud' }).click();
  await capture(page, 'report');
  await page.goto('/support');
  await expect(page.getByText('has answered')).toBeVisible();
  await capture(page, 'support');
  await page.goto('/blocked');
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await capture(page, 'blocked-people');
});

test('the support desk', async ({ open }) => {
  const page = await open(LOGINS.admin.id, '/support-inbox');
  const juno = page.getByRole('button', { name: /Juno Vale/ });
  await expect(juno).toBeVisible();
  await capture(page, 'support-inbox');
  await juno.click();
  await capture(page, 'support-inbox-chat');
  await page.setViewportSize({ width: 1280, height: 800 });
  for (const [section, text] of [
    ['overview', 'Overview'],
    ['support', 'Juno Vale'],
    ['reports', 'Asks for payment'],
    [`lookUp&id=${LOGINS.member.id}`, 'Joined'],
  ]) {
    await page.goto(`/admin?section=${section}`);
    await page.getByText(text).filter({ visible: true }).first().click();
    await capture(page, `console-${section.split('&')[0]}`);
  }
});

test('chat and support on a small phone, in German', async ({ open }) => {
  const device = { locale: 'de-DE', viewport: { width: 320, height: 640 } };
  const member = await open(LOGINS.member.id, '/inbox', device);
  await member.getByRole('button', { name: /Nova Reyes/ }).click();
  await member.getByRole('textbox').fill('Super, dann schicke ich dir morgen die fünf Lieder.');
  await capture(member, 'chat-small-de');

  const agent = await open(LOGINS.admin.id, '/support-inbox', device);
  await agent.getByRole('button', { name: /Juno Vale/ }).click();
  await capture(agent, 'support-inbox-chat-small-de');
  await agent.goto(`/look-up/${LOGINS.entertainer.id}`);
  await expect(agent.getByText('Dabei seit')).toBeVisible();
  await capture(agent, 'look-up-small-de');
  await agent.goto('/admin');
  const idChecks = agent.getByRole('button', { name: /^Ausweisprüfung.*offen/ });
  await expect(idChecks).toBeVisible();
  await capture(agent, 'console-small-de');
  await idChecks.click();
  await agent.getByRole('button', { name: /^Omar Whitfield/ }).click();
  await capture(agent, 'console-id-check-small-de');
});
