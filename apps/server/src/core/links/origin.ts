import type { FastifyRequest } from 'fastify';
import type { Settings } from '../../base/settings';

/** The address to put into a link. Without a setting it is the one that the caller used, and goes only to them. */
export function originFor(request: FastifyRequest, settings: Settings): string {
  return settings.PUBLIC_URL ?? settings.lanUrl ?? `${request.protocol}://${request.host}`;
}
