const BUTTONS = {
  paid: /^Pay (?!late)/,
  failed: 'Decline',
  late: /^Pay late/,
  left: 'Back to Footlight',
};

/** Waits for the provider's page and answers it: `paid`, `failed`, `late` (20 s) or `left`. */
export async function payAtProvider(page, outcome = 'paid') {
  await page.getByRole('heading', { name: 'Test payment' }).waitFor();
  await page.getByRole('button', { name: BUTTONS[outcome] }).click();
}
