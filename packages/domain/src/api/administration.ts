import * as v from 'valibot';
import { endpoint } from './endpoint';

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
