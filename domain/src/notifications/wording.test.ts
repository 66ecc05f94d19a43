import { expect, test } from 'vitest';
import { createFormat } from '../core';
import { notices } from './catalogue';
import { wordNotification } from './wording';

const format = createFormat('de', 'Europe/Berlin');

test("a notification is worded in the reader's language, and a name stays text", () => {
  const notification = { kind: 'newMessage', details: { name: '{{name}} $& <b>' } };
  expect(wordNotification(notification, 'de', format)).toEqual({
    topic: 'messages',
    title: 'Neue Nachricht',
    body: '{{name}} $& <b> hat dir geschrieben.',
  });
});

test('an unknown kind has no words', () => {
  expect(wordNotification({ kind: 'fromTheFuture', details: {} }, 'en', format)).toBeNull();
});

test.each(Object.entries(notices))(
  '%s has the same gaps in both languages',
  (_kind, { en, de }) => {
    const gapsIn = (texts) => new Set(texts.join().match(/{{\w+}}/g));
    expect(gapsIn(de)).toEqual(gapsIn(en));
  },
);
