import { draftOver } from '../list/draft-over';
import type { EventList } from '../list/event-list';
import { findPerson, isListed } from '../model/party';
import { applyOperation } from '../operations/apply-operation';
import { MOST_LOOK_ALIKES } from '../operations/edit-billing';
import type { Intent } from '../operations/operation';
import type { Refusal } from '../operations/outcome';
import type { NamedPerson } from '../search/found-guests';

/** These people as `list` has them now: the merged appear once, and the deleted not at all. */
export function stillListed(list: EventList, people: readonly NamedPerson[]): NamedPerson[] {
  const byId = new Map<string, NamedPerson>();
  for (const { person: then } of people) {
    const [party, person] = [list.partyOf(then.id), list.person(then.id)];
    if (party && person && isListed(person)) byId.set(person.id, { party, person });
  }
  return [...byId.values()];
}

/** Rules that no two of these are one person. The statement's question about look-alike walk-ins shares the ruling. */
export function distinctPeopleIntents(
  people: readonly NamedPerson[],
): Extract<Intent, { kind: 'look-alike.dismiss' }>[] {
  const ids = people.map(({ person }) => person.id);
  return ids.slice(1).map((id, place) => ({
    kind: 'look-alike.dismiss',
    walkInId: id,
    otherIds: ids.slice(0, Math.min(place + 1, MOST_LOOK_ALIKES)),
  }));
}

export function areRuledDistinct(list: EventList, people: readonly NamedPerson[]): boolean {
  const rulings = list.setup.billing?.distinctFrom ?? {};
  return distinctPeopleIntents(people).every(({ walkInId: id, otherIds }) =>
    otherIds.every((other) => rulings[id]?.includes(other) || rulings[other]?.includes(id)),
  );
}

export function mergeIntents(keptId: string, mergedIds: readonly string[]): Intent[] {
  return mergedIds.map((mergedId) => ({ kind: 'people.merge', keptId, mergedId }));
}

export interface MergePreview extends NamedPerson {
  /** How many people the list would count. */
  total: number;
}

/** What a merge would leave, or why it would be refused, worked out by the merge itself. */
export function previewMerge(list: EventList, keptId: string, mergedIds: readonly string[]): MergePreview | Refusal {
  const draft = draftOver(list);
  const circumstances = { author: { id: '', displayName: '', role: 'producer' as const }, now: 0, version: 0 };
  for (const intent of mergeIntents(keptId, mergedIds)) {
    const { outcome } = applyOperation(draft, { ...intent, deviceOpId: keptId, at: 0 }, circumstances);
    if (outcome.status === 'refused') return outcome.refusal;
  }
  const party = draft.partyOf(keptId);
  const person = party && findPerson(party, keptId);
  return person ? { party, person, total: draft.counts.total } : { code: 'unknown_person' };
}
