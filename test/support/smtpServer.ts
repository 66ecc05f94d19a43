import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';
import { LOOPBACK } from '../../dev/addresses';

export const REJECTED_ADDRESS = 'unknown@footlight.test';
const CREDENTIALS = { username: 'footlight', password: 'p@ss/word' };

/** A loopback SMTP server that requires a login. It stops when the test file ends. */
export async function startSmtpServer() {
  const mails = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      const isValid = username === CREDENTIALS.username && password === CREDENTIALS.password;
      callback(isValid ? null : new Error('Invalid login'), { user: username });
    },
    onRcptTo({ address }, _session, callback) {
      callback(address === REJECTED_ADDRESS ? new Error('No such mailbox') : null);
    },
    async onData(stream, { envelope }, callback) {
      const { subject, text } = await simpleParser(stream);
      const from = envelope.mailFrom.address;
      for (const { address: to } of envelope.rcptTo) {
        mails.push({ from, to, subject, text: text.trimEnd() });
      }
      callback();
    },
  });
  const listener = server.listen(0, LOOPBACK);
  await once(listener, 'listening');
  afterAll(() => new Promise((resolve) => server.close(resolve)));
  const login = `${CREDENTIALS.username}:${encodeURIComponent(CREDENTIALS.password)}`;
  return {
    url: `smtp://${login}@${LOOPBACK}:${listener.address().port}`,
    listMailsTo: async (address) => mails.filter(({ to }) => to === address),
  };
}
