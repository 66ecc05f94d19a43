import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { CHROMIUM_FLAGS, chromiumPath } from '../../dev/stack/chromium';
import { fromRoot } from '../../scripts/root';

const [WIDTH, HEIGHT, FRAMES_A_SECOND] = [640, 480, 2];

/** A Chromium whose camera plays a video file. Call `show` before the page turns the camera on. */
export function fakeCamera(name) {
  // One file for each worker process, since repeats run in parallel.
  const videoPath = fromRoot('.local/camera', `${name}-${process.env.TEST_PARALLEL_INDEX}.y4m`);
  const flags = [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${videoPath}`,
  ];
  return {
    launchOptions: { executablePath: chromiumPath(), args: [...CHROMIUM_FLAGS, ...flags] },
    /** Holds a picture up to the camera and takes it away, over and over. */
    async show(picture, { heldSeconds, awaySeconds }) {
      const fitted = sharp(picture).resize(220, 220).flatten({ background: 'white' });
      const framed = fitted.extend({
        top: 130,
        bottom: 130,
        left: 210,
        right: 210,
        background: '#202020',
      });
      const held = await sharp(await framed.png().toBuffer())
        .extractChannel(0)
        .raw()
        .toBuffer();
      const away = Buffer.alloc(WIDTH * HEIGHT, 0x20);
      const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
      const frames = (light, seconds) =>
        Array(seconds * FRAMES_A_SECOND)
          .fill([Buffer.from('FRAME\n'), light, noColour])
          .flat();
      const header = Buffer.from(
        `YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FRAMES_A_SECOND}:1 Ip A1:1 C420jpeg\n`,
      );
      mkdirSync(dirname(videoPath), { recursive: true });
      writeFileSync(
        videoPath,
        Buffer.concat([header, ...frames(held, heldSeconds), ...frames(away, awaySeconds)]),
      );
    },
  };
}
