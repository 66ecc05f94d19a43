import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Picture, Text } from '../../../components';
import { useFormat } from '../../../locales/format';
import { ActLink, type ActLinkProps } from './ActLink';
import { CheckedName } from './CheckedName';
import { Rating } from './Rating';
import { StartingRate } from './StartingRate';
import { useActWords } from './useActWords';

export function ActCard({ act, day, eventId }: ActLinkProps): ReactNode {
  const { t } = useTranslation('discover');
  const format = useFormat();
  const words = useActWords();
  const free = day && t('freeOn', { day: format.day(day, { day: 'numeric', month: 'short' }) });
  return (
    <ActLink act={act} day={day} eventId={eventId}>
      <Picture mediaKey={act.coverKey} style={{ aspectRatio: 16 / 9 }} />
      <View className="gap-0.5 px-3.5 py-3">
        <View className="flex-row items-center justify-between gap-3">
          <CheckedName name={act.stageName} lines={2} />
          <Rating act={act} />
        </View>
        <View className="flex-row items-baseline gap-3">
          <Text variant="caption" className="flex-1">
            {[words.kinds(act), words.place(act), free].filter(Boolean).join(' · ')}
          </Text>
          <StartingRate act={act} />
        </View>
      </View>
    </ActLink>
  );
}
