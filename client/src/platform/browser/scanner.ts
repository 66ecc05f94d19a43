import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';
import type { ScannerPlatform } from '../types/scanner';

const overrides = { locateFile: () => Asset.fromModule(decoder).uri };

export const scanner: ScannerPlatform = {
  // Left alone, expo-camera would fetch the decoder from a CDN.
  async prepareDecoder() {
    const { prepareZXingModule } = await import('barcode-detector/polyfill');
    await prepareZXingModule({ overrides, fireImmediately: true });
  },
};
