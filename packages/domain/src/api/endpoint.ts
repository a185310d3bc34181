import * as v from 'valibot';
import type { Role } from '../model/roles';

/**
 * Who may call a route: anyone (the route checks a secret of its own, if any), any signed-in user, someone with
 * a full account, the administrator, or a member of the event with one of the listed roles. The event is the
 * path's `:eventId`, or else the body's `eventId`.
 */
export type Access = 'anyone' | 'signed-in' | 'account' | 'administrator' | readonly Role[];

/** A route, declared once for the server, the front ends and the OpenAPI document. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  query?: v.GenericSchema;
  /** `bytes` is an `application/octet-stream` upload. */
  body?: v.GenericSchema | 'bytes';
  /** `file` is a download. With none, the answer is 204. */
  response?: v.GenericSchema | 'file';
}

export function endpoint<const Declared extends Endpoint>(declared: Declared): Declared {
  return declared;
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

/** Path parameters. Those whose name ends in `Id` must be UUIDs. */
export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;
export type InputOf<Schema> = Schema extends v.GenericSchema ? v.InferInput<Schema> : undefined;
export type OutputOf<Schema> = Schema extends v.GenericSchema ? v.InferOutput<Schema> : undefined;

export const errorSchema = v.looseObject({
  code: v.string(),
  message: v.string(),
  /** The input at fault, as a dotted path. */
  field: v.optional(v.string()),
});
export type ErrorBody = v.InferOutput<typeof errorSchema>;
