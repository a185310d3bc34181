import type { Party } from '../model/party';
import type { Occasion } from '../model/setup';
import type { Draft, WritableList } from '../operations/draft';
import { partyAt, setupAt, storedParty, storedSetup } from './projection';

/** A draft as one operation at an occasion sees and changes it. This is why no rule has to know of occasions. */
export function draftAt(draft: Draft, occasion: Occasion): WritableList {
  let setup = setupAt(draft.setup, occasion);
  const shown = new Map<Party, Party>();
  function show(party: Party | undefined): Party | undefined {
    if (party && !shown.has(party)) shown.set(party, partyAt(party, occasion));
    return party && shown.get(party);
  }
  return {
    get setup() {
      return setup;
    },
    set setup(changed) {
      setup = changed;
      draft.setup = storedSetup(draft.setup, changed);
    },
    // Limits and caps are the whole event's.
    counts: draft.counts,
    sideCounts: draft.sideCounts,
    party: (id) => show(draft.party(id)),
    partyOf: (id) => show(draft.partyOf(id)),
    hostedBy: (id) => draft.hostedBy(id).map((party) => partyAt(party, occasion)),
    put: (id, party) => draft.put(id, party && storedParty(party, occasion)),
  };
}
