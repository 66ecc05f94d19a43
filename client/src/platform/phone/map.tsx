import type { Point } from '@footlight/domain';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import MapView, { Marker, type LatLng, type Region } from 'react-native-maps';
import { PinBubble } from '../../components/map/PinBubble';
import { usePinClusters, WORLD_PIXELS, type PinCluster } from '../../components/map/usePinClusters';
import { zoomToFit } from '../../components/map/zoomToFit';
import { useTheme } from '../../components/theme/theme';
import type { MapPlatform, PinMapProps, PinPickerProps } from '../types/map';

function toLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

function regionAt(centre: Point, zoom: number, width: number): Region {
  const longitudeDelta = (360 * width) / (WORLD_PIXELS * 2 ** zoom);
  // The map grows the other side to fit, so the width alone decides the zoom.
  return { ...toLatLng(centre), longitudeDelta, latitudeDelta: longitudeDelta / 10 };
}

function PinMap({ centre, radiusKm, pins, selectedIds, onSelect }: PinMapProps): ReactNode {
  const { scheme } = useTheme();
  const { width } = useWindowDimensions();
  const view = useRef<MapView>(null);
  const [zoom, setZoom] = useState(zoomToFit(centre, radiusKm, width));
  const clusters = usePinClusters(pins, zoom);
  const open = ({ splitsAt, ids, ...point }: PinCluster): void =>
    splitsAt === null
      ? onSelect(ids)
      : view.current?.animateToRegion(regionAt(point, splitsAt, width));
  return (
    <MapView
      // Android reads the style, and both platforms the initial region, only when the map mounts.
      key={`${scheme} ${centre.lat} ${centre.lng}`}
      ref={view}
      style={{ flex: 1 }}
      userInterfaceStyle={scheme}
      initialRegion={regionAt(centre, zoomToFit(centre, radiusKm, width), width)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={({ longitudeDelta }) =>
        setZoom(Math.log2((360 * width) / (WORLD_PIXELS * Math.abs(longitudeDelta))))
      }
    >
      {clusters.map((cluster) => (
        <Marker
          key={cluster.ids.join()}
          coordinate={toLatLng(cluster)}
          anchor={{ x: 0.5, y: 0.5 }}
          accessibilityLabel={cluster.label}
          onPress={() => open(cluster)}
        >
          <PinBubble cluster={cluster} selectedIds={selectedIds} />
        </Marker>
      ))}
    </MapView>
  );
}

function PinPicker({ firstFocus, radiusKm, value, onChange }: PinPickerProps): ReactNode {
  const { t } = useTranslation('events');
  const { scheme, colors } = useTheme();
  const { width } = useWindowDimensions();
  const move = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void =>
    onChange({ lat: coordinate.latitude, lng: coordinate.longitude });
  return (
    <MapView
      style={{ flex: 1 }}
      userInterfaceStyle={scheme}
      initialRegion={regionAt(firstFocus, zoomToFit(firstFocus, radiusKm, width), width)}
      toolbarEnabled={false}
      onPress={move}
      onPoiClick={move}
    >
      <Marker
        draggable
        coordinate={toLatLng(value)}
        pinColor={colors.accent}
        accessibilityLabel={t('map.venuePin')}
        onDragEnd={move}
      />
    </MapView>
  );
}

export const map: MapPlatform = { needsTowns: false, PinMap, PinPicker };
