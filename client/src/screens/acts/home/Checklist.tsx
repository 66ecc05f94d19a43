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

interface Props {
  tasks: Task[];
  hidesDoneTasks?: boolean;
}

export function Checklist({ tasks, hidesDoneTasks }: Props): ReactNode {
  const { t } = useTranslation('acts');
  const navigation = useAppNavigation();
  const remainingTasks = tasks.filter(({ state }) => state !== 'done');
  if (remainingTasks.length === 0) return null;

  const doneCount = tasks.length - remainingTasks.length;
  const progress = t('checklist.progress', { done: doneCount, total: tasks.length });
  return (
    <ListGroup title={t('checklist.title')}>
      <View className="gap-2 py-3">
        <Text variant="label" tone="muted">
          {progress}
        </Text>
        <Meter label={progress} share={doneCount / tasks.length} tone="good" />
      </View>
      {(hidesDoneTasks ? remainingTasks : tasks).map(({ name, screen, state }) => (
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
