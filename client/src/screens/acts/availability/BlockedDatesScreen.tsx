import {
  ACT_LIMITS,
  blockedRanges,
  countDays,
  dayIn,
  getRangeSpan,
  overlaps,
  type Day,
  type DayRange,
  type EntertainerProfile,
} from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconButton,
  ListGroup,
  ListRow,
  Loaded,
  MonthGrid,
  Notice,
  Screen,
  Skeleton,
  Text,
  TextField,
  type DayLook,
} from '../../../components';
import { useFormat } from '../../../locales/format';
import { useNow } from '../../../provider/now';
import { useBlockDays, useDeleteActRecords } from '../../../services/acts/edits';
import { useOwnBlocks } from '../../../services/acts/ownAct';
import { usePublicSchedule } from '../../../services/discover/profile';
import { WithAct } from '../WithAct';

/** A first tap picks a day, a second one the range up to it, and a third starts again. */
function afterTap(range: DayRange | null, day: Day): DayRange | null {
  if (!range || range.first !== range.last) return { first: day, last: day };
  if (day === range.first) return null;
  return day < range.first ? { ...range, first: day } : { ...range, last: day };
}

function BlockedDates({ act }: { act: EntertainerProfile }): ReactNode {
  const { timeZone } = act.baseCity;
  const { t } = useTranslation('acts');
  const format = useFormat();
  const today = dayIn(useNow(), timeZone);
  const blocks = useOwnBlocks(today);
  const gigs = usePublicSchedule(act.id).data?.busy ?? [];
  const block = useBlockDays(today);
  const unblock = useDeleteActRecords('blockedDates');
  const isSaving = block.isPending || unblock.isPending;
  const [month, setMonth] = useState(today);
  const [range, setRange] = useState<DayRange | null>(null);
  const [reason, setReason] = useState('');

  const isInRange = (day: Day): boolean =>
    range !== null && range.first <= day && day <= range.last;
  const selectedBlocks = blocks.data?.filter(({ date }) => isInRange(date)) ?? [];
  const hasOpenDays = range !== null && selectedBlocks.length < countDays(range);

  const nameOf = ({ first, last }: DayRange): string =>
    [...new Set([first, last])].map((day) => format.day(day)).join(' – ');
  const hasGig = (days: DayRange): boolean =>
    gigs.some((gig) => overlaps(gig, getRangeSpan(days, timeZone)));
  const lookOf = (day: Day): DayLook => {
    const isBlocked = blocks.data?.some(({ date }) => date === day);
    const isBooked = hasGig({ first: day, last: day });
    return {
      isDisabled: day < today,
      isSelected: isInRange(day),
      isHighlighted: isBlocked,
      isStruck: isBlocked,
      dots: isBooked ? ['good'] : [],
      note: [isBlocked && t('blocked.mark'), isBooked && t('blocked.gigMark')]
        .filter(Boolean)
        .join(', '),
    };
  };
  const onSuccess = (): void => {
    // Keeps a selection that was made during the save.
    setRange((current) => (current === range ? null : current));
    setReason('');
  };

  return (
    <Screen
      title={t('blocked.title')}
      footer={
        range &&
        (hasOpenDays ? (
          <Button
            needsNetwork
            label={t('blocked.block', { days: nameOf(range) })}
            isBusy={isSaving}
            onPress={() => block.mutate({ ...range, reason: reason.trim() || null }, { onSuccess })}
          />
        ) : (
          <Button
            needsNetwork
            label={t('blocked.unblock', { days: nameOf(range) })}
            isBusy={isSaving}
            onPress={() =>
              unblock.mutate(
                selectedBlocks.map(({ id }) => id),
                { onSuccess },
              )
            }
          />
        ))
      }
    >
      <Text tone="muted">{t('blocked.how')}</Text>
      <MonthGrid
        month={month}
        onMonthChange={setMonth}
        earliest={today}
        lookOf={lookOf}
        onPress={(day) => setRange(afterTap(range, day))}
      />
      {hasOpenDays && hasGig(range) && (
        <Notice
          icon="alert"
          tone="warn"
          title={t('blocked.gigTitle')}
          text={t('blocked.gigBody')}
        />
      )}
      {hasOpenDays && (
        <TextField
          label={t('blocked.reason')}
          hint={t('blocked.reasonHint')}
          maxLength={ACT_LIMITS.blockedReason}
          value={reason}
          onChangeText={setReason}
        />
      )}
      <Loaded
        source={blocks}
        skeleton={<Skeleton heights={[88]} />}
        empty={
          <Notice
            icon="calendar-check"
            title={t('blocked.emptyTitle')}
            text={t('blocked.emptyBody')}
          />
        }
      >
        {(all) => (
          <ListGroup title={t('blocked.coming')}>
            {blockedRanges(all).map((each) => (
              <ListRow
                key={each.first}
                title={nameOf(each)}
                subtitle={each.reason ?? undefined}
                trailing={
                  <IconButton
                    icon="close"
                    label={t('blocked.unblock', { days: nameOf(each) })}
                    onPress={() => unblock.mutate(each.ids)}
                  />
                }
              />
            ))}
          </ListGroup>
        )}
      </Loaded>
    </Screen>
  );
}

export function BlockedDatesScreen(): ReactNode {
  const { t } = useTranslation('acts');
  return <WithAct title={t('blocked.title')}>{(act) => <BlockedDates act={act} />}</WithAct>;
}
