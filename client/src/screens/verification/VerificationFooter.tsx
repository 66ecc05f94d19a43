import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { askToConfirm, Button } from '../../components';
import { useAccount } from '../../provider/account';
import { useAction } from '../../services/core/actions';
import { useAppNavigation } from '../navigation';

/** Returns to the task that asked for verification. After sign-up there is none, so it starts one. */
function ContinueButton(): ReactNode {
  const { t } = useTranslation(['verification', 'common']);
  const navigation = useAppNavigation();
  const { roles } = useAccount();
  const { key } = useRoute();
  const isOverTabs = useNavigationState(({ routes }) => routes[1]?.key === key);
  if (isOverTabs && roles.includes('entertainer'))
    return <Button label={t('openStudio')} onPress={() => navigation.replace('Studio')} />;
  if (isOverTabs && roles.includes('promoter'))
    return (
      <Button label={t('openDashboard')} onPress={() => navigation.replace('PromoterDashboard')} />
    );
  return <Button label={t('common:done')} onPress={navigation.goBack} />;
}

function WithdrawButton(): ReactNode {
  const { t } = useTranslation('verification', { keyPrefix: 'withdraw' });
  const withdraw = useAction('verification', 'withdraw');
  const confirmWithdrawal = async (): Promise<void> => {
    const question = { title: t('title'), body: t('body'), confirmLabel: t('confirm') };
    if (await askToConfirm(question)) withdraw.mutate({});
  };
  return (
    <Button
      needsNetwork
      look="link"
      label={t('action')}
      isBusy={withdraw.isPending}
      onPress={confirmWithdrawal}
    />
  );
}

export function VerificationFooter(): ReactNode {
  const { t } = useTranslation('verification');
  const navigation = useAppNavigation();
  const { verification } = useAccount();
  if (verification === 'none' || verification === 'rejected')
    return (
      <Button
        needsNetwork
        label={t(verification === 'none' ? 'start' : 'tryAgain')}
        onPress={() => navigation.navigate('IdentityForm')}
      />
    );
  return (
    <>
      <ContinueButton />
      {verification === 'pending' && <WithdrawButton />}
    </>
  );
}
