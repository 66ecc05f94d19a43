import type { ActSummary } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';
import { useAccount } from '../../../provider/account';
import { useSetSaved } from '../../../services/discover/saved';

export function SaveButton({ act }: { act: Pick<ActSummary, 'id' | 'stageName'> }): ReactNode {
  const { t } = useTranslation('discover');
  const isSaved = useAccount().savedActIds.includes(act.id);
  const setSaved = useSetSaved();
  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      look={isSaved ? 'main' : 'overPicture'}
      label={t(isSaved ? 'saved.remove' : 'saved.add', { name: act.stageName })}
      onPress={() => setSaved.mutate({ actIds: [act.id], isSaved: !isSaved })}
    />
  );
}
