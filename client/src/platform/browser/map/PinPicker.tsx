import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/text/Icon';
import type { PinPickerProps } from '../../types/map';
import { DrawnMap } from './DrawnMap';
import { useViewport } from './useViewport';

const PIN = 44;

export function PinPicker({
  firstFocus,
  value,
  onChange,
  radiusKm,
  ...area
}: PinPickerProps): ReactNode {
  const { t } = useTranslation('events');
  const viewport = useViewport(firstFocus, radiusKm);
  const [x, y] = viewport.pixelOf(value);
  return (
    <DrawnMap {...area} isInPage viewport={viewport} onTap={onChange}>
      <View
        className="pointer-events-none absolute"
        style={{ left: x - PIN / 2, top: y - PIN + 4 }}
      >
        <Icon name="map-marker" size={PIN} tone="accent" label={t('map.venuePin')} />
      </View>
    </DrawnMap>
  );
}
