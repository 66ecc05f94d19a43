import type { LiveEvent } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Tappable, Text } from '../../../components';
import { useFormat } from '../../../locales/format';
import { useAppNavigation } from '../../navigation';
import { useEventWords } from '../useEventWords';

export function EventHeading({ event }: { event: LiveEvent }): ReactNode {
  const { t } = useTranslation('events');
  const format = useFormat();
  const words = useEventWords();
  const navigation = useAppNavigation();
  return (
    <>
      <View className="gap-0.5">
        <Text variant="title">{event.title}</Text>
        <Text variant="strong" tone="accent-ink">
          {format.span(event, event.timeZone)}
        </Text>
        <Text tone="muted">{words.venue(event)}</Text>
      </View>
      {event.lineup.length > 0 && event.status !== 'cancelled' && (
        <View
          role="group"
          aria-label={t('steps.lineup')}
          className="flex-row flex-wrap gap-x-5 gap-y-3"
        >
          {event.lineup.map(({ entertainerId, stageName, thumbKey, joinedBy }) => (
            <Tappable
              key={entertainerId}
              onPress={() => navigation.navigate('ActProfile', { actId: entertainerId })}
              className="max-w-full flex-row items-center gap-2.5"
            >
              <Avatar name={stageName} mediaKey={thumbKey} />
              <View className="shrink">
                <Text variant="strong">{stageName}</Text>
                <Text variant="caption" tone="good">
                  {t(`lineup.states.${joinedBy}`)}
                </Text>
              </View>
            </Tappable>
          ))}
        </View>
      )}
    </>
  );
}
