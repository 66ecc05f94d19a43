import type { VerificationSubmission } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  EmptyState,
  ErrorNotice,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  Text,
} from '../../components';
import { useFormat } from '../../locales/format';
import { useAccount } from '../../provider/account';
import { useOwnSubmission } from '../../services/verification/submissions';
import { useAppNavigation } from '../navigation';
import { VerificationFooter } from './VerificationFooter';

const LOOKS = {
  none: { icon: 'card-account-details-outline', tone: 'trust' },
  pending: { icon: 'clock-outline', tone: 'warn' },
  verified: { icon: 'check-decagram', tone: 'trust' },
  rejected: { icon: 'alert-circle-outline', tone: 'accent-ink' },
  revoked: { icon: 'shield-off-outline', tone: 'accent-ink' },
} as const;

const CHECKS = [
  { name: 'details', icon: 'form-textbox' },
  { name: 'id', icon: 'card-account-details-outline' },
  { name: 'selfie', icon: 'face-recognition' },
] as const;

function Details({ submission }: { submission?: VerificationSubmission }): ReactNode {
  const { t } = useTranslation('verification');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { verification } = useAccount();
  if (verification === 'none' || verification === 'verified') {
    const phase = verification === 'none' ? 'needed' : 'checked';
    return (
      <ListGroup title={t(phase)}>
        {CHECKS.map(({ name, icon }) => (
          <ListRow key={name} icon={icon} title={t(`checks.${name}.${phase}`)} />
        ))}
      </ListGroup>
    );
  }
  if (verification === 'pending')
    return (
      submission && (
        <ListGroup>
          <ListRow
            icon="form-textbox"
            title={submission.legalName}
            subtitle={format.day(submission.dob, { dateStyle: 'long' })}
          />
          <ListRow
            icon="send-check-outline"
            title={t('photosSent')}
            subtitle={format.dateTime(submission.createdAt)}
          />
        </ListGroup>
      )
    );
  return (
    <>
      {submission && (
        <Card>
          <Text variant="label" tone="accent-ink">
            {t('reasonGiven')}
          </Text>
          <Text>{submission.reason}</Text>
        </Card>
      )}
      <ListGroup>
        <ListRow
          icon="face-agent"
          title={t('askSupport')}
          onPress={() => navigation.navigate('Support')}
        />
      </ListGroup>
    </>
  );
}

export function VerificationScreen(): ReactNode {
  const { t } = useTranslation('verification');
  const format = useFormat();
  const { verification, verifiedAt } = useAccount();
  const latest = useOwnSubmission();
  const submission = latest.data?.[0];
  const status = submission?.isRevoked ? 'revoked' : verification;
  const date = verifiedAt && format.date(verifiedAt, undefined, { dateStyle: 'long' });
  return (
    <Screen title={t('title')} footer={<VerificationFooter />}>
      <View className="-my-4">
        <EmptyState
          {...LOOKS[status]}
          title={t(`status.${status}.title`)}
          body={t(`status.${status}.body`, { date })}
        />
      </View>
      <ErrorNotice error={latest.error} />
      <Details submission={submission} />
      <Notice
        icon="lock"
        text={t(
          verification === 'none' || verification === 'pending' ? 'privacy' : 'imagesDeleted',
        )}
      />
    </Screen>
  );
}
