import type { ActionInput } from '@footlight/domain';
import type { StackScreenProps } from '@react-navigation/stack';
import type { LegalParams } from '../legal/LegalScreen';

export type SignUpAnswers = ActionInput<'account', 'signUp'>;

/** Each step hands the answers so far to the next. */
export type SignUpParams = {
  Name: { suggestedName: string };
  Roles: Omit<SignUpAnswers, 'roles'>;
  Location: SignUpAnswers;
  Identity: SignUpAnswers;
  Legal: LegalParams;
};

export type SignUpProps<Name extends keyof SignUpParams> = StackScreenProps<SignUpParams, Name>;
