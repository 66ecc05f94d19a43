import type { Request, RequestHandler } from 'express';

const RECONNECT_TIMEOUT_MS = 10_000;

/**
 * Ends the WebChannel session of a client whose stream closes and isn't reopened. The emulator would
 * keep evaluating that session's listeners on every write, and slow down with each closed page.
 */
export function terminateAbandonedSessions(emulatorUrl: string): RequestHandler {
  const latestStreams = new Map<string, Request>();

  function terminateUnlessReopened(sessionId: string, stream: Request): void {
    if (latestStreams.get(sessionId) !== stream) return;
    latestStreams.delete(sessionId);
    const query = new URLSearchParams({ VER: '8', SID: sessionId, TYPE: 'terminate' });
    // It fails if the emulator has stopped meanwhile.
    fetch(`${emulatorUrl}${stream.path}?${query}`).catch(() => undefined);
  }

  return (request, response, next) => {
    const { SID: sessionId, RID: requestId } = request.query;
    // WebChannel marks its server-to-client stream with RID=rpc.
    if (requestId === 'rpc' && typeof sessionId === 'string') {
      latestStreams.set(sessionId, request);
      response.once('close', () =>
        setTimeout(() => terminateUnlessReopened(sessionId, request), RECONNECT_TIMEOUT_MS).unref(),
      );
    }
    next();
  };
}
