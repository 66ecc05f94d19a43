import type { AuditEntry } from '@footlight/domain';
import i18next from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, Field, Text, useTimeWords } from '../../components';
import { useFormat } from '../../locales/format';
import { useNow } from '../../provider/now';
import { useAuditLog } from '../../services/admin/auditLog';
import type { SectionProps } from './ConsoleSection';
import { ListAndDetail } from './ListAndDetail';

function deedText({ feature, deed }: AuditEntry): string {
  return i18next.t(`${feature}:audit.${deed}`, { defaultValue: deed });
}

function AuditDetail({ entry }: { entry: AuditEntry }): ReactNode {
  const { t } = useTranslation('admin');
  const when = useFormat().date(entry.createdAt, undefined, {
    dateStyle: 'full',
    timeStyle: 'long',
  });
  return (
    <Card>
      <Text variant="section">{deedText(entry)}</Text>
      <Field label={t('log.who')}>
        <Text>{entry.adminName || t('log.formerAdmin')}</Text>
      </Field>
      <Field label={t('log.when')}>
        <Text>{when}</Text>
      </Field>
      {entry.note !== '' && (
        <Field label={t('log.note')}>
          <Text>{entry.note}</Text>
        </Field>
      )}
      <Field label={t('log.reference')}>
        <Text selectable tone="muted">
          {entry.targetId}
        </Text>
      </Field>
    </Card>
  );
}

export function AuditSection(selection: SectionProps): ReactNode {
  const { t } = useTranslation('admin');
  const { ago } = useTimeWords();
  const now = useNow();
  return (
    <ListAndDetail
      {...selection}
      source={useAuditLog()}
      empty={<EmptyState icon="history" title={t('log.emptyTitle')} body={t('log.emptyBody')} />}
      rowOf={(entry) => ({
        title: deedText(entry),
        subtitle: [entry.adminName, entry.note].filter(Boolean).join(' · '),
        value: ago(entry.createdAt, now),
      })}
      renderDetail={(_id, entry) => entry && <AuditDetail entry={entry} />}
    />
  );
}
