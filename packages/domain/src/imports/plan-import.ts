import type { EventList } from '../list/event-list';
import { countsOf } from '../list/list-counts';
import { limits } from '../model/limits';
import { isListed, listedIn, type Party, type Person } from '../model/party';
import type { Intent } from '../operations/operation';
import type { Refusal } from '../operations/outcome';
import { checkCompanionCount, type NewParty } from '../operations/person-input';
import { cellsOf, changesFrom, personFrom, type Cells } from './cells';
import type { ImportedField, ImportRecord } from './import-record';
import { matchPeople, type Matching } from './match-people';
import { mergeCells, type MergeRules } from './merge-cells';
import { planFields, type FieldPlan } from './plan-fields';
import type { ImportChoices, ImportPreview, PlannedPerson } from './preview';
import type { Reading } from './reading';
import { incomingParties, knownPeople, sketchOfKnown, type Incoming, type Known } from './sides';

const CLEARED_BY_COLUMN = ['table', 'phone', 'notes', 'label', 'group', 'vip', 'charge', 'authorisedBy'];

/** What earlier imports and exports left to merge against. */
export interface ImportHistory {
  /** Oldest first. */
  records: Iterable<ImportRecord>;
  fields: readonly ImportedField[];
  /** When each undone import was undone. Those deleted at that instant were deleted by the undo. */
  undoTimes: readonly number[];
  exportedVersion?: number;
}

/** All that one party of the file brings about. */
export interface PartyPlan {
  /** Every table in it is stated: a companion without one has none. */
  newParty?: NewParty;
  intents: Intent[];
  records: ImportRecord[];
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

interface Planning {
  matching: Matching;
  rules: (incoming: Incoming) => MergeRules;
  version: number;
  newId: () => string;
}

function recordOf(personId: string, incoming: Incoming, said: Cells): ImportRecord {
  return { personId, said, leads: incoming.party[0] === incoming || undefined, exportedAs: incoming.exportedAs };
}

function planKnown(incoming: Incoming, known: Known, plan: PartyPlan, planning: Planning): PlannedPerson {
  const { row } = incoming;
  if (!isListed(known.person)) return { row, fate: 'deleted', cells: incoming.cells };
  const { said, changes, conflicts } = mergeCells(incoming, known, planning.rules(incoming));
  const isChanged = changes.length > 0;
  const record = { ...recordOf(known.id, incoming, said), changes: isChanged ? changes : undefined };
  record.exportedAs ??= known.record?.exportedAs;
  const gist = (each?: ImportRecord): string => JSON.stringify([each?.said, each?.leads, each?.exportedAs]);
  if (isChanged || gist(record) !== gist(known.record)) plan.records.push(record);
  const cells = cellsOf(known.person);
  if (isChanged) {
    const edit = { personIds: [known.id], changes: changesFrom(changes, 'to'), seenVersion: planning.version };
    plan.intents.push({ kind: 'people.edit', ...edit });
  }
  for (const { field, to } of changes) {
    if (to === null) delete cells[field];
    else cells[field] = to;
  }
  const fate = isChanged ? 'updated' : 'unchanged';
  return { row, fate, cells, changes: record.changes, conflicts: conflicts.length > 0 ? conflicts : undefined };
}

function planNew(incoming: Incoming, host: Party | undefined, plan: PartyPlan, planning: Planning): PlannedPerson {
  const { row, cells } = incoming;
  if (host && !isListed(host)) return { row, fate: 'deleted', cells };
  const person = personFrom(planning.newId(), cells);
  plan.records.push({ ...recordOf(person.id, incoming, cells), added: true });
  if (host) {
    plan.intents.push({ kind: 'companion.add', guestId: host.id, companion: person, origin: 'import' });
    if (incoming.exportedAs && person.table === undefined) {
      const edit = { personIds: [person.id], changes: { table: null }, seenVersion: planning.version };
      plan.intents.push({ kind: 'people.edit', ...edit });
    }
  } else if (plan.newParty) plan.newParty.companions.push(person);
  else plan.newParty = { ...person, name: person.name ?? '', companions: [] };
  return { row, fate: 'added', cells };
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

function missingFrom(list: EventList, { pairing }: Matching): ImportPreview['missing'] {
  const inFile = new Set<Person>([...pairing.taken].map(({ person }) => person));
  return [...list.parties()].flatMap((party) =>
    listedIn(party)
      .filter((person) => !inFile.has(person) && person.origin !== 'walk_in')
      .map((person) => sketchOfKnown({ party, person })),
  );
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
  reading: Reading,
  target: { list: EventList; version: number; history: ImportHistory },
  choices: ImportChoices,
  newId: () => string,
): ImportPlan {
  const { list, version, history } = target;
  const fields = planFields(reading, list.setup.fields, history.fields, newId);
  const file = incomingParties(reading, fields);
  const staysOut = ({ deletedAt = 0 }: Person): boolean =>
    !choices.addDeleted && !history.undoTimes.includes(deletedAt);
  const matching = matchPeople(file, knownPeople(list, history.records, staysOut), choices.matches);
  const shared = { exportedVersion: history.exportedVersion, preferFile: choices.preferFile ?? false };
  const planning = { matching, version, newId, rules: mergeRules(reading, file, matching.isReissue, shared) };

  const { pairs, doubts } = matching.pairing;
  const tally = { added: 0, updated: 0, unchanged: 0, deleted: 0 };
  const plans: PartyPlan[] = [];
  let conflicts = 0;
  const parties = file.map((party) => {
    const plan: PartyPlan = { intents: [], records: [] };
    const host = party[0] && pairs.get(party[0])?.party;
    const people = party.map((incoming) => {
      const known = pairs.get(incoming);
      return known ? planKnown(incoming, known, plan, planning) : planNew(incoming, host, plan, planning);
    });
    for (const person of people) {
      tally[person.fate] += 1;
      conflicts += person.conflicts?.length ?? 0;
    }
    if (plan.records.length > 0) plans.push(plan);
    return { sheet: party[0]?.sheet ?? '', people };
  });

  const { people, sheets, warnings, questions } = reading;
  const total = countsOf(list).total + tally.added;
  const shownFields = [...fields.targets.values()].map(({ field, isNew }) => ({ ...field, isNew }));
  const missing = missingFrom(list, matching);
  return {
    preview: {
      people,
      sheets,
      warnings,
      questions,
      tally,
      conflicts,
      total,
      fields: shownFields,
      parties,
      doubts,
      missing,
    },
    fields: { imported: fields.imported, intents: fields.intents },
    parties: plans,
    isOwnExport: [...pairs].some(([{ exportedAs }, { id }]) => exportedAs === id),
    refusal: refusalOf(list, total, plans),
  };
}
