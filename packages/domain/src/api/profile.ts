import * as v from 'valibot';
import { nameSchema } from '../model/values';
import { loginSchema, newPasswordSchema, passwordSchema, secretSchema, sessionSchema, userSchema } from './accounts';
import { endpoint } from './endpoint';
import { linkSchema } from './links';

export const changeName = endpoint({
  method: 'PATCH',
  path: '/account',
  summary: "Change the caller's name, on every event that they have worked on",
  access: 'account',
  body: v.object({ displayName: nameSchema }),
  response: userSchema,
});

export const changePassword = endpoint({
  method: 'PUT',
  path: '/account/password',
  summary: "Change the caller's password, and end their other sessions",
  access: 'account',
  body: v.object({ currentPassword: passwordSchema, password: newPasswordSchema }),
});

export const signOutOthers = endpoint({
  method: 'DELETE',
  path: '/account/other-sessions',
  summary: 'End every session of the caller but this one',
  access: 'account',
  response: v.object({ ended: v.number() }),
});

export const makeResetLink = endpoint({
  method: 'POST',
  path: '/password-resets',
  summary: "Make a one-time link, good for an hour, that sets another account's password",
  access: 'administrator',
  body: v.object({ login: loginSchema }),
  response: linkSchema,
});

export const resetPassword = endpoint({
  method: 'POST',
  path: '/links/reset',
  summary: 'Set a password with a reset link. It ends every session of the account, and starts a new one',
  access: 'anyone',
  body: v.object({ secret: secretSchema, password: newPasswordSchema }),
  response: sessionSchema,
});
