import { useTranslation } from 'react-i18next';
import { askToConfirm } from '../../../components';
import { useAccount } from '../../../provider/account';
import { useAppNavigation } from '../../navigation';

/** Runs `work` for a verified promoter, and leads any other to verification. */
export function useVerificationGate(): (work: () => void) => void {
  const { t } = useTranslation('events');
  const { verification } = useAccount();
  const navigation = useAppNavigation();
  const words = verification === 'pending' ? 'verifyPending' : 'verify';
  return (work) => {
    if (verification === 'verified') return work();
    const question = {
      title: t(`${words}.title`),
      body: t(`${words}.body`),
      confirmLabel: t(`${words}.confirm`),
    };
    void askToConfirm(question).then((agrees) => agrees && navigation.navigate('Verification'));
  };
}
