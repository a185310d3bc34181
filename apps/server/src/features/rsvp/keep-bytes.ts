import type { FastifyRequest } from 'fastify';

/** A `preParsing` hook that leaves a body as the bytes that came, whatever its type. */
export async function keepBytes({ headers }: FastifyRequest): Promise<void> {
  headers['content-type'] = 'application/octet-stream';
}
