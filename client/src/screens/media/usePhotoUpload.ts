import { commonRefusal, mediaKey, type MediaKeyParts, type Refusal } from '@footlight/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { requirePort, useRuntime } from '../../provider/runtime';
import { useWrite } from '../../services/core/actions';
import { PHOTO_PIXELS, shrinkPhoto } from '../../services/media/photos';
import { pickMedia, type MediaSource } from './pickMedia';

export interface PhotoUpload {
  /** The stored photo's key. Null when nothing was chosen, or when `error` says what went wrong. */
  pick(source?: MediaSource): Promise<string | null>;
  /** From 0 to 1 while a photo is on its way. */
  progress: number | null;
  error: Refusal | null;
}

export function usePhotoUpload(
  scope: Pick<MediaKeyParts, 'audience' | 'conversationId'>,
): PhotoUpload {
  const runtime = useRuntime();
  const [progress, setProgress] = useState<number | null>(null);
  const { mutateAsync, error } = useWrite(
    async (source: MediaSource) => {
      const store = requirePort(runtime, 'media');
      await runtime.firebase.auth.authStateReady();
      const ownerId = runtime.firebase.auth.currentUser?.uid;
      if (!ownerId) throw commonRefusal('signedOut');
      const [photo] = await pickMedia(source, { mediaTypes: ['images'] });
      if (!photo) return null;
      setProgress(0);
      const key = mediaKey({ ...scope, ownerId, fileName: `${randomUUID()}.jpg` });
      await store.upload(await shrinkPhoto(photo.uri, PHOTO_PIXELS), key, setProgress);
      return key;
    },
    { showsOwnError: true },
  );
  return {
    progress,
    error,
    pick: (source = 'library') =>
      mutateAsync(source)
        .catch(() => null)
        .finally(() => setProgress(null)),
  };
}
