import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Screen, Segments } from '../../components';
import { useAppNavigation } from '../navigation';
import { Agenda } from './Agenda';
import { MonthView } from './MonthView';
import { UnconfirmedBookingsRow } from './UnconfirmedBookingsRow';

const VIEWS = ['agenda', 'month'] as const;

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation(['calendar', 'common']);
  const navigation = useAppNavigation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('agenda');
  return (
    <Screen
      isTab
      scrolls={false}
      title={t('common:tabs.Calendar')}

      actions={
        <IconButton
          look="surface"
          icon="calendar-export"
          label={t('export.title')}
          onPress={() => navigation.navigate('CalendarExport')}
        />
      }
    >
      <View className="gap-3 px-4 pb-2 pt-1">
        <Segments<typeof view>
          value={view}
          onChange={setView}
          options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
        />
        <UnconfirmedBookingsRow />
      </View>
      {view === 'agenda' ? <Agenda /> : <MonthView />}
    </Screen>
  );
}
