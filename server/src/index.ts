import { initializeApp } from 'firebase-admin/app';
import { createSmtpMailer } from './adapters/smtpMailer';
import { readSettings } from './core/settings';
import { createFunctions } from './createFunctions';

const settings = readSettings(process.env);
const { smtp } = settings;

// An operator adds their payments, payouts, push and media adapters to `ports`.
module.exports = createFunctions({
  app: initializeApp(),
  settings,
  ports: { mailer: smtp && createSmtpMailer(smtp.url, smtp.from) },
});
