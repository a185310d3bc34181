import { current } from 'immer';
import { compareEntries, disputedEntries } from '../attendance/presence';
import type { Merge, Person } from '../model/party';
import { placeOfPerson, withPlace } from '../occasions/places';
import { changesOfMerge } from './merge-changes';
import { mergePersonProperties } from './merge-properties';

function disputedIds(person: Person): string[] {
  return disputedEntries(person).map(({ id }) => id);
}

/** Someone who was invited under either name is invited. A walk-in has no invitation to bring. */
function mergedInvitation(kept: Person, merged: Person): boolean | undefined {
  const listed = [kept, merged].filter(({ origin }) => origin !== 'walk_in');
  const choices = (listed.length > 0 ? listed : [kept, merged]).map(({ invited }) => invited);
  return [true, undefined, false].find((choice) => choices.includes(choice));
}

/** Merges two people as they are shown at one occasion. */
function absorbAtOccasion(kept: Person, merged: Person): void {
  const asked = [kept, merged].flatMap(disputedIds);
  kept.invited = mergedInvitation(kept, merged);
  kept.entries = [...kept.entries, ...merged.entries].sort(compareEntries);
  mergePersonProperties(kept, merged);
  // If both were checked in, the producer has just said that they are one, and is not asked again. A question that
  // was already open about either seat stays open.
  if (asked.length > 0) kept.doorNames = [...(kept.doorNames ?? []), ...(merged.doorNames ?? [])];
  const answered = disputedIds(kept).filter((id) => !asked.includes(id));
  if (answered.length > 0) kept.settledEntries = [...(kept.settledEntries ?? []), ...answered];
}

/** Makes `merged` part of `kept`, who must be open for change, and leaves with them the record that can undo it. */
export function absorbPerson(kept: Person, merged: Person, merge: Omit<Merge, 'was' | 'changes'>, at: number): void {
  const before = current(kept);
  const { merges = [], ...was } = merged;
  absorbAtOccasion(kept, merged);
  for (const id of Object.keys({ ...before.occasions, ...merged.occasions })) {
    const shown = withPlace(before, before.occasions?.[id]);
    absorbAtOccasion(shown, withPlace(merged, merged.occasions?.[id]));
    kept.occasions = { ...kept.occasions, [id]: placeOfPerson(shown) };
    kept.doorNames ??= shown.doorNames;
  }
  kept.values = { ...merged.values, ...kept.values };
  if ((before.name === undefined) !== (merged.name === undefined)) kept.namedAt = at;
  if (merged.inPlaceOf) {
    kept.inPlaceOf = [...merged.inPlaceOf, ...(before.inPlaceOf ?? [])];
    kept.setAside = { ...merged.setAside, ...before.setAside };
  }
  // A walk-in who turns out to have been invited is not a walk-in.
  if (kept.origin === 'walk_in') kept.origin = merged.origin;

  const changes = changesOfMerge(before, current(kept));
  kept.merges = [...(before.merges ?? []), ...merges, { ...merge, was, changes }];
  kept.aliases = [...(before.aliases ?? []), merged.id, ...(merged.aliases ?? [])];
  if (merged.undoneRulings)
    kept.undoneRulings = [...new Set([...(before.undoneRulings ?? []), ...merged.undoneRulings])];
}
