import type { ActSummary } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components';
import { useActWords } from './useActWords';

export function StartingRate({ act: { startingRate } }: { act: ActSummary }): ReactNode {
  const { t } = useTranslation('discover');
  const words = useActWords();
  if (!startingRate) return null;
  return (
    <Text variant="caption">
      {t('from')}{' '}
      <Text variant="strong" tabular>
        {words.rate(startingRate)}
      </Text>
    </Text>
  );
}
