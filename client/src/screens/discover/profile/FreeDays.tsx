import {
  canPlayOn,
  dayIn,
  type Day,
  type EntertainerProfile,
  type Service,
} from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, MonthGrid, Notice, Skeleton, Text } from '../../../components';
import { useNow } from '../../../provider/now';
import { usePublicSchedule } from '../../../services/discover/profile';

interface Props {
  act: EntertainerProfile;
  services: Service[] | undefined;
  onChoose(day: Day): void;
}

export function FreeDays({ act, services = [], onChoose }: Props): ReactNode {
  const { t } = useTranslation('discover');
  const now = useNow();
  const today = dayIn(now, act.baseCity.timeZone);
  const [month, setMonth] = useState(today);
  const schedule = usePublicSchedule(act.id);
  const hasNoHours = schedule.data?.rules.length === 0;
  return (
    <>
      <Text variant="section">{t('days.title')}</Text>
      <Loaded
        source={hasNoHours ? { ...schedule, data: null } : schedule}
        skeleton={<Skeleton heights={[320]} />}
        empty={<Notice icon="calendar-blank-outline" text={t('days.empty')} />}
      >
        {(hours) => (
          <>
            <MonthGrid
              month={month}
              onMonthChange={setMonth}
              earliest={today}
              lookOf={(day) =>
                canPlayOn(hours, services, day, now)
                  ? { isHighlighted: true, note: t('days.free') }
                  : { isDisabled: true, isStruck: day >= today, note: t('days.taken') }
              }
              onPress={onChoose}
            />
            <Text variant="caption">{t('days.hint')}</Text>
          </>
        )}
      </Loaded>
    </>
  );
}
