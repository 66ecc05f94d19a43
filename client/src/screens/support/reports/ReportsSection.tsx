import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Pill, useTimeWords } from '../../../components';
import { useNow } from '../../../provider/now';
import { useOpenReports } from '../../../services/support/queues';
import type { SectionProps } from '../../admin/ConsoleSection';
import { ListAndDetail } from '../../admin/ListAndDetail';
import { ReportDetail } from './ReportDetail';

export function ReportsSection(section: SectionProps): ReactNode {
  const { t } = useTranslation('support');
  const { ago } = useTimeWords();
  const now = useNow();
  return (
    <ListAndDetail
      {...section}
      source={useOpenReports()}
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
        value: ago(report.createdAt, now),
        badge: <Pill label={t(`reports.kind.${report.targetType}`)} />,
      })}
      renderDetail={(id) => <ReportDetail id={id} />}
    />
  );
}
