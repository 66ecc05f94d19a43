import { isVideoKey, maxBytesFor, parseMediaKey, type MediaKeyParts } from '@footlight/domain';
import { raw, Router, type ErrorRequestHandler, type Request, type RequestHandler } from 'express';
import { describeContent } from './describeContent';
import type { LocalMediaVault } from './LocalMediaVault';
import { issuePass, isValidPass } from './passes';
import type { People } from './people';

type Permission = (uid: string, file: MediaKeyParts) => Promise<boolean>;

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const VIDEO_TYPES = ['video/mp4', 'video/x-m4v', 'video/quicktime', 'video/webm'];

const keyOf = ({ path }: Request): string => path.split('/').slice(2).join('/');
const readBody: RequestHandler = (request, response, next) =>
  raw({ type: () => true, limit: maxBytesFor(keyOf(request)) })(request, response, next);
const answerError: ErrorRequestHandler = (error: { status?: number }, _request, response, next) =>
  error.status ? void response.sendStatus(error.status) : next(error);

export function mediaRouter(vault: LocalMediaVault, people: People): Router {
  const owns: Permission = async (uid, { ownerId }) => uid === ownerId;
  const canDelete: Permission = async (uid, { audience, ownerId }) =>
    uid === ownerId && audience !== 'chat';
  const canView: Permission = async (uid, { audience, ownerId, conversationId }) => {
    if (uid === ownerId || audience === 'public') return true;
    if (audience === 'identity') return people.isAdmin(uid);
    return conversationId !== undefined && people.canReadChat(uid, conversationId);
  };

  const only =
    (isAllowed: Permission): RequestHandler =>
    async (request, response, next) => {
      const uid = await people.uidOf(request.get('authorization')?.replace('Bearer ', '') ?? '');
      const file = parseMediaKey(keyOf(request));
      if (uid && file && (await isAllowed(uid, file))) next();
      else response.sendStatus(uid ? 403 : 401);
    };

  // A key is written once, or a file could be swapped after the server has checked it.
  async function store(key: string, content: Buffer = Buffer.alloc(0)): Promise<number> {
    if (await vault.wasDeleted(key)) return 403;
    if (await vault.describe(key)) return 204;
    const { contentType } = await describeContent(content);
    if (!(isVideoKey(key) ? VIDEO_TYPES : PHOTO_TYPES).includes(contentType)) return 415;
    await vault.put(key, content);
    return 204;
  }

  const serve: RequestHandler = async (request, response) => {
    const key = keyOf(request);
    const isPublic = parseMediaKey(key)?.audience === 'public';
    if (!isPublic && !isValidPass(key, request.query)) return void response.sendStatus(403);
    const file = await vault.describe(key);
    if (!file) return void response.sendStatus(404);
    response
      .type(file.contentType)
      .set('cache-control', isPublic ? 'max-age=2592000, immutable' : 'no-store')
      .sendFile(key, { root: vault.folder, cacheControl: false });
  };

  return Router()
    .get('/media/*key', serve)
    .put('/media/*key', only(owns), readBody, async (request, response) => {
      response.sendStatus(await store(keyOf(request), request.body as Buffer | undefined));
    })
    .delete('/media/*key', only(canDelete), async (request, response) => {
      await vault.delete(keyOf(request));
      response.sendStatus(204);
    })
    .post('/media-passes/*key', only(canView), (request, response) => {
      response.type('text').send(issuePass(keyOf(request)));
    })
    .use(answerError);
}
