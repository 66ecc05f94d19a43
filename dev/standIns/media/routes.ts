import { Router } from 'express';
import type { Site } from '../site';

export function mediaRoutes({ standIns: { media } }: Site): Router {
  return Router().get('/media/public/:ownerId/:fileName', async ({ params }, response) => {
    const key = `public/${params.ownerId}/${params.fileName}`;
    const file = await media.describe(key);
    if (file) response.type(file.contentType).sendFile(key, { root: media.folder, maxAge: '30d' });
    else response.sendStatus(404);
  });
}
