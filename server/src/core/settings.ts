import { z } from 'zod';

export interface Settings {
  currency: string;
  /** How the app's own addresses begin. A provider may send people back only to these. */
  appUrls: string[];
  smtp?: { url: string; from: string };
}

const environmentSchema = z
  .object({
    FOOTLIGHT_CURRENCY: z
      .string()
      .regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 code, such as USD')
      .default('USD'),
    FOOTLIGHT_WEB_URL: z.url({ protocol: /^https?$/ }).optional(),
    FOOTLIGHT_SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    FOOTLIGHT_MAIL_FROM: z.string().optional(),
  })
  .refine((environment) => !environment.FOOTLIGHT_SMTP_URL || environment.FOOTLIGHT_MAIL_FROM, {
    path: ['FOOTLIGHT_MAIL_FROM'],
    error: 'Required with FOOTLIGHT_SMTP_URL',
  });

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) throw new Error(`Invalid environment variables:\n${z.prettifyError(error)}`);
  const { FOOTLIGHT_WEB_URL: webUrl, FOOTLIGHT_SMTP_URL: url, FOOTLIGHT_MAIL_FROM: from } = data;
  return {
    currency: data.FOOTLIGHT_CURRENCY,
    appUrls: ['footlight://', ...(webUrl ? [`${new URL(webUrl).origin}/`] : [])],
    smtp: url && from ? { url, from } : undefined,
  };
}
