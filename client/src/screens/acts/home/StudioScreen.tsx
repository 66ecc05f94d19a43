import type { EntertainerProfile } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  askToConfirm,
  Button,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  toast,
} from '../../../components';
import { useAction } from '../../../services/core/actions';
import { useAppNavigation } from '../../navigation';
import { useShare } from '../../useShare';
import { WithOptionalAct } from '../WithOptionalAct';
import { Checklist } from './Checklist';
import { FirstVisit } from './FirstVisit';
import { ListingCard } from './ListingCard';
import { NewRequests } from './NewRequests';
import { NextGig } from './NextGig';
import { useChecklist } from './useChecklist';

const EDITORS = [
  { screen: 'StudioProfile', icon: 'account-edit-outline', title: 'profile.title' },
  { screen: 'StudioMedia', icon: 'image-multiple', title: 'media.title' },
  { screen: 'StudioServices', icon: 'tag', title: 'services.title' },
  { screen: 'StudioAvailability', icon: 'clock-outline', title: 'hours.title' },
] as const;

function Home({ act }: { act: EntertainerProfile }): ReactNode {
  const { t } = useTranslation('acts');
  const navigation = useAppNavigation();
  const share = useShare();
  const tasks = useChecklist(act);
  const publish = useAction('acts', 'publish');
  const pause = useAction('acts', 'pause');
  const openTasks = tasks?.filter(({ state }) => state === 'open').map(({ name }) => name) ?? [];
  const lacksService = openTasks.includes('service');
  const askToPause = async (): Promise<void> => {
    if (
      await askToConfirm({
        title: t('pause.title'),
        body: t('pause.body'),
        confirmLabel: t('pause.confirm'),
      })
    )
      pause.mutate({}, { onSuccess: () => toast.done(t('pause.done')) });
  };
  return (
    <Screen
      title={t('home.title')}
      actions={
        act.listed && (
          <IconButton
            icon="export-variant"
            label={t('home.share')}
            onPress={() => share(act.stageName, `/acts/${act.id}`)}
          />
        )
      }
      footer={
        !act.published && (
          <Button
            needsNetwork
            label={t('home.publish')}
            disabled={lacksService && t('errors.needsService')}
            isBusy={publish.isPending}
            onPress={() => publish.mutate({})}
          />
        )
      }
    >
      <ListingCard act={act} isBookable={!lacksService && !openTasks.includes('hours')} />
      <NewRequests isListed={act.listed} />
      <NextGig />
      {tasks && <Checklist tasks={tasks} hidesDoneTasks={act.published} />}
      <ListGroup title={t('home.yourAct')}>
        {EDITORS.map(({ screen, icon, title }) => (
          <ListRow
            key={screen}
            icon={icon}
            title={t(title)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </ListGroup>
      <ListGroup title={t('home.yourWork')}>
        <ListRow
          icon="inbox"
          title={t('home.bookings')}
          onPress={() => navigation.navigate('Bookings', { side: 'entertainer' })}
        />
        <ListRow
          icon="playlist-star"
          title={t('home.invitations')}
          onPress={() => navigation.navigate('LineupInvitations')}
        />
        <ListRow
          icon="cash-multiple"
          title={t('home.earnings')}
          onPress={() => navigation.navigate('Earnings')}
        />
      </ListGroup>
      {act.published && (
        <Button
          needsNetwork
          look="danger"
          icon="pause"
          label={t('pause.action')}
          isBusy={pause.isPending}
          onPress={askToPause}
        />
      )}
    </Screen>
  );
}

export function StudioScreen(): ReactNode {
  const { t } = useTranslation('acts');
  return (
    <WithOptionalAct title={t('home.title')}>
      {(act) => (act ? <Home act={act} /> : <FirstVisit />)}
    </WithOptionalAct>
  );
}
