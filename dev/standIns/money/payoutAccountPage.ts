import { Router } from 'express';
import { page, type Site } from '../site';

const FORM = `<p>This page stands in for a payout provider. No money moves.</p>
<section>Test Bank<h2>•• 4321</h2>
<form method="post"><button class="main" name="choice" value="link">Link this account</button>
<button name="choice" value="leave">Back to Footlight</button></form></section>`;

export function payoutAccountPage({ standIns: { payouts } }: Site): Router {
  return Router()
    .get('/:userId', (_request, response) => void response.send(page('Test payout account', FORM)))
    .post('/:userId', async ({ params, query, body }, response) => {
      if ((body as { choice?: string } | undefined)?.choice === 'link')
        await payouts.link(params.userId);
      response.redirect(303, String(query.returnUrl));
    });
}
