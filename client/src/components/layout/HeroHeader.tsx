import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../text/Text';
import { BackButton } from './BackButton';

interface Props {
  title?: string;
  actions?: ReactNode;
  /** Shows a background and the title, once the hero has scrolled away. */
  isSolid: boolean;
  onBack?(): void;
}

// react-native-web supports box-none only in a StyleSheet.
const styles = StyleSheet.create({ overlay: { pointerEvents: 'box-none' } });

export function HeroHeader({ title, actions, isSolid, onBack }: Props): ReactNode {
  return (
    <View
      className="absolute inset-x-0 top-0 flex-row items-center justify-between gap-3 px-4 py-3"
      style={styles.overlay}
    >
      {isSolid && <View className="absolute inset-0 border-b border-tint bg-canvas" />}
      <BackButton look="overPicture" onPress={onBack} />
      {isSolid && (
        <Text
          aria-hidden
          variant="card"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          className="flex-1"
        >
          {title}
        </Text>
      )}
      <View className="flex-row gap-2">{actions}</View>
    </View>
  );
}
