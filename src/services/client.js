export const SLOW_CALL = 10_000;

/** For calls that nobody is waiting on, which must also get through on a very slow connection. */
export const PATIENT = { timeout: 120_000 };

/** A failure with a `code` that the app can translate, and for a refusal the server's `status` and `problems`. */
export const failure = (code, details) => Object.assign(new Error(code), { code }, details);

const underway = new Set();

/** Makes every call that is under way fail as `offline` now. */
export const abortCalls = () => underway.forEach((aborter) => aborter.abort());

function refusalOf(status, body) {
  if (typeof body?.code === 'string') return failure(body.code, { ...body, status });
  // Only a proxy's size limit speaks for the server. Any other page is a portal's or a gateway's, and means no reply.
  return status === 413 ? failure('too_large', { status }) : failure('offline');
}

/**
 * Makes `call(method, path, body?, { timeout }?)`, which gives the server's JSON or throws a `failure`.
 * `onUnauthorized(code, token)` hears of each token that the server refuses.
 */
export function createClient({ baseUrl, getToken, onUnauthorized, send = (...request) => fetch(...request) }) {
  return async (method, path, body, { timeout = SLOW_CALL } = {}) => {
    const token = getToken();
    const aborter = new AbortController();
    const timer = setTimeout(() => aborter.abort(), timeout);
    underway.add(aborter);
    let response;
    let reply;
    try {
      response = await send(baseUrl + path, {
        method,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(body && { 'Content-Type': 'application/json' }),
        },
        body: body && JSON.stringify(body),
        signal: aborter.signal,
      });
      reply = response.status === 204 ? {} : await response.json();
    } catch {
      throw refusalOf(response?.status);
    } finally {
      clearTimeout(timer);
      underway.delete(aborter);
    }
    if (response.ok) return reply;
    const refusal = refusalOf(response.status, reply);
    if (token && ['unauthorized', 'account_deleted'].includes(refusal.code)) onUnauthorized(refusal.code, token);
    throw refusal;
  };
}
