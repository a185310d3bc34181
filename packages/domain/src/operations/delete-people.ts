import * as v from 'valibot';
import { everyoneIn, isListed, listedIn, type Party, type Person } from '../model/party';
import { producers, roles } from '../model/roles';
import { idSchema } from '../model/values';
import { isKnownToClient } from '../model/visibility';
import { hasAttendedAnyOccasion, standingAtAnyOccasion } from '../occasions/places';
import { mayChange, personIdsSchema } from './edit-people';
import { checkRoomFor } from './person-input';
import { defineRule } from './rule';
import type { Workspace } from './workspace';

/**
 * A refusal would tell the client who has come. So whoever they remove leaves their view, and someone who has come
 * stays for the staff with their party's guest, just as if the check-in had followed the removal.
 */
function removeForClient(work: Workspace, party: Party, person: Person): void {
  if (!isKnownToClient(party) || !isKnownToClient(person)) return;
  function remove(leaver: Person, mustStay = false): void {
    if (mustStay || hasAttendedAnyOccasion(leaver)) leaver.revivedAt = work.now;
    else leaver.deletedAt = work.at;
  }
  if (person !== party) return remove(person);
  for (const companion of party.companions.filter(isKnownToClient)) remove(companion);
  remove(party, party.companions.some(isListed));
}

/** Deleting a guest deletes their party. */
export const deletePeople = defineRule(
  'people.delete',
  {
    personIds: personIdsSchema,
    /** The check-ins that a producer was warned of. Any other standing check-in refuses the deletion. */
    seenCheckIns: v.optional(v.array(idSchema)),
  },
  {
    roles,
    people: ({ personIds }) => personIds,
    apply(work, { personIds, seenCheckIns }) {
      const seen = new Set(work.author.role === 'producer' ? seenCheckIns : []);
      for (const personId of personIds) {
        const found = work.open(personId);
        if (!found) return { code: 'unknown_person' };
        const { party, person } = found;
        if (work.author.role === 'client') {
          removeForClient(work, party, person);
          continue;
        }
        for (const leaver of person === party ? listedIn(party) : [person].filter(isListed)) {
          if (!mayChange(work, leaver)) return { code: 'forbidden' };
          const unseen = standingAtAnyOccasion(leaver).some(({ id, action }) => action === 'in' && !seen.has(id));
          if (unseen) return { code: 'has_attended' };
          leaver.deletedAt = work.at;
          delete leaver.revivedAt;
        }
      }
      return undefined;
    },
  },
);

/** Restoring a guest restores those deleted with them. For someone who is listed, it marks a revival as reviewed. */
export const restorePeople = defineRule(
  'people.restore',
  { personIds: personIdsSchema },
  {
    roles: producers,
    people: ({ personIds }) => personIds,
    apply(work, { personIds }) {
      const restored = new Set<Person>();
      for (const personId of personIds) {
        const found = work.open(personId);
        if (!found) return { code: 'unknown_person' };
        const { party, person } = found;
        delete person.revivedAt;
        const returning =
          person === party
            ? everyoneIn(party).filter(({ deletedAt }) => deletedAt === party.deletedAt)
            : [party, person];
        for (const each of returning) if (!isListed(each)) restored.add(each);
      }
      for (const person of restored) delete person.deletedAt;
      return checkRoomFor(work, restored.size);
    },
  },
);
