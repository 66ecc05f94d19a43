import { Router } from 'express';
import { getAuth } from 'firebase-admin/auth';
import type { Site } from '../site';

export function loginRoutes({ app }: Site): Router {
  return Router().get('/logins/:uid', async ({ params }, response) => {
    response.type('text').send(await getAuth(app).createCustomToken(params.uid));
  });
}
