import compress from '@fastify/compress';
import websocket from '@fastify/websocket';
import { limits } from '@guestlist/domain';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { handleError } from '../base/http/handle-errors';
import { failure } from '../base/http/http-error';
import { Router } from '../core/router';
import type { LiveSettings } from '../core/server/live-settings';
import type { Services } from '../core/services';
import { features } from './features';
import { serveAppLinks } from './app-links';
import { serveFrontEnds } from './front-ends';
import { serveInvitationPage } from './invitation-page';
import { setSecurityHeaders } from './security-headers';

const LARGEST_CLIENT_FRAME_BYTES = 4096;

/** The whole HTTP application, not yet listening. */
export async function buildApp(
  services: Services,
  liveSettings: LiveSettings,
  frontEnds: string,
): Promise<{ app: FastifyInstance; router: Router }> {
  const app: FastifyInstance = Fastify({
    loggerInstance: services.log,
    bodyLimit: limits.requestBytes,
    trustProxy: (_, hop) => hop < services.settings.TRUST_PROXY,
    logController: new LogController({ disableRequestLogging: true }),
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => Promise.reject(failure(404, 'not_found')));
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_, body, done) => done(null, body));
  app.addHook('onRequest', setSecurityHeaders);
  app.addHook('onClose', () => services.jobLines.close());
  await app.register(compress, { encodings: ['gzip'], zlibOptions: { level: 3 }, globalDecompression: false });
  await app.register(websocket, { options: { maxPayload: LARGEST_CLIENT_FRAME_BYTES } });

  const router = new Router(app, services.access);
  for (const feature of features) await feature(router, services, liveSettings);
  serveInvitationPage(app, services, frontEnds);
  serveAppLinks(app, services.settings);
  await serveFrontEnds(app, frontEnds);
  return { app, router };
}
