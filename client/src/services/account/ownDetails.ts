import type { User } from '@footlight/domain';
import { doc, updateDoc } from 'firebase/firestore';
import { useAccount } from '../../provider/account';
import { useWrite, type Write, type WriteOptions } from '../core/actions';
import { useCollections } from '../core/collections';

type OwnDetails = Partial<Pick<User, 'displayName' | 'phone' | 'language' | 'mutedTopics'>>;

export function useSaveOwnDetails(options?: WriteOptions): Write<OwnDetails> {
  const ref = doc(useCollections()('users'), useAccount().id);
  return useWrite((details: OwnDetails) => updateDoc(ref, details), options);
}
