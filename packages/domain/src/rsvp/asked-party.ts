import type { Party } from '../model/party';
import type { OccasionDetails, Setup } from '../model/setup';
import { otherOccasions } from '../occasions/occasions';
import { partyAt } from '../occasions/projection';
import { invitedIn } from './stages';

/** `askedAt` is missing for the main occasion. */
export type AskedParty = Party & { askedAt?: OccasionDetails };

/**
 * A party at the occasion that its messages name, and that a plain yes or no answers for. That is the main one, or else
 * the first to which any of them is invited. A list that shows another occasion is asked about that one alone.
 */
export function askedParty(setup: Setup, party: Party): AskedParty {
  if (!setup.occasions || setup.occasionId || invitedIn(party).length > 0) return party;
  for (const askedAt of otherOccasions(setup)) {
    const there = partyAt(party, askedAt);
    if (invitedIn(there).length > 0) return { ...there, askedAt };
  }
  return party;
}

export function findAskedParty(
  list: { setup: Setup; party: (id: string) => Party | undefined },
  partyId: string,
): AskedParty | undefined {
  const party = list.party(partyId);
  return party && askedParty(list.setup, party);
}
