import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, ListGroup, ListRow, Meter, Text } from '../../../components';
import { useAppNavigation } from '../../navigation';
import type { Task } from './useChecklist';

const MARKS = {
  open: { name: 'circle-outline', tone: 'muted' },
  waiting: { name: 'clock-outline', tone: 'warn' },
  done: { name: 'check-circle', tone: 'good' },
} as const;

export function Checklist({ tasks }: { tasks: Task[] }): ReactNode {
  const { t } = useTranslation('acts');
  const navigation = useAppNavigation();
  const done = tasks.filter(({ state }) => state === 'done').length;
  if (done === tasks.length) return null;
  const progress = t('checklist.progress', { done, total: tasks.length });
  return (
    <ListGroup title={t('checklist.title')}>
      <View className="gap-2 py-3">
        <Text variant="label" tone="muted">
          {progress}
        </Text>
        <Meter label={progress} share={done / tasks.length} tone="good" />
      </View>
      {tasks.map(({ name, screen, state }) => (
        <ListRow
          key={name}
          leading={<Icon {...MARKS[state]} size={24} label={t(`checklist.${state}`)} />}
          title={t(`tasks.${name}.title`)}
          subtitle={
            { open: t(`tasks.${name}.why`), waiting: t('checklist.inReview'), done: undefined }[
              state
            ]
          }
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </ListGroup>
  );
}
