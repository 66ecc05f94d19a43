import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';
import type { ScannerPlatform } from '../types/scanner';

const overrides = { locateFile: () => Asset.fromModule(decoder).uri };

export const scanner: ScannerPlatform = {
  // Left alone, expo-camera would fetch the decoder from a CDN.
  async prepareDecoder() {
    const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
    await prepareZXingModule({ overrides, fireImmediately: true }).catch((error: unknown) => {
      // A failed download would otherwise be remembered, and no retry could work.
      purgeZXingModule();
      throw error;
    });
  },
};
