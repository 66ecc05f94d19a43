import { weeklyWindow, type AvailabilityRule } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Chip,
  ErrorNotice,
  Field,
  IconButton,
  Notice,
  Sheet,
  Text,
  TimeField,
} from '../../../components';
import { useFormat } from '../../../locales/format';
import { useReplaceHours } from '../../../services/acts/edits';
import { weekdayName, WEEKDAYS } from './weekdays';

type Times = Record<'from' | 'until', number | null>;

const EVENING = { from: 18 * 60, until: 23 * 60 };
const AFTERNOON = { from: 12 * 60, until: 16 * 60 };

function TimesRow({
  times,
  onChange,
  onRemove,
}: {
  times: Times;
  onChange(times: Times): void;
  onRemove(): void;
}): ReactNode {
  const { t } = useTranslation('acts');
  const { from, until } = times;
  const isOvernight = from !== null && until !== null && weeklyWindow(0, from, until).endMin > 1440;
  return (
    <View className="-mb-2">
      <View className="flex-row gap-2">
        {(['from', 'until'] as const).map((edge) => (
          <View key={edge} className="flex-1">
            <TimeField
              label={t(`hours.${edge}`)}
              value={times[edge]}
              onChange={(minute) => onChange({ ...times, [edge]: minute })}
            />
          </View>
        ))}
      </View>
      <View className="flex-row items-center">
        <Text variant="caption" className="flex-1">
          {isOvernight && t('hours.overnight')}
        </Text>
        <IconButton
          icon="delete-outline"
          tone="muted"
          label={t('hours.remove')}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

export function HoursSheet({
  weekday,
  rules,
  onClose,
}: {
  weekday: number;
  rules: AvailabilityRule[];
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation('acts');
  const format = useFormat();
  const replace = useReplaceHours(rules);
  const [days, setDays] = useState([weekday]);
  const [rows, setRows] = useState<Times[]>(() => {
    const own = rules.filter((rule) => rule.weekday === weekday);
    return own.length > 0
      ? own.map(({ startMin, endMin }) => ({ from: startMin, until: endMin % 1440 }))
      : [EVENING];
  });
  const complete = rows.flatMap(({ from, until }) =>
    from === null || until === null ? [] : [{ from, until }],
  );
  const save = (): void => {
    const kept = rules.filter((rule) => !days.includes(rule.weekday));
    const changed = days.flatMap((day) =>
      complete.map(({ from, until }) => weeklyWindow(day, from, until)),
    );
    replace.mutate([...kept, ...changed], { onSuccess: onClose });
  };
  return (
    <Sheet
      isOpen
      title={weekdayName(format, weekday)}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={replace.error} />
          <Button
            needsNetwork
            label={t('hours.save')}
            disabled={complete.length < rows.length && t('hours.incomplete')}
            isBusy={replace.isPending}
            onPress={save}
          />
        </>
      }
    >
      {rows.map((times, index) => (
        <TimesRow
          key={index}
          times={times}
          onChange={(next) => setRows(rows.map((row, at) => (at === index ? next : row)))}
          onRemove={() => setRows(rows.filter((_row, at) => at !== index))}
        />
      ))}
      {rows.length === 0 && (
        <Notice icon="sleep" tone="muted" title={t('hours.off')} text={t('hours.offMeaning')} />
      )}
      <Button
        look="quiet"
        icon="plus"
        label={t('hours.add')}
        onPress={() => setRows([...rows, rows.length > 0 ? AFTERNOON : EVENING])}
      />
      <Field label={t('hours.copy')}>
        <View className="flex-row flex-wrap gap-x-1">
          {WEEKDAYS.filter((day) => day !== weekday).map((day) => (
            <Chip
              key={day}
              label={weekdayName(format, day, 'short')}
              isSelected={days.includes(day)}
              onPress={() =>
                setDays(days.includes(day) ? days.filter((each) => each !== day) : [...days, day])
              }
            />
          ))}
        </View>
      </Field>
    </Sheet>
  );
}
