import { isListed } from '@guestlist/domain';
import { slices } from '../../../base/long-work';
import type { PersonalLinks } from '../../../core/links/personal-links';
import type { Services } from '../../../core/services';
import { loadKeys } from '../keys';

const PARTIES_PER_TURN = 500;

export function personalLinks({ db, views }: Services): PersonalLinks {
  return async (origin, eventId) => {
    const keys = await loadKeys(db);
    const { list } = await views.read(eventId);
    const parties = [...list.parties()].filter((party) => isListed(party) && !party.waiting);
    const links = new Map<string, string>();
    for await (const slice of slices(parties, PARTIES_PER_TURN)) {
      for (const party of slice) links.set(party.id, keys.pageUrl(origin, eventId, party));
    }
    return links;
  };
}
