import * as v from 'valibot';
import { textSchema } from '../model/values';
import { passwordSchema } from './accounts';
import { endpoint } from './endpoint';

export const BACKUP_UPLOAD_BYTES = 500 * 2 ** 20;
export const backupReasons = ['daily', 'requested', 'before-upgrade', 'before-restore', 'uploaded'] as const;

const backupSchema = v.object({
  reason: v.picklist(backupReasons),
  name: v.string(),
  at: v.number(),
  bytes: v.number(),
});
export type ShelvedBackup = v.InferOutput<typeof backupSchema>;

const backupsSchema = v.object({
  /** False on Postgres, where whoever runs it has their own means. */
  automatic: v.boolean(),
  folder: v.string(),
  /** Newest first. */
  backups: v.array(backupSchema),
  downloadedAt: v.optional(v.number()),
  second: v.optional(
    v.object({ folder: v.string(), newestAt: v.optional(v.number()), problem: v.optional(v.string()) }),
  ),
});
export type Backups = v.InferOutput<typeof backupsSchema>;

const figuresSchema = v.object({ people: v.number(), arrived: v.number() });
const summarySchema = v.object({
  createdAt: v.number(),
  /** The login of the backup's administrator. */
  administrator: v.optional(v.string()),
  accounts: v.object({ current: v.number(), restored: v.number() }),
  unchangedEvents: v.number(),
  /** An event with no `restored` figures would go, and one with no `current` ones would come back. */
  changedEvents: v.array(
    v.object({
      id: v.string(),
      name: v.string(),
      current: v.optional(figuresSchema),
      restored: v.optional(figuresSchema),
    }),
  ),
});
export type RestoreSummary = v.InferOutput<typeof summarySchema>;

export const listBackups = endpoint({
  method: 'GET',
  path: '/backups',
  summary: 'The backups that the server keeps, and the state of their second folder',
  access: 'administrator',
  response: backupsSchema,
});

export const makeBackup = endpoint({
  method: 'POST',
  path: '/backups',
  summary: 'Make a backup now, and copy it to the second folder',
  access: 'administrator',
});

export const setSecondFolder = endpoint({
  method: 'PUT',
  path: '/backups/second-folder',
  summary:
    'Choose a folder on the server that backups are copied to, and copy one there. An empty one ends the copying',
  access: 'administrator',
  body: v.object({ folder: textSchema(1000) }),
});

export const uploadBackup = endpoint({
  method: 'POST',
  path: '/backups/uploads',
  summary: 'Hand the server a backup file, in place of any earlier upload. Nothing is restored yet',
  access: 'administrator',
  body: 'bytes',
  response: backupSchema,
});

export const summariseRestore = endpoint({
  method: 'GET',
  path: '/backups/:reason/:name',
  summary: 'Check a backup, and say what restoring it would replace',
  access: 'administrator',
  response: summarySchema,
});

export const restoreShelvedBackup = endpoint({
  method: 'POST',
  path: '/backups/:reason/:name/restore',
  summary: 'Replace all data with a backup. `GET /health` answers 200 once the server has reopened on it',
  access: 'administrator',
  body: v.object({ currentPassword: passwordSchema }),
});
