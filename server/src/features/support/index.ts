import type { Feature } from '../../core/feature';
import { closeChat, replyToChat, takeChat } from './answerSupport';
import { askSupport } from './askSupport';
import { decideReport, finishTakedowns } from './decideReport';
import { deleteOldReports } from './deleteOldReports';
import { fileReport } from './fileReport';
import { lookUp } from './lookUp';
import { readEvidence } from './readEvidence';

export const support: Feature<'support'> = {
  handlers: {
    ask: askSupport,
    take: takeChat,
    reply: replyToChat,
    close: closeChat,
    report: fileReport,
    decideReport,
    readEvidence,
    lookUp,
  },
  jobs: { finishTakedowns, deleteOldReports },
};
