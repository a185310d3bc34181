import * as v from 'valibot';
import { codeSchema, passwordSchema } from './accounts';
import { endpoint } from './endpoint';

const withPassword = v.object({ currentPassword: passwordSchema });

export const readSecondFactor = endpoint({
  method: 'GET',
  path: '/account/second-factor',
  summary: "Whether the caller's sign-in needs a code",
  access: 'account',
  response: v.object({ enabled: v.boolean(), recoveryCodesLeft: v.number() }),
});

export const beginSecondFactor = endpoint({
  method: 'POST',
  path: '/account/second-factor',
  summary: 'Make a secret for an authenticator app. Nothing changes until a code confirms it',
  access: 'account',
  body: withPassword,
  response: v.object({ secret: v.string(), uri: v.string() }),
});

export const confirmSecondFactor = endpoint({
  method: 'PUT',
  path: '/account/second-factor',
  summary:
    'Confirm the new secret with a code. It replaces any earlier one, and the recovery codes are shown this once',
  access: 'account',
  body: v.object({ code: codeSchema }),
  response: v.object({ recoveryCodes: v.array(v.string()) }),
});

export const removeSecondFactor = endpoint({
  method: 'POST',
  path: '/account/second-factor/removal',
  summary: 'Go back to signing in with the password alone',
  access: 'account',
  body: withPassword,
});

/** The browser and system, and the network address. */
const whence = { device: v.nullable(v.string()), address: v.nullable(v.string()) };

export const listSessions = endpoint({
  method: 'GET',
  path: '/account/sessions',
  summary: "The caller's sessions, this one first and then the last used",
  access: 'account',
  response: v.object({
    sessions: v.array(
      v.object({ id: v.string(), ...whence, current: v.boolean(), lapsed: v.boolean(), renewedAt: v.number() }),
    ),
  }),
});

export const endSession = endpoint({
  method: 'DELETE',
  path: '/account/sessions/:sessionId',
  summary: "Revoke one of the caller's sessions",
  access: 'account',
});

const signInSchema = v.object({
  id: v.number(),
  at: v.number(),
  /** Null if no account has the login that was typed. That is not kept, since it may be a password. */
  login: v.nullable(v.string()),
  accepted: v.boolean(),
  way: v.picklist(['password', 'code', 'recovery_code', 'reset_link', 'new_account', 'disabled']),
  ...whence,
});
export type SignInRecord = v.InferOutput<typeof signInSchema>;

export const listOwnSignIns = endpoint({
  method: 'GET',
  path: '/account/sign-ins',
  summary: "The last 50 sign-ins to the caller's account, and the last 50 that were refused",
  access: 'account',
  response: v.object({ signIns: v.array(signInSchema) }),
});

export const listAllSignIns = endpoint({
  method: 'GET',
  path: '/sign-ins',
  summary: 'The last 50 sign-ins to any account, and the last 50 that were refused',
  access: 'administrator',
  response: listOwnSignIns.response,
});
