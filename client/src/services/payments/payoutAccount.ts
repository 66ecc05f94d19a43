import type { PayeeStanding, PayoutAccount } from '@footlight/domain';
import { createURL } from 'expo-linking';
import { doc } from 'firebase/firestore';
import { useAccount } from '../../provider/account';
import { useRuntime } from '../../provider/runtime';
import { useCall, useWrite, type Write } from '../core/actions';
import { useCollections } from '../core/collections';
import { useLiveDoc, type Live } from '../core/live';

export function usePayoutAccount(): Live<PayoutAccount | null> & { standing: PayeeStanding } {
  const { id, verification } = useAccount();
  const account = useLiveDoc(doc(useCollections()('payoutAccounts'), id));
  // While it loads, nobody is told that they have no account.
  const standing = { hasAccount: account.data !== null, isVerified: verification === 'verified' };
  return { ...account, standing };
}

export function useLinkPayoutAccount(): Write {
  const call = useCall();
  const { checkout } = useRuntime().platform;
  return useWrite(async () => {
    const returnUrl = createURL('earnings', { queryParams: { returned: 'yes' } });
    const { url } = await call('payments', 'startPayoutLink', { returnUrl });
    await checkout.visitProvider(url, returnUrl);
    await call('payments', 'confirmPayoutLink', {});
  });
}
