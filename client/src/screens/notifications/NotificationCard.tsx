import { wordNotification, type AppNotification } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Tappable, Text, useTimeWords } from '../../components';
import { IconBadge } from '../../components/text/IconBadge';
import { useFormat } from '../../locales/format';
import { useLanguage } from '../../services/account/language';
import { TOPIC_ICONS } from './topicIcons';

interface Props {
  notification: AppNotification;
  now: Date;
  onPress(): void;
}

export function NotificationCard({ notification, now, onPress }: Props): ReactNode {
  const { t } = useTranslation('notifications');
  const { ago } = useTimeWords();
  const words = wordNotification(notification, useLanguage(), useFormat());
  if (!words) return null;
  const isNew = notification.readAt === null;
  return (
    <Tappable onPress={onPress}>
      <Card className="flex-row">
        <IconBadge name={TOPIC_ICONS[words.topic]} tone={isNew ? 'accent-ink' : 'muted'} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{words.title}</Text>
          <Text tone={isNew ? 'ink' : 'muted'}>{words.body}</Text>
          <Text variant="caption">{ago(notification.createdAt, now)}</Text>
        </View>
        {isNew && <Icon name="circle" size={12} tone="accent-ink" label={t('new')} />}
      </Card>
    </Tappable>
  );
}
