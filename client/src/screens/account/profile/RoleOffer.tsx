import type { TradingRole } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Icon, StageLights, Text } from '../../../components';
import { useAction } from '../../../services/core/actions';
import { ROLE_ICONS } from '../roleIcons';

export function RoleOffer({ role }: { role: TradingRole }): ReactNode {
  const { t } = useTranslation('account');
  const add = useAction('account', 'addRole');
  return (
    <Card isFlush>
      <View className="h-28 items-center justify-center">
        <StageLights />
        <Icon name={ROLE_ICONS[role]} size={52} tone="white" />
      </View>
      <View className="gap-2 p-4">
        <Text variant="section">{t(`roles.${role}.offer`)}</Text>
        <Text tone="muted">{t(`roles.${role}.details`)}</Text>
        <Button
          className="mt-2"
          label={t(`roles.${role}.add`)}
          needsNetwork
          isBusy={add.isPending}
          onPress={() => add.mutate({ role })}
        />
      </View>
    </Card>
  );
}
