import { TRADING_ROLES } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceRow, ListGroup, ListRow, Pill } from '../../../components';
import { ROLE_ICONS } from '../roleIcons';
import type { SignUpProps } from './params';
import { StepScreen } from './StepScreen';

export function RolesStep({ navigation, route }: SignUpProps<'Roles'>): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const [picked, setPicked] = useState({ entertainer: false, promoter: false });
  const next = (): void =>
    navigation.navigate('Location', {
      ...route.params,
      roles: TRADING_ROLES.filter((role) => picked[role]),
    });
  return (
    <StepScreen step="roles" footer={<Button label={t('common:continue')} onPress={next} />}>
      <ListGroup>
        <ListRow
          icon={ROLE_ICONS.member}
          title={t('roles.member.name')}
          subtitle={t('roles.member.pitch')}
          trailing={<Pill label={t('signUp.roles.included')} tone="good" />}
        />
        {TRADING_ROLES.map((role) => (
          <ChoiceRow
            key={role}
            kind="checkbox"
            icon={ROLE_ICONS[role]}
            title={t(`roles.${role}.name`)}
            subtitle={t(`roles.${role}.pitch`)}
            isChecked={picked[role]}
            onPress={() => setPicked({ ...picked, [role]: !picked[role] })}
          />
        ))}
      </ListGroup>
    </StepScreen>
  );
}
