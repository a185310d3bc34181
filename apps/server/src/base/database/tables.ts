import type { Counts, LinkKind, Operation, Outcome, Party, ReplacedValue, Role, Setup, User } from '@guestlist/domain';
import type { ColumnType, Generated, Kysely } from 'kysely';

/** Read as a value and written as JSON text, which both drivers take alike. */
export type Json<Value> = ColumnType<Value, string, string>;

/** Features with tables of their own add to this interface from their folders. */
export interface Tables {
  secrets: { name: string; value: string };
  users: {
    id: string;
    kind: User['kind'];
    /** Null for those who came by a link, and for a deleted account. */
    login: string | null;
    passwordHash: string | null;
    displayName: string;
    administrator: boolean;
    createdAt: Date;
    disabledAt: Date | null;
  };
  sessions: {
    id: string;
    userId: string;
    generation: number;
    expiresAt: Date;
    renewedAt: Date;
    /** Null for those who came by a link, whose access ends with the link. */
    startedAt: Date | null;
    device: string | null;
    address: string | null;
  };
  links: {
    id: Generated<string>;
    secret: string;
    kind: LinkKind;
    eventId: string | null;
    role: Role | null;
    hostId: string | null;
    /** Whose password it resets, or who made the invitation. */
    userId: string | null;
    expiresAt: Date | null;
  };
  events: {
    id: string;
    ownerId: string;
    version: number;
    setup: Json<Setup>;
    setupVersion: number;
    counts: Json<Counts>;
    endsAt: Date;
    createdAt: Date;
  };
  memberships: { eventId: string; userId: string; role: Role; hostId: string | null; endedAt: Date | null };
  /** A random mark for each commit. A cursor whose mark is missing comes from a history that a restore replaced. */
  eventVersions: { eventId: string; version: number; mark: string };
  /** A null `doc` is a party that was merged away. A negative `version` is a staged batch's placeholder. */
  parties: { eventId: string; id: string; version: number; doc: Json<Party | null>; hostIds: string[] | null };
  /** The party of each companion and alias. A guest's id is their party's. */
  people: { eventId: string; id: string; partyId: string };
  /** `version` is null while the batch is hidden. */
  stagedBatches: { eventId: string; placeholder: number; version: number | null; createdAt: Date };
  operations: {
    eventId: string;
    id: string;
    /** For a refusal, the version that the list had at the time. */
    version: number;
    position: number;
    authorId: string;
    personIds: string[];
    operation: Json<Operation>;
    outcome: Json<Outcome>;
    replaced: Json<ReplacedValue[]>;
    receivedAt: Date;
  };
}

export type Db = Kysely<Tables>;
