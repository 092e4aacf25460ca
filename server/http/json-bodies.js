/** Reads JSON as Fastify does, but takes an empty body for none: many clients label every request as JSON. */
export function readJsonBodies(app) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parse(request, body, done) : done(null, undefined),
  );
}
