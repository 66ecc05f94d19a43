import { DOOR_LIMITS } from '@footlight/domain';
import { useIsFocused } from '@react-navigation/native';
import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../../components';
import { createFreshCodeFilter } from './freshCodes';
import type { DoorCamera } from './useDoorCamera';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

interface Props {
  camera: DoorCamera;
  isPaused: boolean;
  isTorchOn: boolean;
  onCode(code: string): void;
}

export function Viewfinder({ camera, isPaused, isTorchOn, onCode }: Props): ReactNode {
  const { t } = useTranslation('door');
  const isFocused = useIsFocused();
  const [isFresh] = useState(createFreshCodeFilter);
  // The result and the count stay in view on a short phone.
  const height = Math.min(370, Math.max(170, useWindowDimensions().height - 506));
  const read = ({ data }: { data: string }): void => {
    if (isFresh(data, Date.now())) onCode(data.slice(0, DOOR_LIMITS.codeLength));
  };
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-card bg-night"
      style={{ height }}
    >
      {camera.state === 'ready' && isFocused && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={isPaused ? undefined : read}
          onMountError={camera.reportBroken}
        />
      )}
      <View
        accessible
        role="img"
        aria-label={t('camera.aim')}
        className="items-center justify-center rounded-3xl border-[3px] border-white"
        style={{ width: height * 0.62, height: height * 0.62 }}
      >
        {camera.state === 'starting' && (
          <Text variant="label" tone="white" className="px-2 text-center">
            {t('camera.starting')}
          </Text>
        )}
      </View>
    </View>
  );
}
