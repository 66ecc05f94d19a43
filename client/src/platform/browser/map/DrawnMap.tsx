import type { Point } from '@footlight/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/button/IconButton';
import type { MapArea } from '../../types/map';
import { MapGround } from './MapGround';
import { useMapGestures } from './useMapGestures';
import type { Viewport } from './useViewport';

interface Props extends PropsWithChildren, Pick<MapArea, 'centre' | 'towns'> {
  viewport: Viewport;
  /** Set inside a page that scrolls, which then keeps the wheel. */
  isInPage?: boolean;
  onTap(point: Point): void;
}

export function DrawnMap({ viewport, isInPage, onTap, children, ...area }: Props): ReactNode {
  const { t } = useTranslation('events');
  const { onWheel, ...gestures } = useMapGestures(viewport, (at) => onTap(viewport.pointAt(at)));
  const [x, y] = [viewport.size[0] / 2, viewport.size[1] / 2];
  const zoomBy = (levels: number): void => viewport.move([x, y], [x, y], levels);
  return (
    <View
      className="flex-1 overflow-hidden bg-tint"
      // A screen lower in the stack is laid out at no size.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && viewport.resize([layout.width, layout.height])
      }
    >
      <div
        role="application"
        aria-label={t('map.label')}
        tabIndex={0}
        className="absolute inset-0 cursor-grab touch-none select-none active:cursor-grabbing"
        onWheel={isInPage ? undefined : onWheel}
        {...gestures}
      >
        <MapGround viewport={viewport} {...area} />
      </div>
      {children}
      <View className="absolute right-3 top-3 rounded-full border border-tint bg-surface">
        <IconButton icon="plus" label={t('map.zoomIn')} onPress={() => zoomBy(1)} />
        <IconButton icon="minus" label={t('map.zoomOut')} onPress={() => zoomBy(-1)} />
        <IconButton
          icon="crosshairs-gps"
          label={t('map.recentre')}
          onPress={() => viewport.jumpTo(null)}
        />
      </View>
    </View>
  );
}
