import type { IncomingMessage } from 'node:http';
import type { FastifyReply, FastifyRequest } from 'fastify';
import helmet from 'helmet';

/** Older Safaris do not count a WebSocket to the page's own host as 'self'. */
function ownSockets({ headers: { host = '' } }: IncomingMessage): string {
  return /^[a-z\d.-]+(:\d+)?$/i.test(host) ? `'self' ws://${host} wss://${host}` : "'self'";
}

// Made once: Fastify's wrapper makes it again for each request, which took a sixteenth of a check-in's time.
const setPageHeaders = helmet({
  contentSecurityPolicy: {
    // A laptop at a venue serves plain HTTP, where a tiny inline video keeps the door's screen awake.
    directives: {
      upgradeInsecureRequests: null,
      connectSrc: [ownSockets],
      mediaSrc: ["'self'", 'data:', 'blob:'],
    },
  },
});

/** The rest of Helmet's concern only pages, and would outweigh the answer to a pull. */
const API_HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

export function setSecurityHeaders(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  if (!request.routeOptions.config.endpoint) return setPageHeaders(request.raw, reply.raw, () => done());
  reply.headers(API_HEADERS);
  done();
}
