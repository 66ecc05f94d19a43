import type { EntertainerProfile } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Picture, Pill, Text } from '../../../components';
import { useAppNavigation } from '../../navigation';

const LOOKS = {
  listed: { icon: 'check-circle', tone: 'good' },
  awaitingId: { icon: 'clock-outline', tone: 'warn' },
  paused: { icon: 'pause-circle', tone: 'warn' },
  draft: { icon: 'eye-off-outline', tone: 'muted' },
} as const;

function statusOf({ listed, published, queuedName }: EntertainerProfile): keyof typeof LOOKS {
  if (published) return listed ? 'listed' : 'awaitingId';
  return queuedName ? 'paused' : 'draft';
}

export function ListingCard({ act }: { act: EntertainerProfile }): ReactNode {
  const { t } = useTranslation('acts');
  const navigation = useAppNavigation();
  const status = statusOf(act);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Picture mediaKey={act.thumbKey} className="h-[88px] w-[88px] rounded-control" />
        <View className="flex-1 gap-1">
          <Text variant="card">{act.stageName}</Text>
          <Pill {...LOOKS[status]} label={t(`status.${status}.name`)} />
          <Text variant="caption">
            {t(`status.${status}.meaning`, { city: act.baseCity.name })}
          </Text>
        </View>
      </View>
      <Button
        look="quiet"
        icon="eye-outline"
        label={t('home.preview')}
        onPress={() => navigation.navigate('ActProfile', { actId: act.id })}
      />
    </Card>
  );
}
