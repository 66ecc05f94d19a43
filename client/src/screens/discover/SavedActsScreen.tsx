import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, Loaded, LongList, Notice, Screen, Skeleton } from '../../components';
import { useAccount } from '../../provider/account';
import { useAnswer } from '../../services/core/actions';
import { useSetSaved } from '../../services/discover/saved';
import { useSearchArea } from '../../services/places/area';
import { useAppNavigation } from '../navigation';
import { ActCard } from './cards/ActCard';

export function SavedActsScreen(): ReactNode {
  const { t } = useTranslation('discover');
  const navigation = useAppNavigation();
  const { savedActIds } = useAccount();
  const saved = useAnswer('discover', 'saved', { near: useSearchArea()?.point });
  const setSaved = useSetSaved();
  const unlistedIds = saved.data?.unlistedIds.filter((id) => savedActIds.includes(id)) ?? [];

  const unlisted = (
    <View className="gap-1 pt-3">
      <Notice
        icon="pause-circle-outline"
        title={t('saved.unlisted', { count: unlistedIds.length })}
        text={t('saved.unlistedHint')}
      />
      <Button
        look="link"
        needsNetwork
        label={t('saved.forget')}
        onPress={() => setSaved.mutate({ actIds: unlistedIds, isSaved: false })}
      />
    </View>
  );
  const empty = (
    <EmptyState
      icon="heart-outline"
      title={t('saved.emptyTitle')}
      body={t('saved.emptyBody')}
      action={{
        label: t('findActs'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
      }}
    />
  );
  return (
    <Screen title={t('saved.title')} scrolls={false}>
      <Loaded source={saved} skeleton={<Skeleton heights={[270, 270]} className="px-4" />}>
        {({ acts }) => {
          const listedActs = acts.filter(({ id }) => savedActIds.includes(id));
          if (listedActs.length === 0 && unlistedIds.length === 0) return empty;
          return (
            <LongList
              data={listedActs}
              renderItem={({ item }) => <ActCard act={item} />}
              ListFooterComponent={unlistedIds.length > 0 ? unlisted : null}
            />
          );
        }}
      </Loaded>
    </Screen>
  );
}
