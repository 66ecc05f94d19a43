import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice, Text } from '../../components';
import { useIsOnline } from '../../provider/online';
import { useAppNavigation, type ScreenProps } from '../navigation';
import { LookUpSection } from '../support/lookUp/LookUpSection';
import { AuditSection } from './AuditSection';
import type { ConsoleSection } from './ConsoleSection';
import { Overview } from './Overview';
import { QUEUE_SECTIONS } from './queueSections';
import { Sidebar } from './Sidebar';
import { useIsDesk } from './useIsDesk';

const OVERVIEW: ConsoleSection = {
  name: 'overview',
  icon: 'view-dashboard-outline',
  Body: Overview,
};

const SECTIONS: ConsoleSection[] = [
  OVERVIEW,
  ...QUEUE_SECTIONS,
  { name: 'lookUp', icon: 'magnify', Body: LookUpSection },
  { name: 'audit', icon: 'history', Body: AuditSection },
];

export default function Console({ route: { params } }: ScreenProps<'Admin'>): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useAppNavigation();
  const isDesk = useIsDesk();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const section = SECTIONS.find(({ name }) => name === params?.section) ?? OVERVIEW;
  return (
    <View
      className={`flex-1 bg-canvas ${isDesk ? 'flex-row' : ''}`}
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <Sidebar sections={SECTIONS} selected={section} />
      <View className={`flex-1 ${isDesk ? 'px-2 pt-2' : ''}`}>
        <View className="gap-3 p-4">
          <Text variant="title">{t(`sections.${section.name}`)}</Text>
          {!isOnline && (
            <Notice icon="cloud-off-outline" tone="ink" title={t('common:errors.offline')} />
          )}
        </View>
        <section.Body
          key={section.name}
          selectedId={params?.id}
          onSelect={(id) => navigation.setParams({ section: section.name, id })}
        />
      </View>
    </View>
  );
}
