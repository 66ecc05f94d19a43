import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { EmptyState, useMediaUrl } from '../../../components';

function Player({ uri, onRetry }: { uri: string; onRetry(): void }): ReactNode {
  const { t } = useTranslation(['discover', 'common']);
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  // Not in the player's setup: in a browser, nothing plays until the view is mounted.
  useEffect(() => {
    player.play();
  }, [player]);
  return status === 'error' ? (
    <EmptyState
      icon="video-off-outline"
      title={t('gallery.failedTitle')}
      body={t('gallery.failedBody')}
      action={{ label: t('common:retry'), onPress: onRetry }}
    />
  ) : (
    <VideoView
      player={player}
      nativeControls
      playsInline
      contentFit="contain"
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}

export function PlayingVideo({ mediaKey }: { mediaKey: string }): ReactNode {
  const { t } = useTranslation();
  const uri = useMediaUrl(mediaKey);
  const [tries, setTries] = useState(0);
  return (
    <View className="flex-1 justify-center">
      {uri ? (
        <Player key={tries} uri={uri} onRetry={() => setTries(tries + 1)} />
      ) : (
        <ActivityIndicator aria-label={t('loading')} />
      )}
    </View>
  );
}
