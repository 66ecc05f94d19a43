import { z } from 'zod';

export interface Settings {
  currency: string;
  /** How the app's own addresses begin. A provider may send people back only to these. */
  appUrls: string[];
}

const environmentSchema = z.object({
  FOOTLIGHT_CURRENCY: z
    .string()
    .regex(/^[A-Z]{3}$/)
    .default('USD'),
  FOOTLIGHT_WEB_URL: z.url().optional(),
});

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const { FOOTLIGHT_CURRENCY: currency, FOOTLIGHT_WEB_URL: webUrl } =
    environmentSchema.parse(environment);
  return { currency, appUrls: ['footlight://', ...(webUrl ? [`${new URL(webUrl).origin}/`] : [])] };
}
