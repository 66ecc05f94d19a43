import { chromium } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { CROWD, glow, LIGHTS } from '../dev/seed/art/backdrops';
import { CHROMIUM_FLAGS, chromiumPath } from '../dev/stack/chromium';
import { fromRoot } from './root';

const imageOf = (shapes: string): string =>
  `data:image/svg+xml,${encodeURIComponent(`<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">${shapes}</svg>`)}`;

// Runs in the page: six seconds of sweeping lights over a crowd.
const RECORD = `(async () => {
  const [room, crowd] = document.images;
  const canvas = document.querySelector('canvas');
  const pen = canvas.getContext('2d');
  pen.scale(0.6, 0.6);
  setInterval(() => {
    const seconds = performance.now() / 1000;
    pen.drawImage(room, 0, 0);
    pen.fillStyle = '#7df0d099';
    for (let bar = 0; bar < 17; bar++) {
      const level = 4 + 7 * Math.abs(Math.sin(seconds * 3 + bar * bar));
      for (let step = 0; step < level; step++) pen.fillRect(12 + bar * 70, 760 - step * 42, 56, 30);
    }
    pen.fillStyle = '#ffffff30';
    for (let lamp = 0; lamp < 5; lamp++) {
      const foot = 600 + 520 * Math.sin(seconds * 1.2 + lamp * 1.9);
      pen.fill(new Path2D('M' + (70 + lamp * 258) + ' 0h28L' + (foot + 150) + ' 800h-300z'));
    }
    pen.drawImage(crowd, 0, 22 * Math.abs(Math.sin(seconds * 6.4)));
  }, 40);
  const recorder = new MediaRecorder(canvas.captureStream(25), { mimeType: 'video/mp4;codecs=avc1', videoBitsPerSecond: 350000 });
  const recorded = new Promise((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)));
  recorder.start();
  setTimeout(() => recorder.stop(), 6000);
  return [...new Uint8Array(await (await recorded).arrayBuffer())];
})()`;

/** The result is committed, so that seeding needs no browser. */
async function record(): Promise<void> {
  const browser = await chromium.launch({ executablePath: chromiumPath(), args: CHROMIUM_FLAGS });
  try {
    const page = await browser.newPage();
    await page.setContent(
      `<canvas width="720" height="480"></canvas><img src="${imageOf(glow(LIGHTS.violet))}"><img src="${imageOf(CROWD)}">`,
    );
    await writeFile(
      fromRoot('dev/seed/art/showreel.mp4'),
      Buffer.from(await page.evaluate<number[]>(RECORD)),
    );
  } finally {
    await browser.close();
  }
}

void record();
