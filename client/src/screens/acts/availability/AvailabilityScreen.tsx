import { ACT_LIMITS, type EntertainerProfile } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListGroup,
  ListRow,
  Loaded,
  Screen,
  SelectField,
  Skeleton,
  Text,
} from '../../../components';
import { useSaveDetails } from '../../../services/acts/edits';
import { useOwnHours } from '../../../services/acts/ownAct';
import { usePublicSchedule } from '../../../services/discover/profile';
import { useAppNavigation } from '../../navigation';
import { WithAct } from '../WithAct';
import { WeeklyHours } from './WeeklyHours';

const GAPS = [0, 30, 60, 90, 120, 180, ACT_LIMITS.gapMinutes];
const RADII = [10, 25, 50, 80, 120, 200, 300, ACT_LIMITS.travelRadiusKm];

const including = (steps: number[], current: number): number[] =>
  [...new Set([...steps, current])].sort((a, b) => a - b);

function Availability({ act }: { act: EntertainerProfile }): ReactNode {
  const { t } = useTranslation(['acts', 'common']);
  const navigation = useAppNavigation();
  const hours = useOwnHours();
  const blockedCount = usePublicSchedule(act.id).data?.blockedDates.length;
  const save = useSaveDetails();
  const city = act.baseCity.name;
  return (
    <Screen title={t('hours.title')}>
      <Loaded source={hours} skeleton={<Skeleton heights={[400]} />}>
        {(rules) => <WeeklyHours rules={rules} />}
      </Loaded>
      <Text variant="caption">{t('hours.zone', { city })}</Text>
      <ListGroup>
        <ListRow
          icon="calendar-remove"
          title={t('blocked.title')}
          value={blockedCount ? t('common:duration.days', { count: blockedCount }) : undefined}
          onPress={() => navigation.navigate('StudioBlockedDates')}
        />
      </ListGroup>
      <Text variant="section">{t('hours.gettingThere')}</Text>
      <SelectField
        label={t('hours.gap')}
        hint={t('hours.gapHint')}
        options={including(GAPS, act.gapMinutes).map((value) => ({
          value,
          label: value ? t('common:duration.minutes', { count: value }) : t('hours.noGap'),
        }))}
        value={act.gapMinutes}
        onChange={(gapMinutes) => save.mutate({ gapMinutes })}
      />
      <SelectField
        label={t('hours.radius')}
        hint={t('hours.radiusHint', { city })}
        options={including(RADII, act.travelRadiusKm).map((value) => ({
          value,
          label: t('hours.km', { value }),
        }))}
        value={act.travelRadiusKm}
        onChange={(travelRadiusKm) => save.mutate({ travelRadiusKm })}
      />
    </Screen>
  );
}

export function AvailabilityScreen(): ReactNode {
  const { t } = useTranslation('acts');
  return <WithAct title={t('hours.title')}>{(act) => <Availability act={act} />}</WithAct>;
}
