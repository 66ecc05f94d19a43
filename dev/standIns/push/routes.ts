import { Router } from 'express';
import type { Site } from '../site';

export function pushRoutes({ standIns: { push } }: Site): Router {
  return Router().post('/pushes/:token', async ({ params }, response) => {
    response.json(await push.collect(params.token));
  });
}
