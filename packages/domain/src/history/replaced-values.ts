import * as v from 'valibot';
import { changedPart } from '../model/changed-part';
import { everyoneIn, type Party, type Person } from '../model/party';
import { propertyNames } from '../model/properties';
import type { Effect } from '../operations/effect';

const valueSchema = v.nullable(v.union([v.string(), v.number(), v.boolean()]));

/** One value that an operation changed. `field` is a person's property or a custom field's id. */
export const replacedValueSchema = v.object({
  personId: v.string(),
  field: v.string(),
  /** On a table or a term of the bill: the occasion whose it is, unless that is the main one. */
  occasionId: v.optional(v.string()),
  from: valueSchema,
  to: valueSchema,
});
export type ReplacedValue = v.InferOutput<typeof replacedValueSchema>;

const TRACKED = [...propertyNames, 'deletedAt', 'rehearsal', 'invited'] as const;

function replacedIn(before: Person & Partial<Party>, after: Person & Partial<Party>): ReplacedValue[] {
  const fieldIds = Object.keys({ ...before.values, ...after.values });
  return [
    ...TRACKED.map((field) => ({ field, from: before[field] ?? null, to: after[field] ?? null })),
    ...fieldIds.map((field) => ({ field, from: before.values[field] ?? null, to: after.values[field] ?? null })),
  ]
    .filter(({ from, to }) => from !== to)
    .map((change) => ({ personId: after.id, ...change }));
}

function peopleOn(parties: Effect['parties'], side: 'before' | 'after'): Person[] {
  return parties.flatMap(({ [side]: party }) => (party ? everyoneIn(party) : []));
}

/** By each alias, the id that it stands for. */
function aliasesOf(people: Person[]): Map<string, string> {
  return new Map(people.flatMap(({ id, aliases = [] }) => aliases.map((alias) => [alias, id])));
}

/**
 * For a merge or its undo, who went into whom, by name, and no more. Their other values would be logged under the
 * kept person's id, where erasing them after an undo would not reach.
 */
function replacedByMerge(parties: Effect['parties']): ReplacedValue[] | undefined {
  const aliases = aliasesOf(peopleOn(parties, 'after'));
  if (aliases.size === aliasesOf(peopleOn(parties, 'before')).size) return undefined;
  const gone = peopleOn(parties, 'before').filter(({ id }) => aliases.has(id));
  return gone.flatMap(({ id, name = null }) => [
    { personId: id, field: 'name', from: name, to: null },
    { personId: id, field: 'id', from: id, to: aliases.get(id) ?? null },
  ]);
}

/** What an operation replaced in people who existed before it: the history, and the way to undo. */
export function replacedValues(effect: Effect): ReplacedValue[] {
  const parties = effect.parties.map((whole) => {
    if (!whole.before || !whole.after) return whole;
    const [before, after] = changedPart(whole.before, whole.after);
    return { before, after };
  });
  const merged = replacedByMerge(parties);
  if (merged) return merged;
  return parties.flatMap(({ before, after }) => {
    if (!before || !after) return [];
    const earlier = new Map(everyoneIn(before).map((person) => [person.id, person]));
    return everyoneIn(after).flatMap((person) => {
      const previous = earlier.get(person.id);
      return previous && previous !== person ? replacedIn(previous, person) : [];
    });
  });
}
