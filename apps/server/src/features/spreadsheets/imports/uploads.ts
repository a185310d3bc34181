import { randomUUID } from 'node:crypto';
import type { Db } from '../../../base/database/tables';
import { refuseIfErased } from '../../../core/events/refuse-if-erased';
import { importFailure } from './import-failure';

/** Older ones are dropped, so that uploads that are never imported cannot fill the disk. */
const UPLOADS_PER_EVENT = 5;

export interface Upload {
  id: string;
  fileName: string;
  bytes: Uint8Array;
}

export async function keepUpload(db: Db, eventId: string, file: Omit<Upload, 'id'>, now: number): Promise<string> {
  await refuseIfErased(db, eventId);
  const id = randomUUID();
  const newestFirst = db
    .selectFrom('importUploads')
    .select('id')
    .where('eventId', '=', eventId)
    .orderBy('createdAt', 'desc');
  await db
    .deleteFrom('importUploads')
    .where('eventId', '=', eventId)
    .where('id', 'in', newestFirst.offset(UPLOADS_PER_EVENT - 1))
    .execute();
  await db
    .insertInto('importUploads')
    .values({ eventId, id, ...file, progress: 0, createdAt: new Date(now) })
    .execute();
  return id;
}

export async function readUpload(db: Db, eventId: string, id: string): Promise<Upload> {
  const upload = db.selectFrom('importUploads').select(['fileName', 'bytes']).where('eventId', '=', eventId);
  const { fileName = '', bytes } = (await upload.where('id', '=', id).executeTakeFirst()) ?? {};
  if (!bytes) throw importFailure(404, 'upload_gone');
  return { id, fileName, bytes };
}

export async function readProgress(db: Db, eventId: string, id: string): Promise<number> {
  const upload = db.selectFrom('importUploads').select('progress').where('eventId', '=', eventId).where('id', '=', id);
  return (await upload.executeTakeFirstOrThrow(() => importFailure(404, 'upload_gone'))).progress;
}

export async function updateUpload(
  db: Db,
  eventId: string,
  id: string,
  changes: { progress: number } | { bytes: null },
): Promise<void> {
  await db.updateTable('importUploads').set(changes).where('eventId', '=', eventId).where('id', '=', id).execute();
}

export async function dropUpload(db: Db, eventId: string, id: string): Promise<void> {
  await db.deleteFrom('importUploads').where('eventId', '=', eventId).where('id', '=', id).execute();
}
