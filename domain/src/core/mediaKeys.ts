import { z } from 'zod';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_VIDEO_BYTES = 100 * 1024 * 1024;
export const MAX_VIDEO_SECONDS = 60;

/** Who may see a file: any signed-in person, reviewers, or a conversation's participants. */
export type MediaAudience = 'public' | 'identity' | 'chat';

export interface MediaKeyParts {
  audience: MediaAudience;
  ownerId: string;
  conversationId?: string;
  fileName: string;
}

const KEY =
  /^(public|identity|chat)\/([\w-]{1,128})\/(?:([\w-]{1,200})\/)?([\w-]{1,64}\.(?:jpg|png|webp|mp4|mov|webm))$/;

export const mediaKeySchema = z.string().regex(KEY);

export function mediaKey({ audience, ownerId, conversationId, fileName }: MediaKeyParts): string {
  return [audience, ownerId, conversationId, fileName].filter(Boolean).join('/');
}

export function parseMediaKey(key: string): MediaKeyParts | null {
  const [, audience, ownerId, conversationId, fileName] = KEY.exec(key) ?? [];
  if (!ownerId || !fileName) return null;
  return { audience: audience as MediaAudience, ownerId, conversationId, fileName };
}

export function isVideoKey(key: string): boolean {
  return /\.(mp4|mov|webm)$/.test(key);
}

export function maxBytesFor(key: string): number {
  return isVideoKey(key) ? MAX_VIDEO_BYTES : MAX_PHOTO_BYTES;
}
