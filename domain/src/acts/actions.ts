import { z } from 'zod';
import {
  action,
  idSchema,
  isVideoKey,
  mediaKeySchema,
  refusalsOf,
  requestKeySchema,
  type Actions,
} from '../core';
import { actDetailsSchema } from './schemas';

export const actsActions = {
  create: action()(actDetailsSchema.extend({ cityId: idSchema }), 20),
  move: action()(z.object({ cityId: idSchema }), 20),
  publish: action()(z.object({}), 20),
  pause: action()(z.object({}), 20),
  addMedia: action<{ mediaId: string }>()(
    z.object({
      requestKey: requestKeySchema,
      key: mediaKeySchema,
      thumbKey: mediaKeySchema.refine((key) => !isVideoKey(key)).optional(),
    }),
  ),
  removeMedia: action()(z.object({ mediaId: idSchema })),
} satisfies Actions;

export const actsRefusal = refusalsOf('acts', [
  'needsService',
  'galleryFull',
  'videoTooLong',
  'videoUnreadable',
  'tooManyServices',
  'tooManyWindows',
  'tooManyDates',
  'dateOutOfReach',
]);
