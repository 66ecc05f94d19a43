import { expect, test } from 'vitest';
import { LocalMailbox } from '../../dev/standIns/mail/LocalMailbox';
import { createSmtpMailer } from '../../server/src/adapters/smtpMailer';
import { REJECTED_ADDRESS, startSmtpServer } from '../support/smtpServer';
import { describeMailer } from './mailer';

const mailbox = new LocalMailbox();
const { url, listMailsTo } = await startSmtpServer();
const smtpMailer = createSmtpMailer(url, 'Footlight <hello@footlight.test>');
const mail = { to: 'sam@footlight.test', subject: 'Hello', text: 'Hello' };

describeMailer('The stand-in', { mailer: mailbox, listMailsTo: (to) => mailbox.sentTo(to) });
describeMailer('The SMTP adapter', { mailer: smtpMailer, listMailsTo });

test('the SMTP adapter sends from the configured address', async () => {
  await smtpMailer.send(mail);
  expect(await listMailsTo(mail.to)).toMatchObject([{ from: 'hello@footlight.test' }]);
});

test('the SMTP adapter rejects when the server refuses the recipient', async () => {
  await expect(smtpMailer.send({ ...mail, to: REJECTED_ADDRESS })).rejects.toThrow(
    'No such mailbox',
  );
});
