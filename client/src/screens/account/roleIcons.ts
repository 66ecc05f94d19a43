import type { Role } from '@footlight/domain';
import type { IconName } from '../../components';

export const ROLE_ICONS: Record<Exclude<Role, 'admin'>, IconName> = {
  member: 'ticket-confirmation',
  entertainer: 'microphone-variant',
  promoter: 'bullhorn',
};
