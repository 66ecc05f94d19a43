import type { Mail, Mailer } from '../../../server/src/ports';

export class LocalMailbox implements Mailer {
  readonly state: { mails: Mail[] } = { mails: [] };
  onMail?: (mail: Mail) => void;

  async send(mail: Mail): Promise<void> {
    this.state.mails.unshift(mail);
    this.onMail?.(mail);
  }

  /** Newest first. */
  async sentTo(address: string): Promise<Mail[]> {
    return this.state.mails.filter((mail) => mail.to === address);
  }
}
