import type { StackScreenProps } from '@react-navigation/stack';
import type { LegalParams } from '../legal/LegalScreen';

export type SignInParams = {
  Welcome: undefined;
  Email: { isAfterProvider: boolean } | undefined;
  Code: { email: string };
  Legal: LegalParams;
};

export type SignInProps<Name extends keyof SignInParams> = StackScreenProps<SignInParams, Name>;
