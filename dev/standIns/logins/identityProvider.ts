import { Router, urlencoded } from 'express';
import { devSettings } from '../../functions/settings';
import { page, type Site } from '../site';

type Fields = Record<string, string | undefined>;

const INPUT =
  'style="display:block;box-sizing:border-box;width:100%;margin:4px 0 12px;padding:12px;font:inherit" required';
const FORM = `<p>A local stand-in. Sign in as anyone.</p><form method="post"><section>
  <label>Name<input name="name" value="Robin Ellis" ${INPUT}></label>
  <label>Email<input name="email" type="email" value="robin@footlight.test" ${INPUT}></label></section>
  <button class="main">Continue</button><button name="error" value="access_denied" formnovalidate>Cancel</button>
  <button name="error" value="server_error" formnovalidate>Fail</button></form>`;

/** Unsigned, which only the Auth emulator accepts. */
function idToken({ client_id: aud, nonce, scope = '' }: Fields, { name, email }: Fields): string {
  const sub = Buffer.from(email ?? '').toString('hex');
  const shared = scope.includes('email') ? { name, email, email_verified: true } : {};
  const parts = [
    { alg: 'none', typ: 'JWT' },
    { sub, aud, nonce, ...shared },
  ];
  return `${parts.map((part) => Buffer.from(JSON.stringify(part)).toString('base64url')).join('.')}.`;
}

/** Stands in for Google's and Apple's sign-in pages. Its code is the ID token itself. */
export function identityProviderRoutes({ addresses }: Site): Router {
  const { appUrls } = devSettings(addresses);
  return Router()
    .get('/identity/:name', ({ params }, response) => {
      response.send(page(`Sign in with ${params.name === 'apple' ? 'Apple' : 'Google'}`, FORM));
    })
    .post('/identity/:name', urlencoded(), (request, response) => {
      const [query, person] = [request.query as Fields, request.body as Fields];
      const { redirect_uri: returnUrl = '', state = '', response_type: wanted = '' } = query;
      if (!appUrls.some((start) => returnUrl.startsWith(start)))
        return void response.sendStatus(400);
      const answer = new URLSearchParams({ state });
      if (person.error) answer.set('error', person.error);
      else for (const kind of wanted.split(' ')) answer.set(kind, idToken(query, person));
      response.redirect(303, `${returnUrl}#${answer}`);
    })
    .post('/identity-tokens', urlencoded(), (request, response) => {
      const { code } = request.body as Fields;
      response.json({ access_token: code, id_token: code, token_type: 'bearer' });
    });
}
