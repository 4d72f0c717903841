import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { accountEndpoints } from '../accounts/account-endpoints';
import type { Backend } from '../backend';
import { contactEndpoints } from '../contact/contact-endpoints';
import { heightEndpoints } from '../heights/height-endpoints';
import { SERVER_LIMITS } from '../limits';
import { premiumEndpoints } from '../premium/premium-endpoints';
import { roadEndpoints } from '../roads/road-endpoints';
import { routeEndpoints } from '../routes/route-endpoints';
import { shareEndpoints } from '../shares/share-endpoints';
import { serveAppLinks } from './app-links';
import { closePromptly } from './close-promptly';
import { configEndpoints } from './config-endpoints';
import type { Api } from './endpoints';
import { tidyForwardedAddresses } from './forwarded-addresses';
import { healthEndpoints } from './health-endpoints';
import { limitRate } from './limit-rate';
import { localGuard } from './local-guard';
import { replyWithError } from './reply-with-error';
import { securityHeaders } from './security-headers';
import { serveWebApp } from './web-app';

const ENDPOINTS = [
  healthEndpoints,
  configEndpoints,
  accountEndpoints,
  routeEndpoints,
  shareEndpoints,
  premiumEndpoints,
  contactEndpoints,
  roadEndpoints,
  heightEndpoints,
];

/** The whole HTTP server, not yet listening. Closing it closes the backend. */
export async function buildApp(backend: Backend): Promise<FastifyInstance> {
  const { settings, log } = backend;
  const app = Fastify({
    bodyLimit: SERVER_LIMITS.bodyBytes,
    trustProxy: settings.trustProxy ?? false,
    requestTimeout: 60_000,
    // That refusal is not in the contract's form, and the database is still open.
    return503OnClosing: false,
    // A share token of any length is simply unknown.
    routerOptions: { maxParamLength: 16_384 },
    frameworkErrors: replyWithError(log),
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(replyWithError(log));
  app.decorateRequest('account');
  acceptOnlyJson(app);
  closePromptly(app);
  app.addHook('onClose', async () => {
    await backend.outbox?.close();
    await backend.db.destroy();
    backend.map.close();
  });

  await app.register(helmet, securityHeaders(settings));
  await app.register(rateLimit, { global: false });
  if (settings.localMode) app.addHook('onRequest', localGuard(settings));
  if (settings.trustProxy) app.addHook('onRequest', tidyForwardedAddresses);

  app.register(
    async (api: Api) => {
      api.addHook('onRequest', async (_request, reply) => {
        reply.header('cache-control', 'no-store');
      });
      api.addHook('onRequest', limitRate(api, settings, 'all'));
      for (const addEndpoints of ENDPOINTS) addEndpoints(api, backend);
    },
    { prefix: '/api' },
  );
  app.register(backend.map.plugin);
  serveAppLinks(app, settings);
  await serveWebApp(app, settings.webDir);
  return app;
}

/** Many clients name JSON on every request, so an empty body is no body. */
function acceptOnlyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body ? parse(request, body, done) : done(null)),
  );
}
