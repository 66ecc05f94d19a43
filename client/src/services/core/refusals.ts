import { commonRefusal, Refusal, unpackDates } from '@footlight/domain';

const BY_STATUS: Record<string, (typeof commonRefusal.reasons)[number]> = {
  'permission-denied': 'notAllowed',
  unauthenticated: 'signedOut',
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
  'network-request-failed': 'unreachable',
  // How the Functions SDK reports a call that got no answer.
  internal: 'unreachable',
};

export function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const { code, details } = Object(error) as { code?: unknown; details?: unknown };
  const sent = Object(unpackDates(details)) as Partial<Refusal>;
  if (sent.feature && sent.reason) return new Refusal(sent.feature, sent.reason, sent.details);
  return commonRefusal(BY_STATUS[String(code).replace(/^\w+\//, '')] ?? 'unexpected');
}

export function isPassing({ reason }: Refusal): boolean {
  return reason === 'unreachable' || reason === 'unexpected';
}
