import {
  errorSchema,
  type Endpoint,
  type InputOf,
  type Language,
  type OutputOf,
  type ParamsOf,
} from '@guestlist/domain';
import { errors } from '@guestlist/messages/errors';
import * as v from 'valibot';
import type { Clock, Network } from '../platform';
import { ApiError } from './api-error';

const ANSWER_TIMEOUT_MS = 8000;
/** Once the server has answered, a slow network gets longer to bring the body. */
const BODY_TIMEOUT_MS = 60_000;

export type Call<E extends Endpoint> = {
  /** For long work, such as an import. */
  timeoutMs?: number;
} & (E['path'] extends `${string}:${string}` ? { params: ParamsOf<E> } : { params?: never }) &
  (E extends { query: infer Query } ? { query: InputOf<Query> } : { query?: never }) &
  (E extends { body: infer Body }
    ? { body: Body extends 'bytes' ? Blob | Uint8Array<ArrayBuffer> : InputOf<Body> }
    : { body?: never });

export type Answer<E extends Endpoint> = E['response'] extends 'file' ? Blob : OutputOf<E['response']>;

export interface HttpPlatform {
  network: Pick<Network, 'fetch'>;
  clock: Clock;
}

interface LooseCall {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  timeoutMs?: number;
}

function pathOf({ path }: Endpoint, { params = {}, query = {} }: LooseCall): string {
  const pairs = Object.entries(query).flatMap(([key, value]) =>
    value === undefined ? [] : [`${key}=${encodeURIComponent(value)}`],
  );
  const filled = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  return pairs.length > 0 ? `${filled}?${pairs.join('&')}` : filled;
}

/** Sends one request to a declared endpoint. Every failure is an `ApiError`. */
export class Http {
  constructor(
    private readonly platform: HttpPlatform,
    readonly serverUrl: string,
    readonly language: () => Language,
  ) {}

  async send<E extends Endpoint>(endpoint: E, typedCall: Call<E>, token?: string): Promise<Answer<E>> {
    const { network, clock } = this.platform;
    const call = typedCall as LooseCall;
    const headers: Record<string, string> = { 'accept-language': this.language() };
    if (token) headers.authorization = `Bearer ${token}`;
    const isUpload = endpoint.body === 'bytes';
    if (endpoint.body) headers['content-type'] = isUpload ? 'application/octet-stream' : 'application/json';
    const body = isUpload ? (call.body as Blob) : JSON.stringify(call.body);

    const abort = new AbortController();
    let cancelTimeout = clock.after(call.timeoutMs ?? ANSWER_TIMEOUT_MS, () => abort.abort());
    try {
      const url = this.serverUrl + pathOf(endpoint, call);
      const response = await network.fetch(url, { method: endpoint.method, headers, body, signal: abort.signal });
      cancelTimeout();
      cancelTimeout = clock.after(BODY_TIMEOUT_MS, () => abort.abort());
      if (!response.ok) throw new ApiError(response.status, v.parse(errorSchema, await response.json()));
      if (!endpoint.response) return undefined as Answer<E>;
      return (await (endpoint.response === 'file' ? response.blob() : response.json())) as Answer<E>;
    } catch (error) {
      // A page from a venue's Wi-Fi portal or from a proxy ends here too: it is not our server's word.
      throw error instanceof ApiError ? error : this.failure(0, 'unreachable');
    } finally {
      cancelTimeout();
    }
  }

  failure(status: number, code: 'unreachable' | 'not_signed_in'): ApiError {
    return new ApiError(status, { code, message: errors[this.language()][code] });
  }
}
