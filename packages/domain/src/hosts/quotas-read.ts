import { hostOf } from '../model/host';
import { listedIn, type Party } from '../model/party';
import type { Author } from '../model/roles';
import type { ListSource } from '../operations/draft';
import { peopleNamedBy, type Operation } from '../operations/operation';
import { isBoundByQuotas, placesTakenBy } from './quota';

function hostsGainingBy(list: ListSource, author: Author, operation: Operation): (string | undefined)[] {
  const isBound = isBoundByQuotas(list.setup, author);
  if (author.hostId !== undefined) return [author.hostId];
  if (operation.kind === 'party.add') return isBound || operation.origin === 'walk_in' ? [operation.party.hostId] : [];
  if (!isBound) return [];
  if (operation.kind === 'people.edit' && operation.changes.hostId) return [operation.changes.hostId];
  // Answers come by the thousand, and one can take a place only for someone who has none.
  const mayGrow = (party: Party): boolean =>
    operation.kind === 'companion.add' || placesTakenBy(list.setup, party) < listedIn(party).length;
  const parties = peopleNamedBy(operation).flatMap((personId) => list.partyOf(personId) ?? []);
  return parties.filter(mayGrow).map(({ hostId }) => hostId);
}

/** The hosts whose places an operation may count. The server loads their parties before it decides. */
export function quotasReadBy(list: ListSource, author: Author, operation: Operation): string[] {
  return hostsGainingBy(list, author, operation).flatMap((hostId) => {
    const host = hostOf(list.setup, { hostId });
    return host?.quota === undefined ? [] : [host.id];
  });
}
