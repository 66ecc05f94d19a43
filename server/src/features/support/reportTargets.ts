import type { Report, ReportTarget } from '@footlight/domain';
import type { Context } from '../../core/context';
import type { Call } from '../../core/feature';
import { find } from '../../core/read';
import { unpublishAct } from '../acts/unpublishAct';
import { requireOwnConversation } from '../chat/conversations';
import { removeMessage } from '../chat/removeMessage';
import { takeDownEvent } from '../events/takeDownEvent';

type Target = Pick<Report, 'targetId' | 'conversationId'>;

interface Reportable {
  /** Null unless the caller can see it. */
  describe(
    call: Call,
    target: Target,
  ): Promise<Pick<Report, 'subjectId' | 'excerpt' | 'pictureKey'> | null>;
  /** Safe to run twice. */
  takeDown(context: Context, report: Report): Promise<unknown>;
}

const message: Reportable = {
  async describe(call, { conversationId, targetId }) {
    if (!conversationId) return null;
    await requireOwnConversation(call, conversationId);
    const found = await find(
      call.collection('conversations/*/messages', conversationId).doc(targetId),
    );
    return found && { subjectId: found.authorId, excerpt: found.body, pictureKey: found.imageKey };
  },
  async takeDown(context, { conversationId, targetId, pictureKey }) {
    if (conversationId) await removeMessage(context, conversationId, targetId);
    if (pictureKey) await context.port('media').delete(pictureKey);
  },
};

const profile: Reportable = {
  async describe(call, { targetId }) {
    const act = await find(call.collection('entertainerProfiles').doc(targetId));
    return act?.listed
      ? { subjectId: act.id, excerpt: `${act.stageName}\n${act.bio}`, pictureKey: act.coverKey }
      : null;
  },
  takeDown: (context, { targetId }) => unpublishAct(context, targetId),
};

const review: Reportable = {
  async describe(call, { targetId }) {
    const found = await find(call.collection('reviews').doc(targetId));
    return found && { subjectId: found.authorId, excerpt: found.text, pictureKey: null };
  },
  async takeDown(context, { targetId }) {
    const ref = context.collection('reviews').doc(targetId);
    // The stars stay: they come from a booking that took place.
    if (await find(ref)) await ref.update({ text: '' });
  },
};

const event: Reportable = {
  async describe(call, { targetId }) {
    const found = await find(call.collection('events').doc(targetId));
    if (!found || found.status === 'draft') return null;
    return {
      subjectId: found.promoterId,
      excerpt: `${found.title}\n${found.description}`,
      pictureKey: found.posterKey,
    };
  },
  takeDown: (context, { targetId }) => takeDownEvent(context, targetId),
};

export const reportTargets: Record<ReportTarget, Reportable> = { message, profile, review, event };
