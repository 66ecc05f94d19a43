import { coverOf, type Media } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorNotice, IconButton, Picture, Sheet, Text } from '../../../components';
import { useReorderGallery } from '../../../services/acts/edits';

interface Props {
  item: Media;
  gallery: Media[];
  onDelete(): void;
  onClose(): void;
}

export function TileSheet({ item, gallery, onDelete, onClose }: Props): ReactNode {
  const { t } = useTranslation('acts');
  const reorder = useReorderGallery();
  const place = gallery.indexOf(item);
  const movedTo = (to: number): Media[] => {
    const others = gallery.filter((other) => other !== item);
    return [...others.slice(0, to), item, ...others.slice(to)];
  };
  return (
    <Sheet isOpen title={t(`media.${item.kind}`)} onClose={onClose}>
      <Picture
        mediaKey={item.kind === 'photo' ? item.key : item.thumbKey}
        fit="contain"
        className="aspect-[3/2] rounded-card"
      />
      <View className="flex-row items-center gap-2">
        <IconButton
          look="surface"
          icon="arrow-left"
          label={t('media.earlier')}
          disabled={place === 0}
          onPress={() => reorder.mutate(movedTo(place - 1))}
        />
        <Text variant="strong" aria-live="polite" className="flex-1 text-center">
          {t('media.place', { place: place + 1, total: gallery.length })}
        </Text>
        <IconButton
          look="surface"
          icon="arrow-right"
          label={t('media.later')}
          disabled={place === gallery.length - 1}
          onPress={() => reorder.mutate(movedTo(place + 1))}
        />
      </View>
      <ErrorNotice error={reorder.error} />
      {item.kind === 'photo' && coverOf(gallery).coverKey !== item.key && (
        <Button
          needsNetwork
          icon="star"
          label={t('media.makeCover')}
          onPress={() => reorder.mutate(movedTo(0), { onSuccess: onClose })}
        />
      )}
      <Button
        needsNetwork
        look="danger"
        icon="delete-outline"
        label={t('media.delete')}
        onPress={onDelete}
      />
    </Sheet>
  );
}
