import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, EmptyState, Pill, Segments, useTimeWords } from '../../../components';
import { useNow } from '../../../provider/now';
import { useCases, type CaseFilter } from '../../../services/verification/submissions';
import type { SectionProps } from '../../admin/ConsoleSection';
import { ListAndDetail } from '../../admin/ListAndDetail';
import { CaseDetail } from './CaseDetail';

const FILTERS = ['pending', 'verified', 'rejected'] as const;

export function CaseQueue(selection: SectionProps): ReactNode {
  const { t } = useTranslation(['verification', 'account']);
  const { ago } = useTimeWords();
  const now = useNow();
  const [filter, setFilter] = useState<CaseFilter>('pending');
  return (
    <ListAndDetail
      {...selection}
      source={useCases(filter)}
      header={
        <Segments<CaseFilter>
          options={FILTERS.map((value) => ({ value, label: t(`queue.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
      empty={
        <EmptyState
          icon="check-all"
          tone="good"
          title={t('queue.emptyTitle')}
          body={t('queue.emptyBody')}
        />
      }
      rowOf={({ displayName, roles, createdAt, reviewedAt, earlierReason }) => ({
        title: displayName,
        subtitle: roles
          .filter((role) => role !== 'member' || roles.length === 1)
          .map((role) => t(`account:roles.${role}.name`))
          .join(', '),
        value: ago(reviewedAt ?? createdAt, now),
        leading: <Avatar name={displayName} />,
        badge: earlierReason !== null && (
          <Pill icon="history" tone="warn" label={t('queue.earlier')} />
        ),
      })}
      renderDetail={(id) => <CaseDetail id={id} />}
    />
  );
}
