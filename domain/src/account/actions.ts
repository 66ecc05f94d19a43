import { z } from 'zod';
import { action, mediaKeySchema, refusalsOf, type Actions } from '../core';
import { areaChoiceSchema } from '../places/actions';
import { introductionSchema, LANGUAGES, TRADING_ROLES } from './details';
import type { Obligation } from './records';
import { signInCodeSchema, signInEmailSchema } from './signIn';

const language = z.enum(LANGUAGES).default('en');
const role = z.enum(TRADING_ROLES);

export const accountActions = {
  issueEmailCode: action()(z.object({ email: signInEmailSchema, language }), 30),
  verifyEmailCode: action<{ token: string }>()(
    z.object({ email: signInEmailSchema, code: signInCodeSchema }),
    60,
  ),
  signUp: action()(
    introductionSchema.extend({
      roles: z.array(role).max(TRADING_ROLES.length),
      area: areaChoiceSchema.optional(),
      language,
    }),
    10,
  ),
  addRole: action()(z.object({ role }), 10),
  removeRole: action()(z.object({ role }), 10),
  setAvatar: action()(z.object({ key: mediaKeySchema.nullable() }), 20),
  obligations: action<Obligation[]>()(z.object({}), 30),
  delete: action()(z.object({}), 10),
} satisfies Actions;

export const accountRefusal = refusalsOf('account', [
  'codeJustSent',
  'tooManyCodes',
  'mailFailed',
  'wrongCode',
  'codeExpired',
  'tooManyTries',
  'providerFailed',
  'emailUnconfirmed',
  'openBookings',
  'disputeWindow',
  'liveEvents',
  'unsentMoney',
  'upcomingTickets',
  'roleHasBookings',
  'roleHasLineups',
  'roleHasEvents',
  'roleHasPayouts',
]);
