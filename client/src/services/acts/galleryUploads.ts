import type { Refusal } from '@footlight/domain';
import { randomUUID } from 'expo-crypto';
import type { ImagePickerAsset } from 'expo-image-picker';
import { create } from 'zustand';
import { useAccount } from '../../provider/account';
import { requirePort, useRuntime } from '../../provider/runtime';
import { useCall } from '../core/actions';
import { toRefusal } from '../core/refusals';
import { uploadThen } from '../media/uploadThen';
import { galleryFiles } from './galleryFiles';

export interface GalleryUpload {
  /** Also the request key, so a retry never adds the item twice. */
  id: string;
  ownerId: string;
  asset: ImagePickerAsset;
  progress: number;
  error: Refusal | null;
}

interface GalleryUploads {
  uploads: GalleryUpload[];
  add(assets: ImagePickerAsset[]): void;
  retry(upload: GalleryUpload): void;
  dismiss(upload: GalleryUpload): void;
}

// Outside any screen, so that uploads go on while the person edits something else.
const useQueue = create<{ uploads: GalleryUpload[]; turn: Promise<void> }>(() => ({
  uploads: [],
  turn: Promise.resolve(),
}));

function change(id: string, changes: Partial<GalleryUpload>): void {
  useQueue.setState(({ uploads }) => ({
    uploads: uploads.map((each) => (each.id === id ? { ...each, ...changes } : each)),
  }));
}

function dismiss({ id }: GalleryUpload): void {
  useQueue.setState(({ uploads }) => ({ uploads: uploads.filter((each) => each.id !== id) }));
}

export function useGalleryUploads(): GalleryUploads {
  const runtime = useRuntime();
  const call = useCall();
  const ownerId = useAccount().id;

  async function send({ id, asset }: GalleryUpload): Promise<void> {
    const store = requirePort(runtime, 'media');
    const { main, thumb } = await galleryFiles(runtime.platform.media, ownerId, asset);
    await uploadThen(
      store,
      thumb ? [thumb, main] : [main],
      (progress) => change(id, { progress }),
      () => call('acts', 'addMedia', { requestKey: id, key: main.key, thumbKey: thumb?.key }),
    );
  }

  // One at a time, which keeps the order they were chosen in and a phone's memory free.
  function enqueue(upload: GalleryUpload): void {
    change(upload.id, { progress: 0, error: null });
    useQueue.setState(({ turn }) => ({
      turn: turn
        .then(() => send(upload))
        .then(
          () => dismiss(upload),
          (error: unknown) => change(upload.id, { error: toRefusal(error) }),
        ),
    }));
  }

  return {
    uploads: useQueue().uploads.filter((upload) => upload.ownerId === ownerId),
    add(assets) {
      const added = assets.map((asset) => ({
        id: randomUUID(),
        ownerId,
        asset,
        progress: 0,
        error: null,
      }));
      useQueue.setState(({ uploads }) => ({ uploads: [...uploads, ...added] }));
      added.forEach(enqueue);
    },
    retry: enqueue,
    dismiss,
  };
}
