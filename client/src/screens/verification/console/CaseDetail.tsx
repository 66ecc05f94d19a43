import type { VerificationSubmission } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  Field,
  Loaded,
  Notice,
  Picture,
  Tappable,
  Text,
} from '../../../components';
import { useFormat } from '../../../locales/format';
import { useAccount } from '../../../provider/account';
import { useAction, useCall } from '../../../services/core/actions';
import { useCase } from '../../../services/verification/submissions';
import { ReasonSheet } from './ReasonSheet';
import { RevokeButton } from './RevokeButton';

interface Props {
  submission: VerificationSubmission;
}

function Claims({ submission }: Props): ReactNode {
  const { t } = useTranslation('verification');
  const format = useFormat();
  const claims = [
    [t('steps.legalName.name'), submission.legalName],
    [t('steps.dob.name'), format.day(submission.dob, { dateStyle: 'long' })],
    [t('queue.sent'), format.dateTime(submission.createdAt)],
  ] as const;
  return (
    <Card>
      <Text variant="section">{submission.displayName}</Text>
      <View className="flex-row flex-wrap gap-x-10 gap-y-3">
        {claims.map(([label, value]) => (
          <View key={label} className="shrink">
            <Field label={label}>
              <Text>{value}</Text>
            </Field>
          </View>
        ))}
      </View>
    </Card>
  );
}

function Evidence({ submission }: Props): ReactNode {
  const { t } = useTranslation('verification');
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <Tappable
      aria-expanded={isEnlarged}
      onPress={() => setIsEnlarged(!isEnlarged)}
      className="gap-2"
    >
      <View className={`gap-3 ${isEnlarged ? '' : 'flex-row'}`}>
        <View className={isEnlarged ? '' : 'flex-[3]'}>
          <Picture
            mediaKey={submission.idImageKey}
            label={t('steps.idImage.name')}
            fit="contain"
            className="aspect-[3/2] rounded-card"
          />
        </View>
        <View className={isEnlarged ? '' : 'flex-[2]'}>
          <Picture
            mediaKey={submission.selfieKey}
            label={t('steps.selfie.name')}
            fit="contain"
            className="aspect-square rounded-card"
          />
        </View>
      </View>
      <Text variant="caption">{t('queue.compare')}</Text>
    </Tappable>
  );
}

function Choices({ submission: { id: submissionId, userId, displayName } }: Props): ReactNode {
  const { t } = useTranslation('verification');
  const call = useCall();
  const approve = useAction('verification', 'approve');
  const [isRejecting, setIsRejecting] = useState(false);
  if (useAccount().id === userId)
    return <Notice icon="account-lock" tone="warn" title={t('errors.ownCase')} />;
  return (
    <View className="flex-row gap-3">
      <Button
        needsNetwork
        icon="check-decagram"
        className="flex-[3]"
        label={t('queue.approve')}
        isBusy={approve.isPending}
        onPress={() => approve.mutate({ submissionId })}
      />
      <Button
        needsNetwork
        look="quiet"
        className="flex-[2]"
        label={t('reject.action')}
        onPress={() => setIsRejecting(true)}
      />
      {isRejecting && (
        <ReasonSheet
          deed="reject"
          name={displayName}
          decide={(reason) => call('verification', 'reject', { submissionId, reason })}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </View>
  );
}

function Outcome({
  submission: {
    status,
    isRevoked,
    reviewerName,
    reviewedAt,
    reason,
    userId,
    displayName,
    idImageKey,
  },
}: Props): ReactNode {
  const { t } = useTranslation('verification');
  const format = useFormat();
  const by = {
    agent: reviewerName ?? 'Footlight',
    when: reviewedAt && format.dateTime(reviewedAt),
  };
  return (
    <>
      {status === 'verified' ? (
        <Notice icon="check-decagram" tone="good" title={t('queue.approvedBy', by)} />
      ) : (
        <Notice
          icon="close-circle"
          tone="accent-ink"
          title={t(isRevoked ? 'queue.revokedBy' : 'queue.rejectedBy', by)}
          text={reason ?? undefined}
        />
      )}
      {!idImageKey && <Notice icon="lock" text={t('imagesDeleted')} />}
      {status === 'verified' && <RevokeButton userId={userId} name={displayName} />}
    </>
  );
}

/** Live, so that the second of two agents sees the first one's decision as it is made. */
export function CaseDetail({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('verification');
  const gone = <EmptyState icon="undo" title={t('queue.goneTitle')} body={t('queue.goneBody')} />;
  return (
    <Loaded source={useCase(id)} empty={gone}>
      {(submission) =>
        submission.status === 'withdrawn' ? (
          gone
        ) : (
          <>
            <Claims submission={submission} />
            {submission.earlierReason !== null && (
              <Notice
                icon="history"
                tone="warn"
                title={t('queue.earlier')}
                text={submission.earlierReason}
              />
            )}
            {submission.status === 'pending' ? (
              <>
                <Evidence submission={submission} />
                <Choices submission={submission} />
              </>
            ) : (
              <Outcome submission={submission} />
            )}
          </>
        )
      }
    </Loaded>
  );
}
