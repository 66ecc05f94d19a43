import type { Conversation } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components';

const TONES = { waiting: 'warn', taken: 'trust', answered: 'good', closed: 'muted' } as const;

export function SupportStatePill({ chat }: { chat: Conversation }): ReactNode {
  const { t } = useTranslation('support');
  const { supportState, agentName } = chat;
  if (!supportState) return null;
  return <Pill tone={TONES[supportState]} label={t(`desk.${supportState}`, { name: agentName })} />;
}
