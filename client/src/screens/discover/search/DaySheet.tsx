import { after, dayIn, LEAD_TIME, type Day } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, MonthGrid, Sheet, Text } from '../../../components';
import { useNow } from '../../../provider/now';
import { useSearchArea } from '../../../services/places/area';
import type { FilterProps } from './filterState';

export function DaySheet({
  filters,
  onChange,
  onClose,
}: FilterProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation('discover');
  const earliest = dayIn(after(useNow(), LEAD_TIME), useSearchArea()?.city.timeZone ?? 'UTC');
  const [month, setMonth] = useState(filters.day ?? earliest);
  const choose = (day?: Day): void => {
    onChange({ day });
    onClose();
  };
  return (
    <Sheet
      isOpen
      title={t('day.title')}
      onClose={onClose}
      footer={<Button look="quiet" label={t('loosen.day')} onPress={choose} />}
    >
      <Text tone="muted">{t('day.hint')}</Text>
      <MonthGrid
        month={month}
        onMonthChange={setMonth}
        earliest={earliest}
        lookOf={(day) => ({ isSelected: day === filters.day, isDisabled: day < earliest })}
        onPress={choose}
      />
    </Sheet>
  );
}
