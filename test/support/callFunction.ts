import { STANDALONE_ACTIONS } from '@footlight/domain';

/** Runs a callable function as the runtime does once it has checked the caller's token. */
export function callFunction(callable, data, { uid = null, forwardedFor = [] } = {}) {
  const rawBody = Buffer.from(JSON.stringify({ data }));
  const rawRequest = { rawBody, ip: forwardedFor[0], ips: forwardedFor };
  return callable.run({ data, auth: uid ? { uid } : undefined, rawRequest });
}

/** Calls `actionPath`, such as `chat.send`, through the function that the app would use. */
export function callAction(functions, actionPath, input, caller) {
  const [feature, action] = actionPath.split('.');
  return STANDALONE_ACTIONS.includes(action)
    ? callFunction(functions[action], input, caller)
    : callFunction(functions[feature], { action, input }, caller);
}

/** The refusal that the app would receive, or null if `call` succeeds. */
export function getRefusal(call) {
  return call.then(
    () => null,
    ({ details }) => details,
  );
}
