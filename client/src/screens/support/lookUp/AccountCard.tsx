import type { AccountSummary } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Card, Pill, Text } from '../../../components';
import { useFormat } from '../../../locales/format';
import { RevokeButton } from '../../verification/console/RevokeButton';
import { VerificationPill } from '../../verification/VerificationPill';

interface Props {
  user: AccountSummary;
  onRevoked(): void;
}

export function AccountCard({ user, onRevoked }: Props): ReactNode {
  const { t } = useTranslation(['support', 'account']);
  const date = useFormat().date(user.createdAt, undefined, { dateStyle: 'long' });
  return (
    <Card className="flex-row flex-wrap items-center">
      <View className="shrink grow basis-[320px] flex-row gap-3">
        <Avatar name={user.displayName} mediaKey={user.avatarKey} size={64} />
        <View className="flex-1 gap-1">
          <Text variant="section">{user.displayName}</Text>
          <Text selectable>{user.email}</Text>
          <Text variant="caption">{t('lookUp.joined', { date })}</Text>
          <View className="flex-row flex-wrap gap-2 pt-1">
            <VerificationPill status={user.verification} />
            {user.roles.map((role) => (
              <Pill key={role} label={t(`account:roles.${role}.name`)} />
            ))}
          </View>
        </View>
      </View>
      {user.verification === 'verified' && (
        <RevokeButton userId={user.id} name={user.displayName} onRevoked={onRevoked} />
      )}
    </Card>
  );
}
