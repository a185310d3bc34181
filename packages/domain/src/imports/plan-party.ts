import { withoutPersonal } from '../erasure/erase-person';
import { everyoneIn, isListed, type Party, type Person } from '../model/party';
import { standingAtAnyOccasion } from '../occasions/places';
import type { Intent } from '../operations/operation';
import type { NewParty } from '../operations/person-input';
import { cellsOf, changeIntents, personFrom, type Cells } from './cells';
import type { ImportRecord } from './import-record';
import { mergeCells, type MergeRules } from './merge-cells';
import { MAIN_PLACE, placeIntents, placesFrom } from './place-cells';
import type { PlannedPerson } from './preview';
import type { Incoming, Known } from './sides';

/** All that one party of the file brings about. */
export interface PartyPlan {
  /** Every table in it is stated: a companion without one has none. */
  newParty?: NewParty;
  /** By id, those of the new party who have a place at other occasions, or none at the main one. */
  newPlaces?: Record<string, Pick<Person, 'occasions' | 'invited'>>;
  intents: Intent[];
  records: ImportRecord[];
}

export interface Planning {
  pairs: ReadonlyMap<Incoming, Known>;
  /** The deleted people who come back. They are restored, not added anew, so that one check-in stays one person's. */
  returning: ReadonlySet<Person>;
  /** The ids that lead to someone on the list. A new person's row has one only if it was copied or typed over. */
  takenIds: ReadonlySet<string | undefined>;
  rules: (incoming: Incoming) => MergeRules;
  version: number;
  newId: () => string;
}

function recordOf(personId: string, incoming: Incoming, said: Cells): ImportRecord {
  return { personId, said, leads: incoming.party[0] === incoming || undefined, exportedAs: incoming.exportedAs };
}

function planKnown(incoming: Incoming, known: Known, plan: PartyPlan, planning: Planning): PlannedPerson {
  const { row } = incoming;
  const { erased } = known.person;
  const returns = planning.returning.has(known.person);
  if (returns) plan.intents.push(...restoring(known, planning));
  else if (!isListed(known.person)) return { row, fate: 'deleted', cells: incoming.cells };
  const usable = erased ? { ...incoming, cells: withoutPersonal(incoming.cells) as Cells } : incoming;
  const { said, changes, conflicts } = mergeCells(usable, known, planning.rules(incoming));
  const isChanged = changes.length > 0;
  const record = { ...recordOf(known.id, incoming, said), changes: isChanged ? changes : undefined };
  record.exportedAs ??= known.record?.exportedAs;
  const gist = (each?: ImportRecord): string => JSON.stringify([each?.said, each?.leads, each?.exportedAs]);
  if (returns) plan.records.push({ ...record, added: true });
  else if (isChanged || gist(record) !== gist(known.record)) plan.records.push(record);
  const cells = cellsOf(known.person);
  plan.intents.push(...changeIntents(known.id, changes, 'to', planning.version));
  for (const { field, to } of changes) {
    if (to === null) delete cells[field];
    else cells[field] = to;
  }
  const fate = returns ? 'added' : isChanged ? 'updated' : 'unchanged';
  return { row, fate, cells, erased, changes: record.changes, conflicts: conflicts.length > 0 ? conflicts : undefined };
}

function planNew(incoming: Incoming, host: Party | undefined, plan: PartyPlan, planning: Planning): PlannedPerson {
  const { row, cells } = incoming;
  if (host && !isListed(host) && !planning.returning.has(host)) return { row, fate: 'deleted', cells };
  const person = personFrom(planning.newId(), cells);
  const exportedAs = planning.takenIds.has(incoming.exportedAs) ? undefined : incoming.exportedAs;
  plan.records.push({ ...recordOf(person.id, incoming, cells), exportedAs, added: true });
  const places = { occasions: placesFrom(cells), invited: cells[MAIN_PLACE] !== 'uninvited' };
  if (!host && (places.occasions ?? !places.invited)) (plan.newPlaces ??= {})[person.id] = places;
  if (host) {
    plan.intents.push({ kind: 'companion.add', guestId: host.id, companion: person, origin: 'import' });
    plan.intents.push(...placeIntents(person.id, Object.entries(cells), planning.version));
    if (incoming.exportedAs && person.table === undefined) {
      const edit = { personIds: [person.id], changes: { table: null }, seenVersion: planning.version };
      plan.intents.push({ kind: 'people.edit', ...edit });
    }
  } else if (plan.newParty) plan.newParty.companions.push(person);
  else plan.newParty = { ...person, name: person.name ?? '', companions: [] };
  return { row, fate: 'added', cells };
}

/** Restoring a guest restores all who were deleted with them, so those whom the file lacks are deleted again. */
function restoring({ party, person }: Known, { returning }: Planning): Intent[] {
  const restore: Intent = { kind: 'people.restore', personIds: [person.id] };
  const isUnwanted = (each: Person): boolean => each.deletedAt === party.deletedAt && !returning.has(each);
  const unwanted = person === party ? everyoneIn(party).filter(isUnwanted) : [];
  if (unwanted.length === 0) return [restore];
  const seenCheckIns = unwanted.flatMap((each) => standingAtAnyOccasion(each).map(({ id }) => id));
  return [restore, { kind: 'people.delete', personIds: unwanted.map(({ id }) => id), seenCheckIns }];
}

export function planParty(party: Incoming[], planning: Planning): { plan: PartyPlan; people: PlannedPerson[] } {
  const plan: PartyPlan = { intents: [], records: [] };
  const host = party[0] && planning.pairs.get(party[0])?.party;
  const people = party.map((incoming) => {
    const known = planning.pairs.get(incoming);
    return known ? planKnown(incoming, known, plan, planning) : planNew(incoming, host, plan, planning);
  });
  return { plan, people };
}
