import { isListed, liftStop, readStops, sendWays, type Stop } from '@guestlist/domain';
import { failure } from '../../base/http/http-error';
import { slices } from '../../base/long-work';
import { loadPartiesOf } from '../../core/list/party-store';
import type { Router } from '../../core/router';
import { rsvpFailure, type RsvpContext } from './context';
import { EVERYONE, isStoppedByGuest, liftStops, ownerScope } from './stops';

const PARTIES_PER_TURN = 1000;

export function stopRoutes(router: Router, { db, keys, views, now }: RsvpContext): void {
  router.serve(readStops, async ({ eventId }) => {
    const scopes = [EVERYONE, await ownerScope(db, eventId)];
    const rows = await db.selectFrom('rsvpStops').select(['phoneHash', 'scope']).where('scope', 'in', scopes).execute();
    const authors = new Map<string | undefined, Stop['by']>();
    for (const { phoneHash, scope } of rows)
      authors.set(phoneHash, scope === EVERYONE ? 'guest' : (authors.get(phoneHash) ?? 'producer'));
    const parties = rows.length > 0 ? [...(await views.read(eventId)).list.parties()].filter(isListed) : [];
    const stops: Stop[] = [];
    for await (const slice of slices(parties, PARTIES_PER_TURN)) {
      for (const party of slice) {
        for (const channel of sendWays) {
          const by = authors.get(keys.partyHash(party, channel));
          if (by) stops.push({ partyId: party.id, channel, by });
        }
      }
    }
    return { stops };
  });

  router.serve(liftStop, async ({ eventId, params }) => {
    const [party] = await loadPartiesOf(db, eventId, [params.partyId]);
    if (!party?.phone) throw failure(404, 'not_found');
    const hash = keys.phoneHash(party.phone);
    if (await isStoppedByGuest(db, hash)) throw rsvpFailure(409, 'stopped_by_guest');
    await liftStops(db, await ownerScope(db, eventId), [hash], now());
  });
}
