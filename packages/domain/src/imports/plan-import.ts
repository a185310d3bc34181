import { countedIn } from '../attendance/invitation';
import type { EventList } from '../list/event-list';
import { countsOf } from '../list/list-counts';
import { limits } from '../model/limits';
import { isListed, type Person } from '../model/party';
import { properties, propertyNames } from '../model/properties';
import type { Refusal } from '../operations/outcome';
import { checkCompanionCount } from '../operations/person-input';
import { planAbsences } from './absentees';
import { headCountChange } from './head-count-change';
import type { ImportedField, ImportRecord } from './import-record';
import { matchPeople } from './match-people';
import type { MergeRules } from './merge-cells';
import { planFields, type FieldPlan } from './plan-fields';
import { planHosts } from './plan-hosts';
import { planOccasions, type OccasionColumn } from './plan-occasions';
import { planParty, type PartyPlan, type Planning } from './plan-party';
import type { ImportChoices, ImportPreview, PlannedParty } from './preview';
import type { Reading } from './reading';
import { incomingParties, knownPeople, type Incoming, type Known } from './sides';

const CLEARED_BY_COLUMN: string[] = propertyNames.filter((name) => name !== 'name' && !('initial' in properties[name]));

/** What earlier imports and exports left to merge against. */
export interface ImportHistory {
  /** Oldest first. */
  records: Iterable<ImportRecord>;
  fields: readonly ImportedField[];
  /** When each undone import was undone. Those deleted at that instant were deleted by the undo. */
  undoTimes: readonly number[];
  exportedVersion?: number;
}

export interface ImportPlan {
  preview: ImportPreview;
  fields: Pick<FieldPlan, 'imported' | 'intents'>;
  parties: PartyPlan[];
  /** The file is an export of this same list. */
  isOwnExport: boolean;
  /** Why it cannot be carried out. */
  refusal?: Refusal;
}

/** An empty cell clears a value only in a column that the file has, and only if the file is this list's own. */
function mergeRules(
  reading: Reading,
  file: Incoming[][],
  isReissue: boolean,
  shared: Omit<MergeRules, 'clearable'>,
): Planning['rules'] {
  const clearable = new Map(reading.sheets.map(({ name }) => [name, new Set<string>()]));
  for (const { sheet, cells } of file.flat()) for (const field in cells) clearable.get(sheet)?.add(field);
  for (const { name, columns } of reading.sheets) {
    for (const { meaning } of columns) if (CLEARED_BY_COLUMN.includes(meaning)) clearable.get(name)?.add(meaning);
  }
  const none = new Set<string>();
  return ({ sheet, exportedAs }) => ({
    ...shared,
    clearable: ((isReissue || exportedAs) && clearable.get(sheet)) || none,
  });
}

/** A companion cannot come back without their guest. */
function returningAmong(matched: ReadonlySet<Known>): Set<Person> {
  const deleted = [...matched].filter(({ person }) => !isListed(person));
  const people = new Set(deleted.map(({ person }) => person));
  return new Set(deleted.filter(({ party }) => isListed(party) || people.has(party)).map(({ person }) => person));
}

function refusalOf(list: EventList, total: number, parties: PartyPlan[]): Refusal | undefined {
  if (total > limits.peoplePerEvent) return { code: 'too_many_people', limit: limits.peoplePerEvent };
  const companions = new Map<string, number>();
  for (const intent of parties.flatMap(({ intents }) => intents)) {
    if (intent.kind !== 'companion.add') continue;
    const before = companions.get(intent.guestId) ?? list.party(intent.guestId)?.companions.filter(isListed).length;
    companions.set(intent.guestId, (before ?? 0) + 1);
  }
  return [...companions.values()].map(checkCompanionCount).find(Boolean);
}

/** Works out what importing a reading would do to a list. Nothing is changed. */
export function planImport(
  reading: Reading & { occasions?: readonly OccasionColumn[] },
  target: { list: EventList; version: number; history: ImportHistory },
  choices: ImportChoices,
  newId: () => string,
): ImportPlan {
  const { list, version, history } = target;
  const occasions = planOccasions(reading.occasions ?? [], list.setup, choices, newId);
  const custom = reading.fields.filter(({ key }) => !occasions.targets.has(key));
  const fields = planFields({ ...reading, fields: custom }, list.setup, history.fields, newId);
  const hosts = planHosts(reading, list.setup, newId);
  const file = incomingParties(hosts.reading, fields, occasions);
  // Whomever an import or its undo deleted, a file adds like anyone new.
  const wasDeletedByHand = ({ person, record }: Known): boolean =>
    !record?.removed && !history.undoTimes.includes(person.deletedAt ?? 0);
  const everyone = knownPeople(list, history.records, wasDeletedByHand);
  const { pairing, isReissue } = matchPeople(file, everyone, choices.matches);
  const { pairs, doubts, taken } = pairing;
  const shared = { exportedVersion: history.exportedVersion, preferFile: choices.preferFile ?? false };
  const planning: Planning = {
    pairs,
    version,
    newId,
    returning: choices.addDeleted ? returningAmong(taken) : new Set(),
    takenIds: new Set(everyone.flatMap(({ id, record }) => [id, record?.exportedAs])),
    rules: mergeRules(reading, file, isReissue, shared),
  };

  const absences = planAbsences(everyone, taken, choices.remove);
  const removed = absences.plans.reduce((sum, { records }) => sum + records.length, 0);
  const tally = { added: 0, updated: 0, unchanged: 0, deleted: 0, removed };
  const plans = absences.plans;
  // A file with no companions at all, such as a seating list, says nothing about them.
  const hasCompanions = file.some((party) => party.length > 1);
  let conflicts = 0;
  let total = countsOf(list).total;
  for (const [party, absent] of absences.byParty) {
    const going = new Set(absent.flatMap((each) => (each.removed ? each.id : [])));
    total -= countedIn(party).filter(({ id }) => going.has(id)).length;
  }
  const parties = file.map((party): PlannedParty => {
    const { plan, people } = planParty(party, planning);
    for (const person of people) {
      tally[person.fate] += 1;
      conflicts += person.conflicts?.length ?? 0;
    }
    if (plan.records.length > 0) plans.push(plan);
    const host = party[0] && pairs.get(party[0])?.party;
    total += headCountChange(people, host);
    const dropped = host && hasCompanions ? absences.byParty.get(host) : undefined;
    if (host && dropped) absences.byParty.delete(host);
    return { sheet: party[0]?.sheet ?? '', people: people.map(hosts.withNames), dropped };
  });

  const { people, sheets, warnings, questions, sure } = reading;
  const shownFields = [...fields.targets.values()].map(({ field, isNew }) => ({ ...field, isNew }));
  const missing = [...absences.byParty.values()].flat();
  return {
    preview: {
      people,
      sheets,
      warnings,
      questions,
      sure,
      tally,
      conflicts,
      total,
      fields: shownFields,
      occasions: occasions.offers,
      parties,
      doubts,
      missing,
    },
    fields: { imported: fields.imported, intents: [...occasions.intents, ...fields.intents, ...hosts.intents] },
    parties: plans,
    isOwnExport: [...pairs].some(([{ exportedAs }, { id }]) => exportedAs === id),
    refusal: refusalOf(list, total, plans),
  };
}
