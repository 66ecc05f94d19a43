import type { ImageManipulator } from 'expo-image-manipulator';

export type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];

export interface MediaPlatform {
  /** The picker gives a video's length in milliseconds on a phone and in seconds in a browser. */
  toSeconds(pickedDuration: number): number;
  /** The address of the same video without the place where it was filmed. */
  videoWithoutLocation(uri: string): Promise<string>;
  videoFrame(uri: string, atSeconds: number): Promise<ImageSource>;
}
