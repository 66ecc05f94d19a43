import { dayIn } from '@footlight/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../../components/button/Button';
import { PickerField } from '../../components/form/PickerField';
import { Sheet } from '../../components/layout/Sheet';
import { useFormat } from '../../locales/format';
import type { MomentInputProps, PickersPlatform } from '../types/pickers';

const DEFAULT_TIME = '18:00';

function MomentInput({ mode, value, onChange, ...field }: MomentInputProps): ReactNode {
  const { t } = useTranslation();
  const { locale, timeZone } = useFormat();
  const [draft, setDraft] = useState<Date | null>(null);
  // The picker runs in UTC, so that the device's zone can't shift a day or skip an hour.
  const pickerOptions = { mode, timeZoneName: 'UTC' };

  function commitValue(date: Date): void {
    setDraft(null);
    onChange(mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16));
  }

  function openPicker(): void {
    const initialValue =
      mode === 'date'
        ? new Date(value || dayIn(new Date(), timeZone))
        : new Date(`2000-01-01T${value ?? DEFAULT_TIME}:00Z`);
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({
        ...pickerOptions,
        value: initialValue,
        onValueChange: (_event, date) => commitValue(date),
      });
    else setDraft(initialValue);
  }

  return (
    <>
      <PickerField
        {...field}
        icon={mode === 'date' ? 'calendar' : 'clock-outline'}
        onPress={openPicker}
      />
      {draft && (
        <Sheet
          isOpen
          title={field.label}
          onClose={() => setDraft(null)}
          footer={<Button label={t('done')} onPress={() => commitValue(draft)} />}
        >
          <DateTimePicker
            {...pickerOptions}
            display="spinner"
            locale={locale}
            style={{ alignSelf: 'center' }}
            value={draft}
            onValueChange={(_event, date) => setDraft(date)}
          />
        </Sheet>
      )}
    </>
  );
}

export const pickers: PickersPlatform = { MomentInput };
