import type { EventList } from '../list/event-list';
import { everyoneIn, listedIn } from '../model/party';
import type { Field } from '../model/setup';
import { emailIn } from '../model/values';
import { deleteFieldIntents, editIntents } from './intents';
import type { Intent } from './operation';

export type FieldChanges = Partial<Omit<Field, 'id' | 'kind'>>;
/** By a removed choice, the choice that takes its place. Null clears it. */
export type ChoiceFates = ReadonlyMap<string, string | null>;

/** Who holds each value of a field. Deleted people count, since they can be restored. */
export function holdersByValue(list: EventList, fieldId: string): Map<string, string[]> {
  const holders = new Map<string, string[]>();
  for (const party of list.parties()) {
    for (const { id, values } of everyoneIn(party)) {
      const value = values[fieldId];
      if (value === undefined) continue;
      if (holders.has(value)) holders.get(value)?.push(id);
      else holders.set(value, [id]);
    }
  }
  return holders;
}

/** The values in use that `options` would leave without a choice, and who holds them. */
export function strandedChoices(list: EventList, fieldId: string, options: readonly string[]): Map<string, string[]> {
  const holders = holdersByValue(list, fieldId);
  for (const option of options) holders.delete(option);
  return holders;
}

/** The field changes first, so that a value can move to a choice that is new. */
export function editFieldIntents(
  list: EventList,
  edit: { fieldId: string; changes: FieldChanges; position?: number; fates?: ChoiceFates },
  seenVersion: number,
): Intent[] {
  const { fieldId, changes, position, fates } = edit;
  const holders = fates && holdersByValue(list, fieldId);
  const moves = [...(fates ?? [])].flatMap(([choice, fate]) =>
    editIntents(holders?.get(choice) ?? [], { values: { [fieldId]: fate } }, seenVersion),
  );
  return [{ kind: 'field.edit', fieldId, changes, position }, ...moves];
}

/**
 * Gives each party without an e-mail the first address that its people have in a field. The field is deleted only if it
 * then holds nothing else, such as a companion's own address.
 */
export function emailsFromField(
  list: EventList,
  fieldId: string,
  seenVersion: number,
): { parties: number; keepsField: boolean; intents: Intent[] } {
  const edits: Intent[] = [];
  let keepsField = false;
  for (const party of list.parties()) {
    const found = [party, ...listedIn(party)].map(({ values }) => values[fieldId] && emailIn(values[fieldId]));
    const email = party.email ?? found.find(Boolean);
    if (email !== party.email && !party.erased) edits.push(...editIntents([party.id], { email }, seenVersion));
    keepsField ||= everyoneIn(party).some(
      ({ values }) => fieldId in values && (party.erased ?? values[fieldId] !== email),
    );
  }
  const deletion = keepsField ? [] : deleteFieldIntents(list, fieldId, seenVersion);
  return { parties: edits.length, keepsField, intents: [...edits, ...deletion] };
}
