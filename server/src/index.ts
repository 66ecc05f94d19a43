import { initializeApp } from 'firebase-admin/app';
import { createSmtpMailer } from './adapters/smtpMailer';
import { readSettings } from './core/settings';
import { createFunctions } from './createFunctions';

const smtpUrl = process.env.FOOTLIGHT_SMTP_URL;
const mailFrom = process.env.FOOTLIGHT_MAIL_FROM;

// An operator adds their payments, payouts, push and media adapters to `ports`.
module.exports = createFunctions({
  app: initializeApp(),
  settings: readSettings(process.env),
  ports: { mailer: smtpUrl && mailFrom ? createSmtpMailer(smtpUrl, mailFrom) : undefined },
});
