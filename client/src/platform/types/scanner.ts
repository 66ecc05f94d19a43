export interface ScannerPlatform {
  /** Resolves once the camera can read QR codes. */
  prepareDecoder(): Promise<void>;
  /** Missing in a browser, where a page can't open its own permissions. */
  openSettings?(): Promise<void>;
}
