import { MAX_REPORT_NOTE, REPORT_REASONS } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChoiceRow,
  ErrorNotice,
  ListGroup,
  Notice,
  Screen,
  TextField,
  toast,
  useLeaveGuard,
} from '../../../components';
import { useAction } from '../../../services/core/actions';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { ReportedMessage } from './ReportedMessage';

export function ReportScreen({ route: { params } }: ScreenProps<'Report'>): ReactNode {
  const { t } = useTranslation('support');
  const navigation = useAppNavigation();
  const [reason, setReason] = useState<(typeof REPORT_REASONS)[number] | null>(null);
  const [note, setNote] = useState('');
  const report = useAction('support', 'report', { showsOwnError: true });
  const allowLeaving = useLeaveGuard(note !== '');
  const onSuccess = (): void => {
    toast.done(t('report.sent'));
    allowLeaving();
    navigation.goBack();
  };
  return (
    <Screen
      title={t(`report.title.${params.targetType}`)}
      footer={
        <>
          <ErrorNotice error={report.error} />
          <Button
            needsNetwork
            label={t('report.send')}
            disabled={!reason && t('report.needsReason')}
            isBusy={report.isPending}
            onPress={() => reason && report.mutate({ ...params, reason, note }, { onSuccess })}
          />
        </>
      }
    >
      {params.conversationId && (
        <ReportedMessage conversationId={params.conversationId} messageId={params.targetId} />
      )}
      <ListGroup title={t('report.why')}>
        {REPORT_REASONS.map((each) => (
          <ChoiceRow
            key={each}
            title={t(`reasons.${each}`)}
            isChecked={reason === each}
            onPress={() => setReason(each)}
          />
        ))}
      </ListGroup>
      <TextField
        multiline
        label={t('report.note')}
        maxLength={MAX_REPORT_NOTE}
        value={note}
        onChangeText={setNote}
      />
      <Notice
        icon="shield-lock"
        text={t(params.targetType === 'message' ? 'report.chatIsRead' : 'report.confidential')}
      />
    </Screen>
  );
}
