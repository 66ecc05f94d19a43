import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useAccount } from '../../provider/account';
import { accountStorageKey } from './accountCache';

/**
 * Stores a form's edited fields on the device, and restores them after a reload or an app restart.
 * Unmounting, which follows a save or a discard, deletes the draft. Values must be JSON.
 */
export function useFormDraft<Values extends FieldValues>(
  formId: string,
  { subscribe, setValue }: Pick<UseFormReturn<Values>, 'subscribe' | 'setValue'>,
): void {
  const storageKey = accountStorageKey(useAccount().id, `formDraft.${formId}`);
  useEffect(() => {
    const draft: FieldValues = {};
    void AsyncStorage.getItem(storageKey).then((json) => {
      for (const [name, value] of Object.entries(JSON.parse(json ?? '{}') as FieldValues))
        setValue(name as Path<Values>, value, { shouldDirty: true });
    });
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ name, values }) {
        if (!name) return;
        draft[name] = values[name];
        void AsyncStorage.setItem(storageKey, JSON.stringify(draft));
      },
    });
    return () => {
      unsubscribe();
      void AsyncStorage.removeItem(storageKey);
    };
  }, [storageKey, subscribe, setValue]);
}
