import { openSettings } from 'expo-linking';
import type { ScannerPlatform } from '../types/scanner';

// The system's own decoder needs no preparing.
export const scanner: ScannerPlatform = { prepareDecoder: () => Promise.resolve(), openSettings };
