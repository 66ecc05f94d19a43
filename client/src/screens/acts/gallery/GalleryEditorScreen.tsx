import { ACT_LIMITS, actsRefusal, MAX_VIDEO_BYTES, MAX_VIDEO_SECONDS } from '@footlight/domain';
import { VideoExportPreset } from 'expo-image-picker';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorNotice,
  ListGroup,
  Loaded,
  Notice,
  Screen,
  Text,
} from '../../../components';
import { useGalleryUploads } from '../../../services/acts/galleryUploads';

import { useWrite } from '../../../services/core/actions';
import { usePublicGallery } from '../../../services/discover/profile';
import { pickMedia } from '../../media/pickMedia';
import { WithAct } from '../WithAct';
import { Tiles } from './Tiles';
import { UploadRow } from './UploadRow';

const limit = ACT_LIMITS.mediaItems;

function GalleryEditor({ actId }: { actId: string }): ReactNode {
  const { t } = useTranslation('acts');
  const gallery = usePublicGallery(actId);
  const { uploads, add } = useGalleryUploads();
  const used = gallery.data?.length ?? 0;
  const room = limit - used - uploads.filter(({ error }) => !error).length;
  const choose = useWrite(
    async () => {
      const assets = await pickMedia('library', {
        mediaTypes: ['images', 'videos'],
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: room,
        // iOS: H.264 plays on every device and keeps a minute under the size limit; HEVC or 4K may not.
        videoExportPreset: VideoExportPreset.H264_1280x720,
        shouldDownloadFromNetwork: true,
      });
      add(assets.slice(0, room));
      if (assets.length > room) throw actsRefusal('galleryFull', { limit });
    },
    { showsOwnError: true },
  );
  return (
    <Screen
      title={t('media.title')}
      actions={
        used > 0 && (
          <Text variant="label" tone="muted" tabular className="pr-1">
            {t('media.used', { used, limit })}
          </Text>
        )
      }
      footer={
        <>
          <ErrorNotice error={choose.error} />
          <Button
            needsNetwork
            icon="plus"
            label={t('media.add')}
            disabled={room <= 0 && t('errors.galleryFull', { limit })}
            onPress={choose.mutate}
          />
        </>
      }
    >
      {uploads.length > 0 && (
        <ListGroup>
          {uploads.map((upload) => (
            <UploadRow key={upload.id} upload={upload} />
          ))}
        </ListGroup>
      )}
      <Loaded
        source={gallery}
        empty={
          uploads.length === 0 && (
            <EmptyState
              icon="image-multiple"
              title={t('media.emptyTitle')}
              body={t('media.emptyBody')}
            />
          )
        }
      >
        {(items) => <Tiles gallery={items} />}
      </Loaded>
      <Notice
        icon="shield-check"
        text={t('media.limits', {
          limit,
          seconds: MAX_VIDEO_SECONDS,
          megabytes: MAX_VIDEO_BYTES / 2 ** 20,
        })}
      />
    </Screen>
  );
}

export function GalleryEditorScreen(): ReactNode {
  const { t } = useTranslation('acts');
  return <WithAct title={t('media.title')}>{({ id }) => <GalleryEditor actId={id} />}</WithAct>;
}
