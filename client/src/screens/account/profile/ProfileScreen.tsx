import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Segments } from '../../../components';
import { useAccount } from '../../../provider/account';
import { SWITCHABLE_ROLES, useActiveRole } from '../../../services/account/activeRole';
import { NotificationsButton } from '../../notifications/NotificationsButton';
import { EntertainerMenu } from './EntertainerMenu';
import { MemberMenu } from './MemberMenu';
import { ProfileHeader } from './ProfileHeader';
import { PromoterMenu } from './PromoterMenu';
import { RoleOffer } from './RoleOffer';
import { SettingsMenu } from './SettingsMenu';
import { StaffMenu } from './StaffMenu';
import { VerificationReminder } from './VerificationReminder';

const MENUS = { member: MemberMenu, entertainer: EntertainerMenu, promoter: PromoterMenu };

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { roles } = useAccount();
  const [role, setRole] = useActiveRole();
  const Menu = MENUS[role];
  return (
    <Screen isTab title={t('common:tabs.Profile')} actions={<NotificationsButton />}>
      <ProfileHeader />
      {roles.includes('admin') && <StaffMenu />}
      <Segments
        options={SWITCHABLE_ROLES.map((value) => ({ value, label: t(`roles.${value}.name`) }))}
        value={role}
        onChange={setRole}
      />
      {role !== 'member' && roles.includes(role) && <VerificationReminder role={role} />}
      {role === 'member' || roles.includes(role) ? <Menu /> : <RoleOffer role={role} />}
      <SettingsMenu />
    </Screen>
  );
}
