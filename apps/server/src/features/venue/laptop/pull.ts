import { changedParties, pullFromHome, type Party, type ReturnedWork, type Setup } from '@guestlist/domain';
import type { Db, Tables } from '../../../base/database/tables';
import type { CarriedEvent } from '../tables';
import type { HomeLine } from './home-line';
import { VenueOutbox } from './outbox';

type Picture = Omit<Tables['pictures'], 'eventId' | 'createdAt'>;

/** All that changed at home since the last pull. */
export interface HomeNews {
  pulled: NonNullable<CarriedEvent['pulled']>;
  /** It is the whole list. */
  reset: boolean;
  setup: Setup;
  parties: Map<string, Party | undefined>;
  returned: ReturnedWork[];
  /** Those that the laptop lacks. */
  pictures: Picture[];
}

/** Reads every page before any is used, so that the doors never see half of home's changes. */
export async function pullNews(db: Db, line: HomeLine, eventId: string, carried?: CarriedEvent): Promise<HomeNews> {
  const after = carried?.pulled?.version ?? 0;
  const known = { after, operations: await new VenueOutbox(db, eventId).countAppliedAfter(after) };
  const parties = new Map<string, Party | undefined>();
  let [since, setup, reset] = [carried?.pulled?.cursor, carried?.homeSetup, false];
  for (;;) {
    const asked = { since, seen: carried?.seen ?? undefined, known: reset ? undefined : known };
    const { changes, head, returned, pictures: named } = await line.ask(pullFromHome, asked);
    if (changes.reset) parties.clear();
    for (const [id, party] of changedParties(changes)) parties.set(id, party);
    since = changes.cursor;
    setup = changes.setup ?? setup;
    if (changes.reset) reset = true;
    if (changes.more) continue;
    if (!setup) throw new Error('Home sent a list with no setup');

    const held = await db.selectFrom('pictures').select('id').where('eventId', '=', eventId).execute();
    const pictures: Picture[] = [];
    for (const picture of named.filter(({ id }) => !held.some((each) => each.id === id))) {
      pictures.push({ ...picture, bytes: await line.picture(picture.id) } as Picture);
    }
    return { pulled: { ...head, cursor: changes.cursor }, reset, setup, parties, returned, pictures };
  }
}
