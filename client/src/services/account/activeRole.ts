import type { Role } from '@footlight/domain';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../../provider/account';

export const SWITCHABLE_ROLES = ['member', 'entertainer', 'promoter'] satisfies Role[];
export type SwitchableRole = (typeof SWITCHABLE_ROLES)[number];

const KEY = ['activeRole'];

/** Kept in the account's cache, so that it outlasts a restart and goes at sign-out. */
export function useActiveRole(): [SwitchableRole, (role: SwitchableRole) => void] {
  const { roles } = useAccount();
  const queries = useQueryClient();
  const { data: chosen } = useQuery<SwitchableRole>({ queryKey: KEY, queryFn: skipToken });
  const trade = SWITCHABLE_ROLES.find((role) => role !== 'member' && roles.includes(role));
  return [chosen ?? trade ?? 'member', (role) => queries.setQueryData(KEY, role)];
}
