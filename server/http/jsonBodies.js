import { ApiError } from '../errors.js';

const notJson = () => new ApiError(400, 'invalid_input', 'body: Must be sent with Content-Type: application/json');

/** Reads JSON as Fastify does, but takes an empty body for none: many clients give every request a content type. */
export function readJsonBodies(app) {
  const accept = (type, parse) =>
    app.addContentTypeParser(type, { parseAs: 'string' }, (request, body, done) =>
      body ? parse(request, body, done) : done(null, undefined),
    );
  app.removeAllContentTypeParsers();
  accept('application/json', app.getDefaultJsonParser('error', 'error'));
  accept('*', (request, body, done) => done(notJson()));
}
