import { CALENDAR_KINDS, type CalendarEntry } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import {
  Button,
  ChoiceRow,
  EmptyState,
  ListGroup,
  ListRow,
  Loaded,
  Notice,
  Screen,
  Skeleton,
  toast,
} from '../../components';
import { useFormat } from '../../locales/format';
import type { CalendarFile, CalendarMirror } from '../../platform/types/calendar';
import { useNow } from '../../provider/now';
import { useRuntime } from '../../provider/runtime';
import { useAppointmentsOf } from '../../services/calendar/appointments';
import { useCalendarTask, useMirrorSetting } from '../../services/calendar/deviceExport';
import { useCalendarEntries } from '../../services/calendar/entries';
import { KIND_LOOKS } from './KindLabel';

function MirrorSwitch({ mirror }: { mirror: CalendarMirror }): ReactNode {
  const { t } = useTranslation(['calendar', 'common']);
  const { isOn, change } = useMirrorSetting(mirror);
  return (
    <>
      <ListGroup>
        <ChoiceRow
          kind="switch"
          icon="calendar-sync"
          title={t('export.switch')}
          isChecked={isOn}
          disabled={change.isPending}
          onPress={() => change.mutate(!isOn)}
        />
      </ListGroup>
      {change.error?.reason === 'denied' && (
        <Button
          look="quiet"
          label={t('common:openSettings')}
          onPress={() => void Linking.openSettings()}
        />
      )}
    </>
  );
}

function DownloadButton({
  file,
  entries,
}: {
  file: CalendarFile;
  entries: CalendarEntry[];
}): ReactNode {
  const { t } = useTranslation('calendar');
  const appointmentsOf = useAppointmentsOf();
  const download = useCalendarTask(async () => {
    await file.download(appointmentsOf(entries));
    toast.done(t('export.downloaded'));
  });
  return (
    <Button
      icon="download"
      label={t('export.download', { count: entries.length })}
      isBusy={download.isPending}
      onPress={download.mutate}
    />
  );
}

export function CalendarExportScreen(): ReactNode {
  const { t } = useTranslation('calendar');
  const { exporter } = useRuntime().platform.calendar;
  const format = useFormat();
  const now = useNow();
  const source = useCalendarEntries(format.timeZone);
  const coming = source.data?.filter(({ kind, endAt }) => kind !== 'blocked' && endAt > now);
  return (
    <Screen
      title={t('export.title')}
      footer={
        exporter.kind === 'file' &&
        coming?.[0] && <DownloadButton file={exporter} entries={coming} />
      }
    >
      {exporter.kind === 'mirror' && <MirrorSwitch mirror={exporter} />}
      <Notice icon="calendar-export" text={t(`export.about.${exporter.kind}`)} />
      <Loaded
        source={{ ...source, data: coming }}
        skeleton={<Skeleton heights={[140]} />}
        empty={
          <EmptyState icon="calendar-star" title={t('export.emptyTitle')} body={t('emptyBody')} />
        }
      >
        {(entries) => (
          <ListGroup title={t('export.included')}>
            {CALENDAR_KINDS.map((kind) => {
              const [next, ...later] = entries.filter((entry) => entry.kind === kind);
              return (
                next && (
                  <ListRow
                    key={kind}
                    {...KIND_LOOKS[kind]}
                    title={t(`kinds.${kind}`)}
                    subtitle={t('export.next', { title: next.title, date: format.day(next.day) })}
                    value={t('export.dates', { count: later.length + 1 })}
                  />
                )
              );
            })}
          </ListGroup>
        )}
      </Loaded>
    </Screen>
  );
}
