import type { Appointment } from '@footlight/domain';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTheme } from '../../components';
import { useFormat } from '../../locales/format';
import type { CalendarMirror } from '../../platform/types/calendar';
import { useRuntime } from '../../provider/runtime';
import { useAppointmentsOf } from '../../services/calendar/appointments';
import { useCalendarTask, useMirrorSetting } from '../../services/calendar/deviceExport';
import { useCalendarEntries } from '../../services/calendar/entries';

function Following({ onChange }: { onChange(appointments: Appointment[]): void }): ReactNode {
  const { data, isLive } = useCalendarEntries(useFormat().timeZone);
  const appointmentsOf = useAppointmentsOf();
  // A saved copy may be out of date, so only the server's word adds or removes anything.
  const appointments = data && isLive ? appointmentsOf(data) : null;
  const content = JSON.stringify(appointments);
  const report = useEffectEvent(() => appointments && onChange(appointments));
  useEffect(() => void report(), [content]);
  return null;
}

function Mirroring({ mirror }: { mirror: CalendarMirror }): ReactNode {
  const { colors } = useTheme();
  const setting = useMirrorSetting(mirror);
  const sync = useCalendarTask(async (appointments: Appointment[]) => {
    if (setting.isStillOn()) await mirror.keepInStep(appointments, colors.accent);
  });
  return setting.isOn && <Following onChange={sync.mutate} />;
}

/** Draws nothing. While the export setting is on, it keeps the device's calendar in step. */
export function CalendarSync(): ReactNode {
  const { exporter } = useRuntime().platform.calendar;
  return exporter.kind === 'mirror' && <Mirroring mirror={exporter} />;
}
