import { listedIn, type Intent } from '@guestlist/domain';
import { sql } from 'kysely';
import type { Services } from '../../../core/services';
import type { ImportRow } from './past-imports';

/** Deletes the fields, hosts and occasions that an undone import made, and that nobody on the list has any more. */
export async function emptiedSetup({ db, views }: Services, row: ImportRow): Promise<Intent[]> {
  if (!row.undoneAt) return [];
  const unused = new Map<string | undefined, Intent>();
  for (const { fieldId, added } of row.fields) if (added) unused.set(fieldId, { kind: 'field.delete', fieldId });
  const published = await db
    .selectFrom('operations')
    .select('operation')
    .where('eventId', '=', row.eventId)
    .where('version', '=', row.version)
    .where(sql<boolean>`outcome->>'status' = 'applied'`)
    .execute();
  for (const { operation } of published) {
    if (operation.kind === 'host.add')
      unused.set(operation.host.id, { kind: 'host.delete', hostId: operation.host.id });
    if (operation.kind !== 'occasion.add') continue;
    unused.set(operation.occasion.id, { kind: 'occasion.delete', occasionId: operation.occasion.id });
  }
  if (unused.size === 0) return [];
  for (const party of (await views.read(row.eventId)).list.parties()) {
    for (const { values, occasions } of listedIn(party)) {
      unused.delete(party.hostId);
      for (const fieldId in values) unused.delete(fieldId);
      for (const occasionId in occasions) if (occasions[occasionId]?.invited !== false) unused.delete(occasionId);
    }
  }
  return [...unused.values()];
}
