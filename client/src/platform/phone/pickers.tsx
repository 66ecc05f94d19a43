import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../../components/button/Button';
import { PickerField } from '../../components/form/PickerField';
import { Sheet } from '../../components/layout/Sheet';
import { useTheme } from '../../components/theme/theme';
import type { MomentInputProps, PickersPlatform } from '../types/pickers';

function MomentInput({ mode, value, onChange, ...field }: MomentInputProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { scheme } = useTheme();
  const [draft, setDraft] = useState<Date | null>(null);
  // The picker runs in UTC, so that the device's zone can't shift a day or skip an hour.
  const shared = { mode, timeZoneName: 'UTC' };

  function choose(date: Date): void {
    setDraft(null);
    onChange(mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16));
  }

  function open(): void {
    const start = new Date(
      mode === 'date' ? (value ?? Date.now()) : `2000-01-01T${value ?? '18:00'}:00Z`,
    );
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({
        ...shared,
        value: start,
        onValueChange: (_event, date) => choose(date),
      });
    else setDraft(start);
  }

  return (
    <>
      <PickerField
        {...field}
        icon={mode === 'date' ? 'calendar' : 'clock-outline'}
        onPress={open}
      />
      {draft && (
        <Sheet
          isOpen
          title={field.label}
          onClose={() => setDraft(null)}
          footer={<Button label={t('done')} onPress={() => choose(draft)} />}
        >
          <DateTimePicker
            {...shared}
            display="spinner"
            locale={i18n.language}
            themeVariant={scheme}
            value={draft}
            onValueChange={(_event, date) => setDraft(date)}
          />
        </Sheet>
      )}
    </>
  );
}

export const pickers: PickersPlatform = { MomentInput };
