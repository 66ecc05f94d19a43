import type { VerificationStatus } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components';

const TONES = {
  none: 'muted',
  pending: 'warn',
  verified: 'trust',
  rejected: 'accent-ink',
} as const;

export function VerificationPill({ status }: { status: VerificationStatus }): ReactNode {
  const { t } = useTranslation('account');
  return <Pill label={t(`verification.${status}`)} tone={TONES[status]} />;
}
