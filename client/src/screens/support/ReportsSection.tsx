import type { Report } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  askToConfirm,
  Button,
  Card,
  EmptyState,
  Loaded,
  Notice,
  Picture,
  Pill,
  Text,
  useTimeWords,
} from '../../components';
import { useNow } from '../../provider/now';
import { useAction } from '../../services/core/actions';
import { useOpenReports, useReport } from '../../services/support/queues';
import type { SectionProps } from '../admin/ConsoleSection';
import { ListAndDetail } from '../admin/ListAndDetail';
import { useAppNavigation } from '../navigation';
import { ChatEvidence } from './ChatEvidence';

function ReportCase({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation('support');
  const navigation = useAppNavigation();
  const decide = useAction('support', 'decideReport');
  const { id: reportId, targetType, targetId, outcome } = report;
  const removeLabel = t(`reports.remove.${targetType}`);
  const remove = async (): Promise<void> => {
    if (
      await askToConfirm({
        title: `${removeLabel}?`,
        body: t(`reports.effect.${targetType}`),
        confirmLabel: removeLabel,
      })
    ) {
      decide.mutate({ reportId, outcome: 'removed' });
    }
  };
  return (
    <>
      <Card>
        <Pill label={t(`reports.kind.${targetType}`)} />
        <Text variant="section">{t(`reasons.${report.reason}`)}</Text>
        {report.note ? (
          <Notice icon="flag-outline" tone="warn" title={t('reports.note')} text={report.note} />
        ) : null}
        {report.pictureKey && (
          <Picture mediaKey={report.pictureKey} fit="contain" className="h-64 rounded-control" />
        )}
        <View className="border-l-4 border-slate pl-3">
          <Text selectable>{report.excerpt}</Text>
        </View>
        <View className="flex-row flex-wrap gap-2">
          {targetType === 'profile' && (
            <Button
              look="quiet"
              label={t('reports.viewProfile')}
              onPress={() => navigation.navigate('ActProfile', { actId: targetId })}
            />
          )}
          {targetType === 'event' && (
            <Button
              look="quiet"
              label={t('reports.viewEvent')}
              onPress={() => navigation.navigate('EventDetail', { eventId: targetId })}
            />
          )}
          <Button
            look="quiet"
            label={t('reports.author')}
            onPress={() => navigation.push('Admin', { section: 'lookUp', id: report.subjectId })}
          />
        </View>
      </Card>
      {outcome ? (
        <Notice icon="check-circle" tone="good" title={t(`reports.outcome.${outcome}`)} />
      ) : (
        <>
          {report.conversationId && <ChatEvidence reportId={reportId} />}
          <View className="flex-row flex-wrap justify-end gap-2">
            <Button
              look="quiet"
              label={t('reports.keep')}
              disabled={decide.isPending}
              onPress={() => decide.mutate({ reportId, outcome: 'kept' })}
            />
            <Button label={removeLabel} disabled={decide.isPending} onPress={remove} />
          </View>
        </>
      )}
    </>
  );
}

function OpenReport({ id }: { id: string }): ReactNode {
  return <Loaded source={useReport(id)}>{(report) => <ReportCase report={report} />}</Loaded>;
}

export function ReportsSection(section: SectionProps): ReactNode {
  const { t } = useTranslation('support');
  const reports = useOpenReports();
  const words = useTimeWords();
  const now = useNow();
  return (
    <ListAndDetail
      {...section}
      source={reports}
      empty={
        <EmptyState
          icon="check-all"
          tone="good"
          title={t('reports.emptyTitle')}
          body={t('reports.emptyBody')}
        />
      }
      rowOf={(report) => ({
        title: t(`reasons.${report.reason}`),
        subtitle: report.excerpt,
        value: words.ago(report.createdAt, now),
        badge: <Pill label={t(`reports.kind.${report.targetType}`)} />,
      })}
      renderDetail={(id) => <OpenReport id={id} />}
    />
  );
}
