import { File, Paths } from 'expo-file-system';
import { createVideoPlayer } from 'expo-video';
import { EventEmitter } from 'node:events';
import { media } from '../../client/src/platform/phone/media';

/** As on iOS: `replaceAsync` resolves before the status changes, and until then there are no frames. */
function mockPlayer(finalStatus) {
  const player = Object.assign(new EventEmitter(), {
    status: 'loading',
    release: jest.fn(),
    generateThumbnailsAsync: async () => (player.status === 'readyToPlay' ? ['frame'] : []),
    async replaceAsync() {
      setTimeout(() => {
        player.status = finalStatus;
        player.emit('statusChange', { status: finalStatus });
      });
    },
  });
  createVideoPlayer.mockReturnValue(player);
  return player;
}

test('a frame is read once the video has loaded', async () => {
  mockPlayer('readyToPlay');
  expect(await media.videoFrame('file:///clip.mp4', 1)).toBe('frame');
});

test('the player is released when the video fails to load', async () => {
  const player = mockPlayer('error');
  await expect(media.videoFrame('file:///clip.mp4', 1)).rejects.toThrow('failed to load');
  expect(player.release).toHaveBeenCalled();
});

test("the coordinates in a picked video's header are zeroed", async () => {
  const createHeader = (coordinates) => `\0\0\0\x1amoov${coordinates}/`;
  const file = new File(Paths.cache, 'clip.mp4');
  file.create();
  file.write(createHeader('+30.2672-097.7431'));
  await media.videoWithoutLocation(file.uri);
  expect(await file.text()).toBe(createHeader('+00.0000-000.0000'));
});
