import { describe, expect, test } from 'vitest';

/**
 * What a PushSender must do. `registerDevice()` returns a new device's token, and
 * `listPushesTo(token)` the pushes delivered to that device.
 */
export function describePushSender(name, { sender, registerDevice, listPushesTo }) {
  const content = { title: 'Grüße 🎧', body: '<b>Nova</b> & Co', path: '/bookings/abc' };

  describe(`${name}, as a PushSender`, () => {
    test('delivers the title, the body and the path unchanged', async () => {
      const token = await registerDevice();
      await sender.send({ ...content, token });
      expect(await listPushesTo(token)).toMatchObject([content]);
    });

    test('delivers to no other device', async () => {
      const [token, otherToken] = [await registerDevice(), await registerDevice()];
      await sender.send({ ...content, token });
      expect(await listPushesTo(otherToken)).toEqual([]);
    });
  });
}
