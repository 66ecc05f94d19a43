import { turnoutOf, type Attendance, type LiveEvent } from '@footlight/domain';
import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Button, Card, IconButton, Notice, Screen, Skeleton } from '../../../components';
import { MeterRow } from '../../../components/chart/MeterRow';
import { useFormat } from '../../../locales/format';
import { useRuntime } from '../../../provider/runtime';
import { useDoorScans } from '../../../services/door/scans';
import { CodeEntry } from './CodeEntry';
import { NameSearchSheet } from './NameSearchSheet';
import { RecentScans } from './RecentScans';
import { playScanHaptic } from './scanLooks';
import { ScanVerdict } from './ScanVerdict';
import { useDoorCamera } from './useDoorCamera';
import { useScanText } from './useScanText';
import { Viewfinder } from './Viewfinder';

interface Props {
  event: LiveEvent;
  attendance: Attendance | null | undefined;
}

export function Door({ event, attendance }: Props): ReactNode {
  const { t } = useTranslation(['door', 'common']);
  const { number } = useFormat();
  const { openSettings } = useRuntime().platform.scanner;
  const camera = useDoorCamera();
  const { formatTitle } = useScanText(event.timeZone);
  const scans = useDoorScans(event.id, (scan) => {
    playScanHaptic(scan);
    // iOS has no live regions.
    AccessibilityInfo.announceForAccessibility(formatTitle(scan));
  });
  const [prefersTyping, setPrefersTyping] = useState(false);
  const [isSearching, setIsSearching] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const trouble = camera.state === 'denied' || camera.state === 'broken' ? camera.state : null;
  const isTyping = prefersTyping || trouble !== null;
  const { admitted, expected, share } = turnoutOf(attendance);
  const switchInput = (): void => {
    if (trouble) camera.retry();
    setPrefersTyping(!isTyping);
  };

  return (
    <Screen
      title={t('titleAt', { title: event.title })}
      offlineText={t('offline')}
      actions={
        !isTyping && (
          <IconButton
            icon="flashlight"
            look={isTorchOn ? 'main' : 'plain'}
            label={isTorchOn ? t('camera.torchOff') : t('camera.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )
      }
      footer={
        <View className="flex-row gap-3">
          <Button
            look="quiet"
            className="flex-1"
            label={isTyping ? t('camera.use') : t('entry.open')}
            onPress={switchInput}
          />
          <Button
            look="quiet"
            className="flex-1"
            label={t('search.title')}
            onPress={() => setIsSearching(true)}
          />
        </View>
      }
    >
      {isTyping ? (
        <CodeEntry check={scans.check} />
      ) : (
        <Viewfinder
          camera={camera}
          isPaused={isSearching}
          isTorchOn={isTorchOn}
          onCode={(code) => scans.check({ code })}
        />
      )}
      <ScanVerdict scan={scans.recent[0]} timeZone={event.timeZone} />
      {attendance === undefined ? (
        <Skeleton heights={[68]} />
      ) : (
        <Card>
          <MeterRow
            title={t('count.checkedIn', { admitted: number(admitted) })}
            detail={t('count.of', { expected: number(expected) })}
            share={share}
          />
        </Card>
      )}
      <RecentScans scans={scans} timeZone={event.timeZone} />
      {trouble && (
        <Notice
          icon="camera-off"
          tone="warn"
          title={t(`camera.${trouble}.title`)}
          text={t(`camera.${trouble}.body`)}
        />
      )}
      {trouble === 'denied' && openSettings && (
        <Button look="link" label={t('common:openSettings')} onPress={openSettings} />
      )}
      {isSearching && (
        <NameSearchSheet event={event} scans={scans} onClose={() => setIsSearching(false)} />
      )}
    </Screen>
  );
}
