import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice, Screen, Text } from '../../components';
import { useIsOnline } from '../../provider/online';
import { useAppNavigation, type ScreenProps } from '../navigation';
import type { ConsoleSection } from './ConsoleSection';
import { Overview } from './Overview';
import { QUEUE_SECTIONS, TOOL_SECTIONS } from './sections';
import { Sidebar } from './Sidebar';
import { useIsDesk } from './useIsDesk';

const OVERVIEW: ConsoleSection = {
  name: 'overview',
  icon: 'view-dashboard-outline',
  Body: Overview,
};
const SECTIONS = [OVERVIEW, ...QUEUE_SECTIONS, ...TOOL_SECTIONS];

export default function Console({ route: { params } }: ScreenProps<'Admin'>): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useAppNavigation();
  const isDesk = useIsDesk();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const section = SECTIONS.find(({ name }) => name === params?.section) ?? OVERVIEW;
  const title = t(`sections.${section.name}`);
  const body = (
    <section.Body
      key={section.name}
      selectedId={params?.id}
      onSelect={(id) => navigation.setParams({ section: section.name, id })}
    />
  );

  // Without a sidebar, Back goes from a record to its list, and from there to the overview.
  const goUp = (): void =>
    navigation.setParams({ section: params?.id ? section.name : undefined, id: undefined });

  if (!isDesk)
    return (
      <Screen
        scrolls={false}
        title={section === OVERVIEW ? t('title') : title}
        onBack={section === OVERVIEW ? undefined : goUp}
      >
        {body}
      </Screen>
    );
  return (
    <View
      className="flex-1 flex-row bg-canvas"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <Sidebar sections={SECTIONS} selected={section} />
      <View className="flex-1 px-2 pt-2">
        <View className="gap-3 p-4">
          <Text variant="title">{title}</Text>
          {!isOnline && (
            <Notice icon="cloud-off-outline" tone="ink" title={t('common:errors.offline')} />
          )}
        </View>
        {body}
      </View>
    </View>
  );
}
