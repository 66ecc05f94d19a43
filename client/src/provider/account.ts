import type { User } from '@footlight/domain';
import { createContext, use } from 'react';

export const AccountContext = createContext<User | null>(null);

/** The signed-in person, kept live. */
export function useAccount(): User {
  const user = use(AccountContext);
  if (!user) throw new Error('useAccount needs a signed-in person');
  return user;
}
