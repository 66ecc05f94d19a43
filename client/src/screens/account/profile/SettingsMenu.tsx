import { TRADING_ROLES } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../components';
import { useAccount } from '../../../provider/account';
import { useAppNavigation } from '../../navigation';
import { LocationRow } from '../settings/LocationRow';
import { AppearanceRow, LanguageRow } from '../settings/PreferenceRows';
import { useConfirmSignOut } from '../useConfirmSignOut';
import { RemoveRoleRow } from './RemoveRoleRow';

export function SettingsMenu(): ReactNode {
  const { t } = useTranslation(['account', 'notifications']);
  const { navigate } = useAppNavigation();
  const { email, roles, verification } = useAccount();
  const confirmSignOut = useConfirmSignOut(t('signOut.body'));
  return (
    <>
      <ListGroup title={t('settings.title')}>
        <AppearanceRow />
        <LanguageRow />
        <LocationRow />
        <ListRow
          icon="bell"
          title={t('notifications:choices.title')}
          onPress={() => navigate('NotificationChoices')}
        />
        <ListRow
          icon="calendar-export"
          title={t('settings.calendar')}
          onPress={() => navigate('CalendarExport')}
        />
        <ListRow
          icon="account-cancel"
          title={t('settings.blocked')}
          onPress={() => navigate('BlockedPeople')}
        />
      </ListGroup>
      <ListGroup title={t('settings.help')}>
        <ListRow
          icon="face-agent"
          title={t('settings.support')}
          onPress={() => navigate('Support')}
        />
        <ListRow
          icon="file-document"
          title={t('terms.title')}
          onPress={() => navigate('Legal', { document: 'terms' })}
        />
        <ListRow
          icon="shield-lock"
          title={t('privacy.title')}
          onPress={() => navigate('Legal', { document: 'privacy' })}
        />
        <ListRow
          icon="scale-balance"
          title={t('licences.title')}
          onPress={() => navigate('Licences')}
        />
      </ListGroup>
      <ListGroup title={t('settings.account')}>
        <ListRow
          icon="check-decagram"
          title={t('verification.title')}
          subtitle={t(`verification.${verification}`)}
          onPress={() => navigate('Verification')}
        />
        {TRADING_ROLES.filter((role) => roles.includes(role)).map((role) => (
          <RemoveRoleRow key={role} role={role} />
        ))}
        <ListRow
          icon="logout"
          title={t('signOut.action')}
          subtitle={email}
          onPress={confirmSignOut}
        />
        <ListRow
          icon="delete"
          tone="accent-ink"
          title={t('deletion.title')}
          onPress={() => navigate('DeleteAccount')}
        />
      </ListGroup>
    </>
  );
}
