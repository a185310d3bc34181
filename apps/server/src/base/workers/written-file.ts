import type { FastifyReply } from 'fastify';

export interface WrittenFile {
  bytes: Uint8Array;
  contentType: string;
}

/** The body that answers with a worker's file. Given a name, browsers save it. */
export function answerWith(reply: FastifyReply, { bytes, contentType }: WrittenFile, name?: string): Buffer {
  reply.type(contentType);
  if (name) reply.header('content-disposition', `attachment; filename="${name}"`);
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
}
