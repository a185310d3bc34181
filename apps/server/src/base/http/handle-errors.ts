import type { Language } from '@guestlist/domain';
import { languageOf } from '@guestlist/messages';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { failure, HttpError } from './http-error';

export const POSTGRES_DISK_FULL = '53100';
const POSTGRES_MISSING_REFERENCE = '23503';

/** The event was deleted after the request's access check, and before its write. */
function isEventGone(error: FastifyError): boolean {
  const constraint = 'constraint' in error ? String(error.constraint) : '';
  return error.code === POSTGRES_MISSING_REFERENCE && constraint.endsWith('_event_id_fkey');
}

export function languageOfRequest(request: FastifyRequest): Language {
  return languageOf(request.headers['accept-language']);
}

function asHttpError(error: FastifyError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return failure(413, 'too_large', { limit: `${request.routeOptions.bodyLimit / 2 ** 20} MB` });
  if (status === 429) return failure(429, 'too_fast');
  if (status === 404 || isEventGone(error)) return failure(404, 'not_found');
  if (status < 500) return failure(400, 'invalid', { detail: error.message });
  // A database error's other properties quote the row, and rows are guests' details.
  request.log.error({ route: request.routeOptions.url, code: error.code, stack: error.stack }, 'request failed');
  return error.code === POSTGRES_DISK_FULL ? failure(507, 'disk_full') : failure(500, 'unavailable');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { status, describe } = asHttpError(error, request);
  // Hanging up on a client that is still sending would show it a broken connection in place of the limit.
  if (status === 413) reply.removeHeader('connection');
  return reply.status(status).send(describe(languageOfRequest(request)));
}
