import type { ScannerPlatform } from '../types/scanner';

export const scanner: ScannerPlatform = {};
