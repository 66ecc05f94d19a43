import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

export interface TrackProps<Item> {
  width: number;
  items: Item[];
  index: number;
  onIndexChange(index: number): void;
  renderItem(item: Item, index: number): ReactElement;
}

export function PagerTrack<Item extends { id: string }>({
  width,
  items,
  index,
  onIndexChange,
  renderItem,
}: TrackProps<Item>): ReactNode {
  const track = useRef<FlatList<Item>>(null);
  const inView = useRef(index);
  useEffect(() => {
    if (inView.current !== index)
      track.current?.scrollToOffset({ offset: index * width, animated: false });
  }, [index, width]);
  return (
    <FlatList
      ref={track}
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      data={items}
      initialScrollIndex={index}
      initialNumToRender={2}
      windowSize={3}
      getItemLayout={(_items, position) => ({
        length: width,
        offset: width * position,
        index: position,
      })}
      renderItem={(page) => (
        <View className="grow" style={{ width }}>
          {renderItem(page.item, page.index)}
        </View>
      )}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        // A browser reports a last scroll event 100 ms late, with offset 0 if the list is gone by then.
        if (nativeEvent.layoutMeasurement.width === 0) return;
        const page = Math.max(
          0,
          Math.min(items.length - 1, Math.round(nativeEvent.contentOffset.x / width)),
        );
        if (page === inView.current) return;
        inView.current = page;
        onIndexChange(page);
      }}
    />
  );
}
