import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PagerTrack, type TrackProps } from './PagerTrack';

/** Pages as wide as itself, to swipe between. */
export function Pager<Item extends { id: string }>({
  className,
  ...props
}: Omit<TrackProps<Item>, 'width'> & { className?: string }): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View className={className} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && <PagerTrack key={width} width={width} {...props} />}
    </View>
  );
}
