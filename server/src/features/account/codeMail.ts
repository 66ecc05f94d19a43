import { CODE_LIFETIME, MINUTE, type Language } from '@footlight/domain';
import type { Mail } from '../../ports';

export function codeMail(to: string, code: string, language: Language): Mail {
  const minutes = CODE_LIFETIME / MINUTE;
  const words = {
    en: {
      subject: `${code} is your Footlight code`,
      text: `Enter ${code} in Footlight to sign in. It works once, for ${minutes} minutes.\n\nNobody from Footlight will ask you for it. If you didn't ask for a code, you can ignore this email.`,
    },
    de: {
      subject: `${code} ist dein Footlight-Code`,
      text: `Gib ${code} in Footlight ein, um dich anzumelden. Der Code gilt einmal und ${minutes} Minuten lang.\n\nNiemand von Footlight wird dich danach fragen. Wenn du keinen Code angefordert hast, kannst du diese E-Mail ignorieren.`,
    },
  };
  return { to, ...words[language] };
}
