import type { LiveEvent } from '@footlight/domain';

export const EDITOR_STEPS = ['details', 'venue', 'lineup', 'tickets', 'preview'] as const;
export type EditorStep = (typeof EDITOR_STEPS)[number];

interface IncompleteStep {
  step: EditorStep;
  reason: 'needsVenue' | 'needsTier' | 'startInPast';
}

/** The steps for which publishing the draft would be refused, in the editor's order. */
export function listIncompleteSteps(draft: LiveEvent, now: Date): IncompleteStep[] {
  const steps: IncompleteStep[] = [];
  if (draft.startAt <= now) steps.push({ step: 'details', reason: 'startInPast' });
  if (!draft.venueName || !draft.address) steps.push({ step: 'venue', reason: 'needsVenue' });
  if (draft.fromPriceCents === null) steps.push({ step: 'tickets', reason: 'needsTier' });
  return steps;
}
