import type { EntertainerProfile } from '@footlight/domain';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Pager, Picture, Tappable, Text } from '../../../components';
import { usePublicGallery } from '../../../services/discover/profile';
import { MediaViewer } from './MediaViewer';

const FRAME = { aspectRatio: 3 / 2 };
const TAG = 'flex-row items-center gap-1 rounded-full bg-night px-3 py-1.5';

export function Gallery({ act }: { act: EntertainerProfile }): ReactNode {
  const { t } = useTranslation('discover');
  const { data: items = [] } = usePublicGallery(act.id);
  const [index, setIndex] = useState(0);
  const [opened, setOpened] = useState<number | null>(null);
  // The viewer is a modal, which would cover a screen that a notification opens.
  const isFocused = useIsFocused();
  const firstVideo = items.findIndex(({ kind }) => kind === 'video');
  return (
    <Picture mediaKey={act.coverKey} style={FRAME}>
      {items.length > 0 && (
        <Pager
          className="flex-1"
          items={items}
          index={Math.min(index, items.length - 1)}
          onIndexChange={setIndex}
          renderItem={({ kind, key, thumbKey }, position) => (
            <Tappable
              aria-label={t(`gallery.open.${kind}`, { number: position + 1, total: items.length })}
              onPress={() => setOpened(position)}
              style={FRAME}
            >
              <Picture
                mediaKey={kind === 'photo' ? key : thumbKey}
                className="flex-1 items-center justify-center"
              >
                {kind === 'video' && (
                  <View className="rounded-full bg-scrim p-3">
                    <Icon name="play" size={40} tone="white" />
                  </View>
                )}
              </Picture>
            </Tappable>
          )}
        />
      )}
      {firstVideo >= 0 && (
        <Tappable
          onPress={() => setOpened(firstVideo)}
          className="absolute bottom-1 left-4 min-h-11 justify-center"
        >
          <View className={TAG}>
            <Icon name="play" size={16} tone="white" />
            <Text variant="label" tone="white">
              {t('gallery.watch')}
            </Text>
          </View>
        </Tappable>
      )}
      {items.length > 1 && (
        <View aria-hidden className={`absolute bottom-[11px] right-4 ${TAG}`}>
          <Text variant="label" tone="white" tabular>
            {index + 1} / {items.length}
          </Text>
        </View>
      )}
      {isFocused && opened !== null && opened < items.length && (
        <MediaViewer
          name={act.stageName}
          items={items}
          index={opened}
          onIndexChange={setOpened}
          onClose={() => setOpened(null)}
        />
      )}
    </Picture>
  );
}
