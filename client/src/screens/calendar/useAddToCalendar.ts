import { calendarEntryOfEvent, calendarRefusal, type LiveEvent } from '@footlight/domain';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components';
import { useRuntime } from '../../provider/runtime';
import { useAppointmentsOf } from '../../services/calendar/appointments';
import { useCalendarTask } from '../../services/calendar/deviceExport';

export function useAddToCalendar(): (event: LiveEvent) => void {
  const { t } = useTranslation('calendar');
  const { calendar } = useRuntime().platform;
  const appointmentsOf = useAppointmentsOf();
  return useCalendarTask(async (event: LiveEvent) => {
    const [appointment] = appointmentsOf([calendarEntryOfEvent(event, 'ticket')]);
    const outcome = appointment && (await calendar.addOne(appointment));
    if (outcome === 'denied') throw calendarRefusal('denied');
    if (outcome === 'downloaded') toast.done(t('export.downloaded'));
  }).mutate;
}
