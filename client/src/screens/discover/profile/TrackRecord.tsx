import { MINUTE, type EntertainerProfile } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text, useTimeWords } from '../../../components';
import { useFormat } from '../../../locales/format';
import { useActWords } from '../cards/useActWords';

function Figure({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${value} ${label}`}
      className="shrink grow items-center px-1"
    >
      <Text variant="section" role="none" className="text-center">
        {value}
      </Text>
      <Text variant="caption" className="text-center">
        {label}
      </Text>
    </View>
  );
}

export function TrackRecord({ act }: { act: EntertainerProfile }): ReactNode {
  const { t } = useTranslation('discover');
  const format = useFormat();
  const { average } = useActWords();
  const { duration } = useTimeWords();
  const { ratingAvg, ratingCount, gigsPlayed, usualReplyMinutes } = act;
  return (
    <Card isFlush className="flex-row px-2 py-4">
      <Figure
        value={ratingCount > 0 ? `${average(ratingAvg)} ★` : t('new')}
        label={t('reviews.count', { count: ratingCount })}
      />
      <Figure value={format.number(gigsPlayed)} label={t('profile.gigs', { count: gigsPlayed })} />
      {usualReplyMinutes !== null && (
        <Figure value={duration(usualReplyMinutes * MINUTE)} label={t('profile.reply')} />
      )}
    </Card>
  );
}
