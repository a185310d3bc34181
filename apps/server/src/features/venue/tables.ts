import type { Commit, Outcome, Party, Setup, VenueAuthor } from '@guestlist/domain';
import type { ColumnType, Generated, Selectable } from 'kysely';
import type { Json, Tables } from '../../base/database/tables';

type OptionalJson<Value> = ColumnType<Value | null, undefined, string | null>;

declare module '../../base/database/tables' {
  interface Tables {
    venueLaptops: { eventId: string; id: string; release: string };
    /** Home's commits that hold work from the venue, and nothing else. `authors` is by id. */
    venueCommits: { eventId: string; version: number; authors: Json<Record<string, VenueAuthor>> };
    /** The operation itself stays in the log alone, where an erasure finds it. */
    venueSetbacks: {
      eventId: string;
      id: string;
      displayName: string;
      outcome: Json<Outcome>;
      dismissed: Generated<boolean>;
    };
    carriedEvents: {
      eventId: string;
      laptopId: string;
      home: string;
      secret: string;
      receipt: string;
      /** From `leaving` on the list is gone, and only late hand-ins are passed on. It is `left` once home knows. */
      stage: 'carried' | 'leaving' | 'left';
      clockOffset: number;
      caughtUpAt: Date;
      seen: OptionalJson<Commit>;
      pulled: OptionalJson<Commit & { cursor: string }>;
      homeSetup: OptionalJson<Setup>;
      /** The laptop's last version at which its list was exactly home's. */
      settledVersion: number;
    };
    /** Home's parties as last pulled. */
    homeParties: { eventId: string; id: string; doc: Json<Party | null> };
    /** From `version` on, the laptop's list held home's up to `homeVersion`. */
    homePulls: { eventId: string; version: number; homeVersion: number };
    /** How each operation that the laptop applied stands at home. */
    venueOutbox: {
      eventId: string;
      id: string;
      version: number;
      position: number;
      author: Json<VenueAuthor>;
      /** Its door time, by home's clock. */
      at: number;
      progress: 'unsent' | 'blocked' | 'applied' | 'refused';
      /** The version that applied it. For a blocked one, home's version when it was tried. */
      homeVersion: number | null;
    };
  }
}

export type CarriedEvent = Selectable<Tables['carriedEvents']>;
