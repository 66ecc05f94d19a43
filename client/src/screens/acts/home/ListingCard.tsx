import type { EntertainerProfile } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Picture, Pill, Text } from '../../../components';
import { useAppNavigation } from '../../navigation';

const LOOKS = {
  listed: { icon: 'check-circle', tone: 'good' },
  notBookable: { icon: 'alert-circle', tone: 'warn' },
  awaitingId: { icon: 'clock-outline', tone: 'warn' },
  paused: { icon: 'pause-circle', tone: 'warn' },
  draft: { icon: 'eye-off-outline', tone: 'muted' },
} as const;

interface Props {
  act: EntertainerProfile;
  /** False without an active service or without weekly hours. */
  isBookable: boolean;
}

function getListingStatus({ act, isBookable }: Props): keyof typeof LOOKS {
  if (!act.published) return act.queuedName ? 'paused' : 'draft';
  if (!act.listed) return 'awaitingId';
  return isBookable ? 'listed' : 'notBookable';
}

export function ListingCard({ act, isBookable }: Props): ReactNode {
  const { t } = useTranslation('acts');
  const navigation = useAppNavigation();
  const status = getListingStatus({ act, isBookable });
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
