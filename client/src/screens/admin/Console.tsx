import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice, Text } from '../../components';
import { useIsOnline } from '../../provider/online';
import { consoleSections as bookings } from '../bookings/consoleSections';
import { useAppNavigation, type ScreenProps } from '../navigation';
import { consoleSections as payments } from '../payments/consoleSections';
import { consoleSections as support } from '../support/consoleSections';
import { consoleSections as verification } from '../verification/consoleSections';
import { auditSection } from './AuditSection';
import { Sidebar } from './Sidebar';
import { useIsDesk } from './useIsDesk';

const SECTIONS = [...verification, ...bookings, ...payments, ...support, auditSection].sort(
  (a, b) => Number(b.name === 'overview') - Number(a.name === 'overview'),
);

export default function Console({ route: { params } }: ScreenProps<'Admin'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDesk = useIsDesk();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const open = SECTIONS.find(({ name }) => name === params?.section) ?? SECTIONS[0] ?? auditSection;
  return (
    <View
      className={`flex-1 bg-canvas ${isDesk ? 'flex-row' : ''}`}
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <Sidebar sections={SECTIONS} open={open} />
      <View className={`flex-1 ${isDesk ? 'px-2 pt-2' : ''}`}>
        <View className="gap-3 p-4">
          <Text variant="title">{open.title()}</Text>
          {!isOnline && <Notice icon="cloud-off-outline" tone="ink" title={t('errors.offline')} />}
        </View>
        <open.Body
          key={open.name}
          selectedId={params?.id}
          onSelect={(id) => navigation.setParams({ section: open.name, id })}
        />
      </View>
    </View>
  );
}
