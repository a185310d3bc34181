import * as v from 'valibot';
import { filledTextSchema, nameSchema } from '../model/values';
import { endpoint } from './endpoint';

export const MIN_PASSWORD_LENGTH = 8;
export const loginSchema = v.pipe(filledTextSchema(254), v.toLowerCase());
export const passwordSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(256));
/** From an authenticator app, or a recovery code. */
export const codeSchema = v.pipe(v.string(), v.maxLength(64));
export const newPasswordSchema = v.pipe(v.string(), v.minLength(MIN_PASSWORD_LENGTH), v.maxLength(256));
export const secretSchema = v.pipe(v.string(), v.regex(/^[\w.-]{1,1024}$/, 'Not a valid secret'));

export const userSchema = v.object({
  id: v.string(),
  displayName: v.string(),
  /** `door` joined by a door link and `client` by a share link. Neither has a login. */
  kind: v.picklist(['account', 'door', 'client']),
  login: v.optional(v.string()),
  administrator: v.boolean(),
});
export type User = v.InferOutput<typeof userSchema>;

export const sessionSchema = v.object({
  token: v.string(),
  refreshToken: v.string(),
  user: userSchema,
  /** The event that the link used gave access to. */
  eventId: v.optional(v.string()),
});
export type SessionGrant = v.InferOutput<typeof sessionSchema>;

export const createAccount = endpoint({
  method: 'POST',
  path: '/accounts',
  summary: 'Create an account, with an invitation unless sign-up is open',
  access: 'anyone',
  body: v.object({
    login: loginSchema,
    password: newPasswordSchema,
    displayName: nameSchema,
    invite: v.nullish(secretSchema),
  }),
  response: sessionSchema,
});

export const signIn = endpoint({
  method: 'POST',
  path: '/session',
  summary: 'Sign in. An account with a second factor answers `code_required` until a `code` comes too',
  access: 'anyone',
  body: v.object({ login: loginSchema, password: passwordSchema, code: v.optional(codeSchema) }),
  response: sessionSchema,
});

export const refreshSession = endpoint({
  method: 'POST',
  path: '/session/refresh',
  summary: 'Trade a refresh token for a new pair of tokens',
  access: 'anyone',
  body: v.object({ refreshToken: secretSchema }),
  response: sessionSchema,
});

export const signOut = endpoint({
  method: 'DELETE',
  path: '/session',
  summary: 'End this session',
  access: 'signed-in',
});

export const serverInfo = endpoint({
  method: 'GET',
  path: '/server',
  summary: 'What a front end needs to know before sign-in',
  access: 'anyone',
  response: v.object({
    product: v.literal('guestlist'),
    /** A whole number that rises when operations gain a kind or a property. */
    protocol: v.number(),
    openSignup: v.boolean(),
    /** False until the link printed at start has been used. */
    hasAdministrator: v.boolean(),
    /** The operator has named a native build of the door app. */
    hasNativeApp: v.optional(v.literal(true)),
  }),
});

export const health = endpoint({
  method: 'GET',
  path: '/health',
  summary: '200 while the database answers and its disk has room',
  access: 'anyone',
  response: v.object({ status: v.literal('ok') }),
});
