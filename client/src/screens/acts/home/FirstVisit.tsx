import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Picture, Screen, Skeleton, Text } from '../../../components';
import { useAppNavigation } from '../../navigation';
import { Checklist } from './Checklist';
import { useChecklist } from './useChecklist';

export function FirstVisit(): ReactNode {
  const { t } = useTranslation('acts');
  const navigation = useAppNavigation();
  const tasks = useChecklist(null);
  return (
    <Screen
      title={t('home.title')}
      footer={
        <Button label={t('start.action')} onPress={() => navigation.navigate('StudioProfile')} />
      }
    >
      <Picture mediaKey={null} className="gap-1 rounded-card p-5 pt-14">
        <Text variant="title" tone="white">
          {t('start.title')}
        </Text>
        <Text tone="white">{t('start.body')}</Text>
      </Picture>
      {tasks ? <Checklist tasks={tasks} /> : <Skeleton heights={[26, 420]} />}
    </Screen>
  );
}
