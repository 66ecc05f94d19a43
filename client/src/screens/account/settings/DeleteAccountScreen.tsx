import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  askToConfirm,
  Button,
  ListGroup,
  ListRow,
  Loaded,
  Notice,
  Screen,
  Skeleton,
  toast,
} from '../../../components';
import { useSignOut } from '../../../services/account/session';
import { useAnswer, useCall, useWrite } from '../../../services/core/actions';
import { UNSAVED } from '../../../services/core/live';
import { ObligationList } from './ObligationList';

const EFFECTS = [
  { name: 'removed', icon: 'delete-outline' },
  { name: 'reviews', icon: 'star-outline' },
  { name: 'money', icon: 'receipt-text-outline' },
] as const;

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation('account');
  const call = useCall();
  const signOut = useSignOut();
  // Asked again on each return, since the person leaves to settle what is listed.
  const obligations = useAnswer(
    'account',
    'obligations',
    {},
    { enabled: useIsFocused(), meta: UNSAVED },
  );
  const deletion = useWrite(async () => {
    await call('account', 'delete', {});
    toast.done(t('deletion.done'));
    await signOut();
  });
  const confirm = async (): Promise<void> => {
    const question = {
      title: t('deletion.confirmTitle'),
      body: t('deletion.confirmBody'),
      confirmLabel: t('deletion.confirm'),
      cancelLabel: t('deletion.keep'),
    };
    if (await askToConfirm(question))
      deletion.mutate(undefined, { onError: () => obligations.refetch() });
  };
  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <Button
          label={t('deletion.action')}
          needsNetwork
          disabled={!obligations.data || (obligations.data.length > 0 && t('deletion.blocked'))}
          isBusy={deletion.isPending}
          onPress={confirm}
        />
      }
    >
      <Loaded
        source={obligations}
        skeleton={<Skeleton heights={[64]} />}
        empty={
          <Notice
            icon="check-circle"
            tone="good"
            title={t('deletion.clear')}
            text={t('deletion.clearBody')}
          />
        }
      >
        {(open) => <ObligationList obligations={open} />}
      </Loaded>
      <ListGroup title={t('deletion.effects')}>
        {EFFECTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`deletion.${name}.title`)}
            subtitle={t(`deletion.${name}.body`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
