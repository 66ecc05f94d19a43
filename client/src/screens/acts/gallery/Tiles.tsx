import { coverOf, type Media } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { askToConfirm, Icon, Picture, Tappable, Text } from '../../../components';
import { useAction } from '../../../services/core/actions';
import { TileSheet } from './TileSheet';

export function Tiles({ gallery }: { gallery: Media[] }): ReactNode {
  const { t } = useTranslation('acts');
  const [openId, setOpenId] = useState<string>();
  const remove = useAction('acts', 'removeMedia');
  const open = gallery.find(({ id }) => id === openId);
  const { coverKey } = coverOf(gallery);
  const askToDelete = async (mediaId: string): Promise<void> => {
    const isConfirmed = await askToConfirm({
      title: t('media.deleteTitle'),
      body: t('media.deleteBody'),
      confirmLabel: t('media.deleteConfirm'),
    });
    if (!isConfirmed) return;
    setOpenId(undefined);
    remove.mutate({ mediaId });
  };

  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {gallery.map(({ id, kind, key, thumbKey }, index) => {
        const isCover = key === coverKey;
        const isLeaving = remove.isPending && remove.variables.mediaId === id;
        const name = `${t(`media.${kind}`)} ${index + 1}`;
        return (
          <Tappable
            key={id}
            aria-label={isCover ? `${name}, ${t('media.cover')}` : name}
            disabled={isLeaving}
            onPress={() => setOpenId(id)}
            className={`w-1/2 p-1.5 ${isLeaving ? 'opacity-40' : ''}`}
          >
            <Picture
              mediaKey={thumbKey ?? (kind === 'photo' ? key : null)}
              className="aspect-square items-start justify-end rounded-card p-2"
            >
              <View className="absolute right-2 top-2 rounded-full bg-scrim p-1">
                <Icon name="dots-horizontal" size={20} tone="white" />
              </View>
              {(isCover || kind === 'video') && (
                <View className="flex-row items-center gap-1 rounded-full bg-night px-2.5 py-1">
                  <Icon name={isCover ? 'star' : 'play'} size={14} tone="white" />
                  <Text variant="label" tone="white">
                    {t(isCover ? 'media.cover' : 'media.video')}
                  </Text>
                </View>
              )}
            </Picture>
          </Tappable>
        );
      })}
      {open && (
        <TileSheet
          item={open}
          gallery={gallery}
          onClose={() => setOpenId(undefined)}
          onDelete={() => askToDelete(open.id)}
        />
      )}
    </View>
  );
}
