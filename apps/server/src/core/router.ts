import {
  idSchema,
  limits,
  type Author,
  type Endpoint,
  type Language,
  type OutputOf,
  type ParamsOf,
  type Role,
  type Viewer,
} from '@guestlist/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import * as v from 'valibot';
import { languageOfRequest } from '../base/http/handle-errors';
import { failure } from '../base/http/http-error';
import { parseInput } from '../base/http/parse-input';
import type { Access, Caller } from './accounts/access';
import type { Bearer } from './accounts/tokens';

declare module 'fastify' {
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
  interface FastifyRequest {
    /** Set on routes that need a sign-in, before the body is read. */
    bearer?: Bearer;
  }
}

type Authorised<E extends Endpoint> = E['access'] extends 'anyone'
  ? unknown
  : E['access'] extends readonly Role[]
    ? { caller: Caller; eventId: string; role: Role; author: Author; viewer: Viewer }
    : { caller: Caller };

export type RouteContext<E extends Endpoint> = Authorised<E> & {
  params: ParamsOf<E>;
  query: OutputOf<E['query']>;
  body: E['body'] extends 'bytes' ? Buffer : OutputOf<E['body']>;
  language: Language;
  request: FastifyRequest;
  reply: FastifyReply;
};

type Result<E extends Endpoint> = E['response'] extends 'file'
  ? Buffer | NodeJS.ReadableStream
  : E['response'] extends v.GenericSchema
    ? OutputOf<E['response']> | Buffer // Already serialised, as by a worker.
    : void;

function parseParams(request: FastifyRequest): Record<string, string> {
  const params = Object.entries(request.params as Record<string, string>).map(([name, value]) => {
    if (!name.endsWith('Id')) return [name, value] as const;
    if (!v.is(idSchema, value)) throw failure(404, 'not_found');
    return [name, value.toLowerCase()] as const;
  });
  return Object.fromEntries(params);
}

/** Serves declared endpoints. Sign-in, membership and validation are checked here and nowhere else. */
export class Router {
  readonly endpoints: Endpoint[] = [];
  /** Each may refuse a request about an event by throwing, once the caller is known to be on that event. */
  readonly eventGuards: ((endpoint: Endpoint, eventId: string) => Promise<void>)[] = [];

  constructor(
    readonly app: FastifyInstance,
    private readonly access: Access,
  ) {}

  serve<E extends Endpoint>(
    endpoint: E,
    handle: (context: RouteContext<E>) => Promise<Result<E>> | Result<E>,
    options: RouteShorthandOptions = {},
  ): void {
    this.endpoints.push(endpoint);
    const isUpload = endpoint.body === 'bytes';
    this.app.route({
      bodyLimit: isUpload ? limits.uploadBytes : limits.requestBytes,
      ...options,
      method: endpoint.method,
      url: endpoint.path,
      config: { ...options.config, endpoint },
      onRequest: async (request) => {
        // Many clients call every request JSON, and Fastify refuses JSON that is empty.
        if (!hasBody(request)) delete request.headers['content-type'];
        if (endpoint.access === 'anyone') return;
        request.bearer = await this.access.bearerOf(request.headers.authorization?.replace(/^Bearer /i, ''));
      },
      handler: async (request, reply) => {
        const params = parseParams(request);
        const eventId = params.eventId ?? (Array.isArray(endpoint.access) ? eventIdIn(request.body) : undefined);
        const authorised = request.bearer && (await this.access.authorise(request.bearer, endpoint.access, eventId));
        if (authorised?.eventId) for (const guard of this.eventGuards) await guard(endpoint, authorised.eventId);
        const query = endpoint.query && parseInput(endpoint.query, request.query);
        const body = bodyOf(endpoint, request.body);
        const context = { params, query, body, language: languageOfRequest(request), request, reply, ...authorised };
        reply.header('cache-control', 'no-store');
        const result = await handle(context as RouteContext<E>);
        return endpoint.response ? reply.send(result) : reply.status(204).send();
      },
    });
  }
}

function hasBody({ headers }: FastifyRequest): boolean {
  return headers['transfer-encoding'] !== undefined || Number(headers['content-length']) > 0;
}

function eventIdIn(body: unknown): string {
  return parseInput(v.object({ eventId: idSchema }), body).eventId;
}

function bodyOf({ body: schema }: Endpoint, body: unknown): unknown {
  if (schema !== 'bytes') return schema && parseInput(schema, body ?? {});
  if (body === undefined || Buffer.isBuffer(body)) return body ?? Buffer.alloc(0);
  throw failure(400, 'invalid', { detail: 'Content-Type must be application/octet-stream' });
}
