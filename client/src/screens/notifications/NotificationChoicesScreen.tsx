import { NOTICE_TOPICS, type NoticeTopic } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow, ListGroup, Notice, Screen, Text } from '../../components';
import { useAccount } from '../../provider/account';
import { useIsOnline } from '../../provider/online';
import { useSaveOwnDetails } from '../../services/account/ownDetails';
import { usePushRegistration } from '../../services/notifications/push';
import { TOPIC_ICONS } from './topicIcons';

export function NotificationChoicesScreen(): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const { mutedTopics } = useAccount();
  const isOnline = useIsOnline();
  const isRefused = usePushRegistration() === 'refused';
  const save = useSaveOwnDetails();
  const toggle = (topic: NoticeTopic): void =>
    save.mutate({
      mutedTopics: mutedTopics.includes(topic)
        ? mutedTopics.filter((muted) => muted !== topic)
        : [...mutedTopics, topic],
    });
  return (
    <Screen title={t('choices.title')} offlineText={t('common:errors.offline')}>
      <Text tone="muted">{t('choices.intro')}</Text>
      {isRefused && <Notice icon="bell-off-outline" tone="warn" title={t('choices.refused')} />}
      <ListGroup>
        {NOTICE_TOPICS.map((topic) => (
          <ChoiceRow
            key={topic}
            kind="switch"
            icon={TOPIC_ICONS[topic]}
            title={t(`topics.${topic}.title`)}
            subtitle={t(`topics.${topic}.body`)}
            isChecked={!mutedTopics.includes(topic)}
            disabled={!isOnline}
            onPress={() => toggle(topic)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
