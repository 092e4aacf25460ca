import { gunzipSync } from 'node:zlib';

export const replyOf = (status, text) => ({ status, ok: status < 300, json: async () => JSON.parse(text), text });

export const PORTAL_PAGE = '<html><body>Sign in to use this network</body></html>';

export const noNetwork = async () => Promise.reject(new TypeError('Network request failed'));

/** The client's `send`, straight into a server in this process. `bytes` of a reply is its body's size on the wire. */
export const wireTo =
  (server, extraHeaders) =>
  async (url, { method, headers, body }) => {
    const reply = await server.app.inject({ method, url, payload: body, headers: { ...headers, ...extraHeaders } });
    const bytes = reply.headers['content-encoding'] ? gunzipSync(reply.rawPayload) : reply.rawPayload;
    return { ...replyOf(reply.statusCode, bytes.toString()), bytes: reply.rawPayload.length };
  };
