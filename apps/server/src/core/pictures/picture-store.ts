import { randomUUID } from 'node:crypto';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../base/database/tables';
import type { Picture } from './prepare-picture';

declare module '../../base/database/tables' {
  interface Tables {
    /** A duplicated event has its own row under the same id, so that either event can be deleted. */
    pictures: Omit<Picture, 'bytes'> & { id: string; eventId: string; bytes: Uint8Array; createdAt: Date };
  }
}

/** So many pictures that the setup does not name are kept, for unsaved forms and for Undo. */
const SPARE_PICTURES = 10;

function isNamedInSetupOf(eventId: string): RawBuilder<boolean> {
  return sql`(strpos((select setup::text from events where events.id = ${eventId}), pictures.id::text) > 0)`;
}

/** Returns its id. It stays for as long as that id is anywhere in the event's setup. */
export async function keepPicture(db: Db, eventId: string, picture: Picture, now: number): Promise<string> {
  const oldSpares = db
    .selectFrom('pictures')
    .select('id')
    .where('eventId', '=', eventId)
    .where((row) => row.not(isNamedInSetupOf(eventId)))
    .orderBy('createdAt', 'desc')
    .offset(SPARE_PICTURES - 1);
  await db.deleteFrom('pictures').where('eventId', '=', eventId).where('id', 'in', oldSpares).execute();
  const id = randomUUID();
  await db
    .insertInto('pictures')
    .values({ ...picture, id, eventId, createdAt: new Date(now) })
    .execute();
  return id;
}

export async function readPicture(db: Db, id: string | undefined): Promise<Picture | undefined> {
  if (id === undefined) return undefined;
  const stored = db.selectFrom('pictures').select(['type', 'width', 'height', 'bytes']).where('id', '=', id).limit(1);
  const row = await stored.executeTakeFirst();
  return row && { ...row, bytes: Buffer.from(row.bytes) };
}

/** Gives a duplicate those of its original's pictures that its setup names. */
export async function copyPictures(db: Db, originalId: string, duplicateId: string): Promise<void> {
  await sql`
    insert into pictures (event_id, id, type, width, height, bytes, created_at)
    select ${duplicateId}::uuid, id, type, width, height, bytes, created_at from pictures
    where event_id = ${originalId} and ${isNamedInSetupOf(duplicateId)}`.execute(db);
}

export function picturesNamedBy(db: Db, eventId: string): Promise<(Omit<Picture, 'bytes'> & { id: string })[]> {
  const pictures = db.selectFrom('pictures').select(['id', 'type', 'width', 'height']);
  return pictures.where('eventId', '=', eventId).where(isNamedInSetupOf(eventId)).execute();
}
