import { onWrite, type Feature } from '../../core/feature';
import { addMedia } from './addMedia';
import { createAct } from './createAct';
import { dropPastBlocks } from './dropPastBlocks';
import { followActEdit } from './followActEdit';
import { moveAct } from './moveAct';
import { pauseAct } from './pauseAct';
import { publishAct } from './publishAct';
import { removeMedia } from './removeMedia';

export const acts: Feature<'acts'> = {
  handlers: {
    create: createAct,
    move: moveAct,
    publish: publishAct,
    pause: pauseAct,
    addMedia,
    removeMedia,
  },
  jobs: { dropPastBlocks },
  triggers: { followActEdit: onWrite('entertainerProfiles', followActEdit) },
};
