import type { Report } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  askToConfirm,
  Button,
  Card,
  ListGroup,
  ListRow,
  Loaded,
  Notice,
  Picture,
  Pill,
  Text,
} from '../../../components';
import { useAccount } from '../../../provider/account';
import { useAction } from '../../../services/core/actions';
import { useReport } from '../../../services/support/queues';
import { useAppNavigation } from '../../navigation';
import { ChatEvidence } from '../ChatEvidence';

interface Props {
  report: Report;
}

function ReportedContent({ report }: Props): ReactNode {
  const { t } = useTranslation('support');
  return (
    <Card>
      <Pill label={t(`reports.kind.${report.targetType}`)} />
      <Text variant="section">{t(`reasons.${report.reason}`)}</Text>
      {report.excerpt ? (
        <View className="border-l-4 border-slate pl-3">
          <Text selectable>{report.excerpt}</Text>
        </View>
      ) : null}
      {report.pictureKey &&
        (report.conversationId ? (
          <Notice icon="image-lock-outline" text={t('reports.privatePhoto')} />
        ) : (
          <Picture mediaKey={report.pictureKey} fit="contain" className="h-64 rounded-control" />
        ))}
      {report.note ? (
        <Notice icon="flag-outline" tone="warn" title={t('reports.note')} text={report.note} />
      ) : null}
    </Card>
  );
}

function RelatedLinks({ report: { targetType, targetId, subjectId } }: Props): ReactNode {
  const { t } = useTranslation('support', { keyPrefix: 'reports' });
  const { navigate } = useAppNavigation();
  return (
    <ListGroup>
      {targetType === 'profile' && (
        <ListRow
          icon="account-star"
          title={t('viewProfile')}
          onPress={() => navigate('ActProfile', { actId: targetId })}
        />
      )}
      {targetType === 'event' && (
        <ListRow
          icon="ticket-confirmation"
          title={t('viewEvent')}
          onPress={() => navigate('EventDetail', { eventId: targetId })}
        />
      )}
      <ListRow
        icon="account-search-outline"
        title={t('author')}
        onPress={() => navigate('LookUp', { id: subjectId })}
      />
    </ListGroup>
  );
}

function Decision({ report }: Props): ReactNode {
  const { t } = useTranslation('support');
  const adminId = useAccount().id;
  const decide = useAction('support', 'decideReport');
  const { id: reportId, targetType, outcome } = report;
  const removeLabel = t(`reports.remove.${targetType}`);
  const pendingOutcome = decide.isPending ? decide.variables.outcome : null;

  const confirmRemoval = async (): Promise<void> => {
    const isConfirmed = await askToConfirm({
      title: `${removeLabel}?`,
      body: t(`reports.effect.${targetType}`),
      confirmLabel: removeLabel,
    });
    if (isConfirmed) decide.mutate({ reportId, outcome: 'removed' });
  };

  if (outcome)
    return <Notice icon="check-circle" tone="good" title={t(`reports.outcome.${outcome}`)} />;
  if ([report.reporterId, report.subjectId].includes(adminId))
    return <Notice icon="account-lock" tone="warn" title={t('errors.ownCase')} />;
  return (
    <>
      {report.conversationId && (
        <ChatEvidence reportId={reportId} reportedMessageId={report.targetId} />
      )}
      <View className="flex-row flex-wrap gap-3">
        <Button
          needsNetwork
          className="grow"
          label={removeLabel}
          isBusy={pendingOutcome === 'removed'}
          onPress={confirmRemoval}
        />
        <Button
          needsNetwork
          look="quiet"
          className="grow"
          label={t('reports.keep')}
          isBusy={pendingOutcome === 'kept'}
          onPress={() => decide.mutate({ reportId, outcome: 'kept' })}
        />
      </View>
    </>
  );
}

export function ReportDetail({ id }: { id: string }): ReactNode {
  return (
    <Loaded source={useReport(id)}>
      {(report) => (
        <>
          <ReportedContent report={report} />
          <RelatedLinks report={report} />
          <Decision report={report} />
        </>
      )}
    </Loaded>
  );
}
