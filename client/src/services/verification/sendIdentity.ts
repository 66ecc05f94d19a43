import { mediaKey, type Day } from '@footlight/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { LocalFile } from '../../ports';
import { useAccount } from '../../provider/account';
import { requirePort, useRuntime } from '../../provider/runtime';
import { useCall, useWrite, type Write } from '../core/actions';
import { uploadThen, type Upload } from '../media/uploadThen';

export interface Identity {
  legalName: string;
  dob: Day;
  idImage: LocalFile;
  selfie: LocalFile;
}

/** The photos leave the device only now, so a form that is abandoned leaves nothing behind. */
export function useSendIdentity(): Write<Identity> & { progress: number } {
  const runtime = useRuntime();
  const call = useCall();
  const ownerId = useAccount().id;
  const [requestKey] = useState(randomUUID);
  const [progress, setProgress] = useState(0);
  const uploadOf = (file: LocalFile): Upload => ({
    file,
    weight: 0.5,
    key: mediaKey({ audience: 'identity', ownerId, fileName: `${randomUUID()}.jpg` }),
  });
  const send = useWrite(
    async ({ idImage, selfie, ...details }: Identity) => {
      const [id, face] = [uploadOf(idImage), uploadOf(selfie)];
      await uploadThen(requirePort(runtime, 'media'), [id, face], setProgress, () =>
        call('verification', 'submit', {
          ...details,
          requestKey,
          idImageKey: id.key,
          selfieKey: face.key,
        }),
      );
    },
    { showsOwnError: true },
  );
  return { ...send, progress };
}
