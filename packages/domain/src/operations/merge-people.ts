import { current } from 'immer';
import { compareEntries, disputedEntries } from '../attendance/presence';
import { isListed, type Party, type Person } from '../model/party';
import { producers } from '../model/roles';
import { idSchema } from '../model/values';
import { placeOfPerson, withPlace } from '../occasions/places';
import { mergePartyProperties, mergePersonProperties } from './merge-properties';
import { checkCompanionCount } from './person-input';
import { defineRule } from './rule';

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

function absorbPerson(kept: Person, merged: Person): void {
  const before = current(kept);
  absorbAtOccasion(kept, merged);
  for (const id of Object.keys({ ...before.occasions, ...merged.occasions })) {
    const shown = withPlace(before, before.occasions?.[id]);
    absorbAtOccasion(shown, withPlace(merged, merged.occasions?.[id]));
    kept.occasions = { ...kept.occasions, [id]: placeOfPerson(shown) };
    kept.doorNames ??= shown.doorNames;
  }
  kept.aliases = [...(kept.aliases ?? []), merged.id, ...(merged.aliases ?? [])];
  kept.values = { ...merged.values, ...kept.values };
  // A walk-in who turns out to have been invited is not a walk-in.
  if (kept.origin === 'walk_in') kept.origin = merged.origin;
}

function absorbParty(kept: Party, merged: Party): void {
  mergePartyProperties(kept, merged);
  kept.companions.push(...merged.companions);
}

/** Makes `mergedId` a permanent alias of `keptId`. A merged guest's companions join the kept person's party. */
export const mergePeople = defineRule(
  'people.merge',
  { keptId: idSchema, mergedId: idSchema },
  {
    roles: producers,
    people: ({ keptId, mergedId }) => [keptId, mergedId],
    apply(work, { keptId, mergedId }) {
      let kept = work.open(keptId);
      let merged = work.open(mergedId);
      if (!kept || !merged) return { code: 'unknown_person' };
      if (kept.person === merged.person) return { code: 'same_person' };
      // A party cannot lose its guest to one of its own companions.
      if (merged.person === kept.party) [kept, merged] = [merged, kept];
      if (!isListed(kept.person) || !isListed(merged.person)) return { code: 'guest_deleted' };
      if (kept.person.erased || merged.person.erased) return { code: 'erased' };
      if (kept.party.erased && merged.person === merged.party) return { code: 'erased' };
      const mergedPerson = current(merged.person);
      if (merged.person === merged.party) {
        absorbParty(kept.party, current(merged.party));
        work.removeParty(merged.party.id);
      } else merged.party.companions.splice(merged.party.companions.indexOf(merged.person), 1);
      absorbPerson(kept.person, mergedPerson);
      return checkCompanionCount(kept.party.companions.filter(isListed).length);
    },
  },
);
