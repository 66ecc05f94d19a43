import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, EmptyState, ListGroup, ListRow, Loaded, Screen } from '../../components';
import { useAction, useAnswer } from '../../services/core/actions';

export function BlockedPeopleScreen(): ReactNode {
  const { t } = useTranslation('chat');
  const blocked = useAnswer('chat', 'blockedPeople', {});
  const blocking = useAction('chat', 'setBlocked');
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
                title={name ?? t('formerUser')}
                leading={<Avatar name={name ?? ''} mediaKey={pictureKey} />}
                trailing={
                  <Button
                    look="link"
                    label={t('block.undo')}
                    isBusy={blocking.isPending && blocking.variables.userId === id}
                    onPress={() => blocking.mutate({ userId: id, isBlocked: false })}
                  />
                }
              />
            ))}
          </ListGroup>
        )}
      </Loaded>
    </Screen>
  );
}
