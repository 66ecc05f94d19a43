import type { LiveEvent } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow, DayField, ListGroup, TimeField } from '../../../components';
import { deadlineAt, type TierForm } from './tierForm';

interface Props {
  event: LiveEvent;
  value: TierForm['deadline'];
  isInvalid: boolean;
  onChange(value: TierForm['deadline']): void;
}

export function DeadlineField({ event, value, isInvalid, onChange }: Props): ReactNode {
  const { t } = useTranslation('events');
  return (
    <>
      <ListGroup>
        <ChoiceRow
          kind="switch"
          title={t('tiers.untilEnd')}
          isChecked={!value}
          onPress={() => onChange(value ? null : deadlineAt(event.startAt, event.timeZone))}
        />
      </ListGroup>
      {value && (
        <>
          <DayField
            label={t('tiers.lastDay')}
            error={isInvalid ? t('errors.salesEndAfterEvent') : undefined}
            value={value.day}
            onChange={(day) => onChange({ ...value, day })}
          />
          <TimeField
            label={t('tiers.lastTime')}
            value={value.minute}
            onChange={(minute) => onChange({ ...value, minute })}
          />
        </>
      )}
    </>
  );
}
