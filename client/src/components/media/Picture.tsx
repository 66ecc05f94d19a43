import { Image } from 'expo-image';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { StageLights } from './StageLights';
import { useMediaUrl } from './useMediaUrl';

interface Props extends PropsWithChildren {
  mediaKey: string | null;
  /** Leave it out where text beside the picture says the same. */
  label?: string;
  fit?: 'cover' | 'contain';
  className?: string;
  style?: ViewStyle;
}

/** A stored picture, with stage lights in its place while there is none. Children lie over it. */
export function Picture({
  mediaKey,
  label = '',
  fit = 'cover',
  className = '',
  style,
  children,
}: Props): ReactNode {
  const uri = useMediaUrl(mediaKey);
  return (
    <View className={`overflow-hidden bg-night ${className}`} style={style}>
      {fit === 'cover' && <StageLights />}
      {uri && (
        <Image
          source={{ uri }}
          alt={label}
          accessibilityLabel={label}
          contentFit={fit}
          recyclingKey={mediaKey}
          cachePolicy={mediaKey?.startsWith('public/') ? 'disk' : 'memory'}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}
