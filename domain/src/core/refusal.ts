/**
 * What a translated sentence is filled with. A name ending in `Cents` is shown as money and a date
 * as a time, in the `currency` and `timeZone` given beside them.
 */
export type Details = Record<string, string | number | Date>;

/** A "no" that a person can act on. The app words it from `errors.<reason>` in the feature's locale file. */
export class Refusal extends Error {
  constructor(
    readonly feature: string,
    readonly reason: string,
    readonly details: Details = {},
  ) {
    const words = reason.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
    super(words.charAt(0).toUpperCase() + words.slice(1));
  }
}

export interface Refusals<Reason extends string = string> {
  (reason: Reason, details?: Details): Refusal;
  feature: string;
  reasons: readonly Reason[];
}

export function refusalsOf<const Reason extends string>(
  feature: string,
  reasons: readonly Reason[],
): Refusals<Reason> {
  const refuse = (reason: Reason, details?: Details): Refusal =>
    new Refusal(feature, reason, details);
  return Object.assign(refuse, { feature, reasons });
}

export const commonRefusal = refusalsOf('common', [
  'signedOut',
  'notAllowed',
  'notFound',
  'malformed',
  'tooLarge',
  'tooFast',
  'quotaExceeded',
  'notSetUp',
  'notVerified',
  'fileMissing',
  'fileTooLarge',
  'fileUnsupported',
  'offline',
  'unreachable',
  'unexpected',
]);
