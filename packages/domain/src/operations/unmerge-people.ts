import { current } from 'immer';
import * as v from 'valibot';
import { isListed, listedIn, type Merge, type Party, type Person } from '../model/party';
import { producers } from '../model/roles';
import { idSchema } from '../model/values';
import { withoutChanges } from './merge-changes';
import { checkCompanionCount, checkRoomFor } from './person-input';
import { defineRule } from './rule';
import { separatePerson } from './separate-person';
import { isUndone, markUndone } from './undone-rulings';

/** The record of a merge that still stands. Companions who were merged along with their guest have records of their own. */
export function findMerge(person: Person | undefined, mergeId: string): Merge | undefined {
  return person?.merges?.find(({ id, asGuest, companionOf }) => id === mergeId && (asGuest ?? companionOf));
}

/** A party without all whom one merge made part of its people, and those people. */
function takeApart(party: Party, mergeId: string): { left: Party; returning: Person[] } {
  const returning: Person[] = [];
  function separated<P extends Person>(person: P): P {
    const merge = person.merges?.find(({ id }) => id === mergeId);
    if (!merge) return person;
    const { kept, merged } = separatePerson(person, merge);
    returning.push(merged);
    return separated(kept);
  }
  return { left: { ...separated(party), companions: party.companions.map(separated) }, returning };
}

/** Undoes a merge. The merged person returns as they were, with their own check-ins and companions. */
export const unmergePeople = defineRule(
  'people.unmerge',
  {
    /** The `deviceOpId` of the merge. The two people are given as it gave them. */
    mergeId: idSchema,
    keptId: idSchema,
    mergedId: idSchema,
    /** If the merged person was a companion: their guest. */
    guestId: v.optional(idSchema),
  },
  {
    roles: producers,
    people: ({ keptId, mergedId, guestId }) => [keptId, mergedId, ...(guestId ? [guestId] : [])],
    apply(work, { mergeId, keptId, mergedId, guestId }) {
      const [kept, host] = [work.open(keptId), work.open(guestId ?? keptId)?.party];
      if (!kept || !host) return { code: 'unknown_person' };
      if (isUndone(kept.person, mergeId)) return undefined;
      markUndone(kept.person, mergeId);
      const merge = findMerge(current(kept.person), mergeId);
      if (!merge) return work.open(mergedId)?.person === kept.person ? { code: 'nothing_to_undo' } : undefined;
      if (!isListed(kept.person) || !isListed(host)) return { code: 'guest_deleted' };

      const { left, returning } = takeApart(current(kept.party), mergeId);
      const { asGuest, was } = merge;
      let home: Party;
      if (asGuest) {
        const people = new Map([...left.companions, ...returning].map((each) => [each.id, each]));
        people.delete(kept.person.id);
        const companions = asGuest.companionIds.flatMap((id) => people.get(id) ?? []);
        home = { ...was, ...people.get(was.id), name: was.name ?? left.name, companions, version: work.version };
        const staying = left.companions.filter((each) => !companions.includes(each));
        const changes = left.id === asGuest.partyId ? asGuest.changes : [];
        work.addParty({ ...withoutChanges(left, changes), companions: staying });
      } else {
        const party = host === kept.party ? left : current(host);
        home = { ...party, companions: [...party.companions, ...returning] };
        work.addParty(left);
      }
      work.addParty(home);
      return checkCompanionCount(listedIn(home).length - 1) ?? checkRoomFor(work, returning.length);
    },
  },
);
