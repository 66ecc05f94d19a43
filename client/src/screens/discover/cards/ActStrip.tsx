import type { ActSummary } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { PageMarks, Picture, Text } from '../../../components';
import { ActCard } from './ActCard';
import { ActLink, type RequestParams } from './ActLink';
import { CheckedName } from './CheckedName';
import { Rating } from './Rating';
import { StartingRate } from './StartingRate';
import { useActWords } from './useActWords';

/** A tile and the gap after it. */
const STEP = 240 + 12;

/** A carousel that reaches through its padded parent to the screen's edges. */
export function ActStrip({
  acts,
  ...requestParams
}: RequestParams & { acts: ActSummary[] }): ReactNode {
  const words = useActWords();
  const [index, setIndex] = useState(0);
  if (acts.length === 1 && acts[0]) return <ActCard act={acts[0]} {...requestParams} />;
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={STEP}
        decelerationRate="fast"
        contentContainerClassName="gap-3 px-4 pb-3"
        scrollEventThrottle={64}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
          const share = contentOffset.x / Math.max(1, contentSize.width - layoutMeasurement.width);
          setIndex(Math.round(Math.min(1, Math.max(0, share)) * (acts.length - 1)));
        }}
      >
        {acts.map((act) => (
          <ActLink key={act.id} act={act} {...requestParams} className="w-60">
            <Picture mediaKey={act.thumbKey} className="h-40" />
            <View className="gap-0.5 px-3.5 py-3">
              <CheckedName name={act.stageName} lines={1} />
              <Text variant="caption" numberOfLines={1}>
                {words.kinds(act)} · {words.place(act)}
              </Text>
              <View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-1">
                <Rating act={act} />
                <StartingRate act={act} />
              </View>
            </View>
          </ActLink>
        ))}
      </ScrollView>
      <PageMarks count={acts.length} index={index} />
    </View>
  );
}
