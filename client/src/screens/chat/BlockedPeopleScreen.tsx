import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, EmptyState, ListGroup, ListRow, Loaded, Screen } from '../../components';
import { useAnswer } from '../../services/core/actions';
import { UnblockButton } from './BlockButtons';

export function BlockedPeopleScreen(): ReactNode {
  const { t } = useTranslation('chat');
  const blocked = useAnswer('chat', 'blockedPeople', {});

  return (
    <Screen title={t('blocked.title')}>
      <Loaded
        source={blocked}
        empty={
          <EmptyState
            icon="account-check-outline"
            title={t('blocked.emptyTitle')}
            body={t('blocked.emptyBody')}
          />
        }
      >
        {(people) => (
          <ListGroup>
            {people.map(({ id, name, pictureKey }) => (
              <ListRow
                key={id}
                title={name}
                leading={<Avatar name={name} mediaKey={pictureKey} />}
                trailing={<UnblockButton look="link" userId={id} />}
              />
            ))}
          </ListGroup>
        )}
      </Loaded>
    </Screen>
  );
}
