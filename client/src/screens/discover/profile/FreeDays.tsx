import { canPlayOn, dayIn, type Day, type EntertainerProfile } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, MonthGrid, Notice, Skeleton, Text } from '../../../components';
import { useNow } from '../../../provider/now';
import { useOffer } from '../../../services/bookings/offer';

interface Props {
  act: EntertainerProfile;

  onChoose(day: Day): void;
}

export function FreeDays({ act, onChoose }: Props): ReactNode {
  const { t } = useTranslation('discover');
  const now = useNow();
  const today = dayIn(now, act.baseCity.timeZone);
  const [month, setMonth] = useState(today);
  const offer = useOffer(act);
  return (
    <>
      <Text variant="section">{t('days.title')}</Text>
      <Loaded
        source={offer}
        skeleton={<Skeleton heights={[320]} />}
        empty={<Notice icon="calendar-blank-outline" text={t('days.empty')} />}
      >
        {({ schedule, services }) => (
          <>
            <MonthGrid
              month={month}
              onMonthChange={setMonth}
              earliest={today}
              lookOf={(day) =>
                canPlayOn(schedule, services, day, now)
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
