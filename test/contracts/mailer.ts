import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

const createAddress = (suffix = '') => `${randomUUID()}${suffix}@footlight.test`;

/** What a Mailer must do. `listMailsTo(address)` returns the mails delivered to that address. */
export function describeMailer(name, { mailer, listMailsTo }) {
  describe(`${name}, as a Mailer`, () => {
    test.each([
      ['a sign-in code', '123456 is your Footlight code', 'Enter 123456.\n\nIt works once.'],
      ['non-ASCII text', 'Grüße 🎧', 'Schöne Grüße aus São Paulo 🎶'],
      ['markup, as text', '<b>Hello</b>', '<a href="footlight://x">&amp;</a>'],
      ['a line of one dot, and a long line', 'Lines', `Before\n.\n${'x'.repeat(2000)}`],
    ])('delivers %s unchanged', async (_description, subject, text) => {
      const mail = { to: createAddress(), subject, text };
      await mailer.send(mail);
      expect(await listMailsTo(mail.to)).toMatchObject([mail]);
    });

    test('delivers to an address with a plus sign and an apostrophe', async () => {
      const to = createAddress("+o'neil");
      await mailer.send({ to, subject: 'Hello', text: 'Hello' });
      expect(await listMailsTo(to)).toHaveLength(1);
    });

    test('a line break in the subject adds no recipient', async () => {
      const [to, otherAddress] = [createAddress(), createAddress()];
      await mailer.send({ to, subject: `Hello\r\nBcc: ${otherAddress}`, text: 'Hello' });
      expect(await listMailsTo(to)).toHaveLength(1);
      expect(await listMailsTo(otherAddress)).toEqual([]);
    });
  });
}
