import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { authenticate } from './accounts/sessions.js';
import { notFound } from './errors.js';
import { handleError } from './http/error-handler.js';

// Each is a Fastify plugin, which finds `database`, `clock` and `settings` on its instance.
const FEATURES = [
  // Add a feature's routes here.
];

/** The whole HTTP server, not yet listening. `clock()` gives the time in milliseconds, and nothing else is asked. */
export async function buildApp({ database, settings, clock = () => Date.now(), logStream }) {
  const app = Fastify({ logger: { level: settings.logLevel, stream: logStream }, trustProxy: settings.trustProxy });
  app.decorate('database', database).decorate('clock', clock).decorate('settings', settings);
  app.decorateRequest('user', null);
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) => handleError(notFound(), request, reply));
  app.addHook('onRequest', authenticate);
  app.get('/health', { config: { isPublic: true } }, async () => ({ status: 'ok' }));
  for (const feature of FEATURES) app.register(feature);
  return app;
}
