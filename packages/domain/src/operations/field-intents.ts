import type { EventList } from '../list/event-list';
import { everyoneIn } from '../model/party';
import type { Field } from '../model/setup';
import { editIntents } from './intents';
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
