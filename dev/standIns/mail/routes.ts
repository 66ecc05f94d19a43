import { Router } from 'express';
import { escapeHtml, page, type Site } from '../site';

export function mailRoutes({ standIns: { mailer } }: Site): Router {
  mailer.onMail = ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`);
  return Router().get('/mailbox', (_request, response) => {
    const mails = mailer.state.mails
      .slice(0, 50)
      .map(
        ({ to, subject, text }) =>
          `<section><small>To ${escapeHtml(to)}</small><h3>${escapeHtml(subject)}</h3><p>${escapeHtml(text)}</p></section>`,
      );
    response.set('Refresh', '5').send(page('Mailbox', mails.join('') || '<p>No mail yet.</p>'));
  });
}
