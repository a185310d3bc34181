import * as v from 'valibot';
import { textSchema } from '../model/values';
import { endpoint } from './endpoint';

const accountSchema = v.object({
  id: v.string(),
  login: v.string(),
  displayName: v.string(),
  administrator: v.boolean(),
  disabled: v.boolean(),
  /** How many events it produces with no other producer who can sign in. */
  soleEvents: v.number(),
});
export type Account = v.InferOutput<typeof accountSchema>;

export const listAccounts = endpoint({
  method: 'GET',
  path: '/accounts',
  summary: 'The first 100 accounts, by login, whose name or login holds `q`, whatever its accents',
  access: 'administrator',
  query: v.object({ q: v.optional(textSchema(254), '') }),
  response: v.object({ accounts: v.array(accountSchema), more: v.boolean() }),
});

export const changeAccount = endpoint({
  method: 'PATCH',
  path: '/accounts/:userId',
  summary: 'Disable another account, which ends its sessions and invitations, or enable it again',
  access: 'administrator',
  body: v.object({ disabled: v.boolean() }),
});

export const deleteAccount = endpoint({
  method: 'DELETE',
  path: '/accounts/:userId',
  summary: 'Delete another account for good. Events that it alone produced pass to the caller',
  access: 'administrator',
});

export const downloadBackup = endpoint({
  method: 'GET',
  path: '/backup',
  summary: 'Everything in the database, as a file that `guestlist restore` takes',
  access: 'administrator',
  response: 'file',
});

export const readOpenApi = endpoint({
  method: 'GET',
  path: '/openapi.json',
  summary: 'This document',
  access: 'anyone',
  response: v.looseObject({ openapi: v.string() }),
});
