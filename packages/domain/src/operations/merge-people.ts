import { current } from 'immer';
import { findPerson, isListed, type Party, type Person } from '../model/party';
import { producers } from '../model/roles';
import { idSchema } from '../model/values';
import { absorbPerson } from './absorb-person';
import { changesOfMerge } from './merge-changes';
import { mergeIntoOthersParty, mergePartyProperties } from './merge-properties';
import { pairCompanions } from './pair-companions';
import { checkCompanionCount } from './person-input';
import { defineRule } from './rule';
import { isUndone } from './undone-rulings';

function absorbGuest(kept: { party: Party; person: Person }, merged: Party, id: string, at: number): void {
  const before = current(kept.party);
  const pairs = pairCompanions(before, kept.person.id, merged);
  (kept.person === kept.party ? mergePartyProperties : mergeIntoOthersParty)(kept.party, merged);
  const { companions, version: _version, clientVersion: _clientVersion, ...guest } = merged;
  const asGuest = {
    companionIds: companions.map((each) => each.id),
    partyId: before.id,
    changes: changesOfMerge(before, current(kept.party)),
  };
  absorbPerson(kept.person, guest, { id, asGuest }, at);
  for (const pair of pairs) {
    const double = findPerson(kept.party, pair.kept.id);
    if (double) absorbPerson(double, pair.merged, { id }, at);
  }
  kept.party.companions.push(...companions.filter((each) => !pairs.some((pair) => pair.merged === each)));
}

/** Makes `mergedId` an alias of `keptId`. A merged guest's companions join the kept party, unless it has them already. */
export const mergePeople = defineRule(
  'people.merge',
  { keptId: idSchema, mergedId: idSchema },
  {
    roles: producers,
    people: ({ keptId, mergedId }) => [keptId, mergedId],
    apply(work, { deviceOpId: id, keptId, mergedId }) {
      let kept = work.open(keptId);
      let merged = work.open(mergedId);
      if (!kept || !merged) return { code: 'unknown_person' };
      if (isUndone(kept.person, id)) return undefined;
      if (kept.person === merged.person) return { code: 'same_person' };
      // A party cannot lose its guest to one of its own companions.
      if (merged.person === kept.party) [kept, merged] = [merged, kept];
      if (!isListed(kept.person) || !isListed(merged.person)) return { code: 'guest_deleted' };
      if (kept.person.erased || merged.person.erased) return { code: 'erased' };
      if (merged.person === merged.party) {
        if (kept.party.erased) return { code: 'erased' };
        absorbGuest(kept, current(merged.party), id, work.at);
        work.removeParty(merged.party.id);
      } else {
        absorbPerson(kept.person, current(merged.person), { id, companionOf: merged.party.id }, work.at);
        merged.party.companions.splice(merged.party.companions.indexOf(merged.person), 1);
      }
      return checkCompanionCount(kept.party.companions.filter(isListed).length);
    },
  },
);
