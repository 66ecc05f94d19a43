import { discoverRefusal, MAX_SAVED_ACTS } from '@footlight/domain';
import { arrayRemove, arrayUnion, doc, updateDoc } from 'firebase/firestore';
import { useAccount } from '../../provider/account';
import { useWrite, type Write } from '../core/actions';
import { useCollections } from '../core/collections';

export function useSetSaved(): Write<{ actIds: string[]; isSaved: boolean }> {
  const { id, savedActIds } = useAccount();
  const collection = useCollections();
  return useWrite(async ({ actIds, isSaved }) => {
    if (isSaved && savedActIds.length + actIds.length > MAX_SAVED_ACTS)
      throw discoverRefusal('tooManySaved', { limit: MAX_SAVED_ACTS });
    await updateDoc(doc(collection('users'), id), {
      savedActIds: (isSaved ? arrayUnion : arrayRemove)(...actIds),
    });
  });
}
