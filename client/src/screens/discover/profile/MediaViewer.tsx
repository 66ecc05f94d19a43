import type { Media } from '@footlight/domain';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  IconButton,
  PageMarks,
  Pager,
  Picture,
  Text,
  THEMES,
  ThemeContext,
} from '../../../components';
import { PlayingVideo } from './PlayingVideo';

interface Props {
  name: string;
  items: Media[];
  index: number;
  onIndexChange(index: number): void;
  onClose(): void;
}

/** Full screen, and dark in either theme. Only the video in view is loaded. */
export function MediaViewer({ name, onClose, ...pages }: Props): ReactNode {
  const { t } = useTranslation(['discover', 'common']);
  const { top, bottom } = useSafeAreaInsets();
  // In a browser, a page doesn't stretch to its track's height.
  const [height, setHeight] = useState(0);
  const { items, index, onIndexChange } = pages;
  const placeOf = (position: number): string =>
    t('gallery.place', { number: position + 1, total: items.length });
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={name} onRequestClose={onClose}>
      <StatusBar style="light" />
      <ThemeContext value={THEMES.dark}>
        <View className="flex-1 bg-night" style={THEMES.dark.variables}>
          <View
            className="flex-row items-center gap-3 pb-2 pl-4 pr-2"
            style={{ paddingTop: top + 8 }}
          >
            <Text variant="card" numberOfLines={1} className="flex-1">
              {name}
            </Text>
            <Text variant="caption" aria-live="polite">
              {placeOf(index)}
            </Text>
            <IconButton icon="close" label={t('common:close')} onPress={onClose} />
          </View>
          <View
            className="flex-1"
            onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          >
            <Pager
              {...pages}
              className="flex-1"
              renderItem={({ kind, key, thumbKey }, position) => (
                <View style={{ height }}>
                  {kind === 'video' && position === index ? (
                    <PlayingVideo mediaKey={key} />
                  ) : (
                    <Picture
                      fit="contain"
                      mediaKey={kind === 'photo' ? key : thumbKey}
                      label={`${name}, ${placeOf(position)}`}
                      className="flex-1"
                    />
                  )}
                </View>
              )}
            />
          </View>
          <View
            className="flex-row items-center gap-3 px-2 pt-2"
            style={{ paddingBottom: bottom + 12 }}
          >
            <IconButton
              icon="chevron-left"
              label={t('gallery.previous')}
              disabled={index === 0}
              onPress={() => onIndexChange(index - 1)}
            />
            <View className="flex-1">
              <PageMarks count={items.length} index={index} />
            </View>
            <IconButton
              icon="chevron-right"
              label={t('gallery.next')}
              disabled={index === items.length - 1}
              onPress={() => onIndexChange(index + 1)}
            />
          </View>
        </View>
      </ThemeContext>
    </Modal>
  );
}
