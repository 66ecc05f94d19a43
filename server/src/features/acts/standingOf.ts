import type { EntertainerProfile, User } from '@footlight/domain';

export function standingOf(
  user: User | null,
  published: boolean,
): Pick<EntertainerProfile, 'published' | 'listed' | 'verifiedAt'> {
  if (user?.verification !== 'verified') return { published, listed: false, verifiedAt: null };
  return {
    published,
    listed: published && user.roles.includes('entertainer'),
    verifiedAt: user.verifiedAt,
  };
}
