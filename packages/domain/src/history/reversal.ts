import type { EventList } from '../list/event-list';
import type { Person } from '../model/party';
import { propertyNames } from '../model/properties';
import { findOccasion, hasAttendedAnyOccasion, intentsAt, inviteIntents, listAt, occasionIdOf } from '../occasions';
import { editIntents, reinstateIntents, restoreIntents } from '../operations/intents';
import type { Intent, Operation } from '../operations/operation';
import type { PersonChanges } from '../operations/person-input';
import type { OperationEntry } from './history-entry';
import type { ReplacedValue } from './replaced-values';
import { mergeReversal, settlementReversal } from './ruling-reversal';
import { setupReversal } from './setup-values';

export interface Reversal {
  /** Empty when nothing is left to take back. */
  intents: Intent[];
  /** Values that stay as they are, because they changed again or their field no longer takes the old one. */
  kept: number;
}

const PROPERTIES = new Set<string>(propertyNames);
const REVERSIBLE = new Set<Intent['kind']>(['people.edit', 'people.delete', 'rsvp.record', 'occasion.invite']);

function canPutBack(list: EventList, { personId, field, from, to }: ReplacedValue): boolean {
  const person: Person | undefined = list.person(personId);
  // Someone merged away has no values of their own any more.
  if (person?.id !== personId) return false;
  if (PROPERTIES.has(field) || field === 'deletedAt' || field === 'invited')
    return (Reflect.get(person, field) ?? null) === to;
  const custom = list.setup.fields.find(({ id }) => id === field);
  const takesIt = from === null || custom?.kind !== 'choice' || custom.options.includes(String(from));
  return custom !== undefined && takesIt && (person.values[field] ?? null) === to;
}

function editsPuttingBack(values: ReplacedValue[], rehearsed: Set<string>, seenVersion: number): Intent[] {
  const changesByPerson = new Map<string, PersonChanges>();
  for (const { personId, field, from } of values) {
    const changes = changesByPerson.get(personId) ?? {};
    // An edit writes a real answer, which one from a rehearsal must not become.
    if (field === 'rsvp' && rehearsed.has(personId)) changes.rsvp = 'none';
    else Reflect.set(PROPERTIES.has(field) ? changes : (changes.values ??= {}), field, from);
    changesByPerson.set(personId, changes);
  }
  const alike = new Map<string, { changes: PersonChanges; personIds: string[] }>();
  for (const [personId, changes] of changesByPerson) {
    const key = JSON.stringify(changes);
    const group = alike.get(key) ?? { changes, personIds: [] };
    group.personIds.push(personId);
    alike.set(key, group);
  }
  return [...alike.values()].flatMap(({ personIds, changes }) => editIntents(personIds, changes, seenVersion));
}

/** Nothing once the substitute has come, since the holder would get their check-in. */
function substitutionReversal(list: EventList, operation: Extract<Operation, { kind: 'people.substitute' }>): Intent[] {
  const person = list.person(operation.personId);
  if (!person || person.erased || hasAttendedAnyOccasion(person)) return [];
  const isLatest = person.inPlaceOf?.[person.inPlaceOf.length - 1]?.id === operation.deviceOpId;
  return isLatest ? intentsAt(operation.occasionId, reinstateIntents(person)) : [];
}

/** What takes back an operation, without touching anything that was changed after it. */
export function reversalOf(
  list: EventList,
  { operation, replaced }: Pick<OperationEntry, 'operation' | 'replaced'>,
  seenVersion: number,
): Reversal {
  if (operation.kind === 'people.substitute') return { intents: substitutionReversal(list, operation), kept: 0 };
  if (operation.kind === 'people.merge') return { intents: mergeReversal(list, operation), kept: 0 };
  if (operation.kind === 'seat.settle') return { intents: settlementReversal(list, operation), kept: 0 };
  if (!REVERSIBLE.has(operation.kind)) return setupReversal(list.setup, replaced);
  const occasionId = occasionIdOf(operation);
  const isKnown = occasionId === undefined || findOccasion(list.setup, occasionId) !== undefined;
  if (!isKnown || ('rehearsal' in operation && operation.rehearsal)) return { intents: [], kept: 0 };
  const shown = occasionId ? listAt(list, occasionId) : list;
  const rehearsed = new Set(replaced.filter(({ field }) => field === 'rehearsal').map(({ personId }) => personId));
  const values = replaced.filter(({ field }) => field !== 'rehearsal');
  const returning = values.filter((value) => canPutBack(shown, value));
  const [personIds, kept] = [returning.map(({ personId }) => personId), values.length - returning.length];
  if (operation.kind === 'people.delete') return { intents: restoreIntents(personIds), kept };
  if (operation.kind === 'occasion.invite')
    return { intents: inviteIntents(occasionId, personIds, !operation.invited), kept };
  return { intents: intentsAt(occasionId, editsPuttingBack(returning, rehearsed, seenVersion)), kept };
}

export function joinReversals(reversals: readonly Reversal[]): Reversal {
  return {
    intents: reversals.flatMap(({ intents }) => intents),
    kept: reversals.reduce((sum, { kept }) => sum + kept, 0),
  };
}
