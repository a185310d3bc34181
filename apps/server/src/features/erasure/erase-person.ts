import { erasedParty, findPerson, personIdsIn, type Party, type Person } from '@guestlist/domain';
import { sql } from 'kysely';
import { failure } from '../../base/http/http-error';
import { eraseFromHandIns, eraseFromHistory } from '../../core/list/erase-from-log';
import type { ListTransaction } from '../../core/list/list-transaction';
import { dropMessages, dropMessageTexts, dropUploads, eraseFromImports } from './erase-traces';

export function eraseIn(transaction: ListTransaction, party: Party, isChosen: (person: Person) => boolean): void {
  const { draft, version, now } = transaction;
  draft.put(party.id, { ...erasedParty(party, isChosen, now), version, clientVersion: undefined });
  transaction.markChanged();
}

/** A device keeps every page that it was sent, so only a reload takes the old ones off its disk. */
export function makeDevicesReload(transaction: ListTransaction): void {
  const { draft } = transaction;
  draft.setup = { ...draft.setup, reloads: draft.setup.reloads + 1 };
  transaction.markChanged();
}

export async function eraseOnePerson(transaction: ListTransaction, personId: string): Promise<void> {
  const { db, eventId, draft } = transaction;
  await transaction.load([personId]);
  const party = draft.partyOf(personId);
  const person = party && findPerson(party, personId);
  if (!party || !person) throw failure(404, 'not_found');
  eraseIn(transaction, party, (each) => each === person);

  const ownIds = [person.id, ...(person.aliases ?? [])];
  const pairs = draft.setup.pairs?.filter(({ personIds }) => !personIds.some((id) => ownIds.includes(id)));
  draft.setup = { ...draft.setup, pairs };

  const ids = personIdsIn(party);
  // An import or a merge writes a companion's name, phone and remarks into the party's notes, and its label may name them.
  const list = { setup: draft.setup, partyOf: (id: string) => draft.partyOf(id), idsInParty: ids };
  const erasing = { db, eventId, list };
  const mentions = ids.map((id) => `%${id}%`);
  await eraseFromHistory(erasing, sql`person_ids && ${ids}::uuid[]`);
  await eraseFromHandIns(erasing);
  await eraseFromImports(erasing, sql`records::text like any(${mentions}::text[])`);
  await dropUploads(db, eventId);
  // A guest who was merged into a companion had messages under their own id.
  await dropMessages(db, eventId, person === party ? ids : ownIds);
  await dropMessageTexts(db, eventId, ids);
  makeDevicesReload(transaction);
}
