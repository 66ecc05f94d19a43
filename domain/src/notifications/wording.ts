import type { Language } from '../account/records';
import type { Format } from '../core';
import { notices } from './catalogue';
import type { AppNotification, Notices, NoticeTopic } from './records';

export interface WordedNotification {
  topic: NoticeTopic;
  title: string;
  body: string;
}

/** Null for a kind that this version of the app doesn't know. */
export function wordNotification(
  { kind, details }: Pick<AppNotification, 'kind' | 'details'>,
  language: Language,
  format: Format,
): WordedNotification | null {
  const wording = (notices as Notices)[kind];
  if (!wording) return null;
  const words = format.details(details);
  const fill = (text: string): string =>
    text.replace(/{{(\w+)}}/g, (_gap, name: string) => words[name] ?? '');
  const [title, body] = wording[language];
  return { topic: wording.topic, title: fill(title), body: fill(body) };
}
