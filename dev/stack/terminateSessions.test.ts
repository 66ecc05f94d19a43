import { EventEmitter } from 'node:events';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { terminateAbandonedSessions } from './terminateSessions';

const EMULATOR_URL = 'http://127.0.0.1:7403';

let middleware;

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal('fetch', vi.fn().mockResolvedValue(new Response()));
  middleware = terminateAbandonedSessions(EMULATOR_URL);
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

function sendRequest(query) {
  const response = new EventEmitter();
  middleware({ path: '/Listen/channel', query }, response, () => undefined);
  return response;
}

test('a session whose stream stays closed is terminated', () => {
  sendRequest({ SID: 's1', RID: 'rpc' }).emit('close');
  vi.runAllTimers();
  expect(fetch).toHaveBeenCalledExactlyOnceWith(
    `${EMULATOR_URL}/Listen/channel?VER=8&SID=s1&TYPE=terminate`,
  );
});

test('a session whose stream is reopened is kept', () => {
  sendRequest({ SID: 's1', RID: 'rpc' }).emit('close');
  sendRequest({ SID: 's1', RID: 'rpc' });
  vi.runAllTimers();
  expect(fetch).not.toHaveBeenCalled();
});

test('a session is kept when a request other than its stream ends', () => {
  sendRequest({ SID: 's1', RID: '1234' }).emit('close');
  vi.runAllTimers();
  expect(fetch).not.toHaveBeenCalled();
});
