import {
  applyOperation,
  Draft,
  mayYetApply,
  noSideCounts,
  peopleNamedBy,
  personIdsIn,
  quotasReadBy,
  replacedInSetup,
  replacedValues,
  spanOf,
  withoutErased,
  type Author,
  type Counts,
  type Operation,
  type Outcome,
  type Party,
  type Refusal,
  type ReplacedValue,
  type Setup,
  type SideCounts,
} from '@guestlist/domain';
import { sql } from 'kysely';
import { prepared } from '../../base/database/prepared';
import type { Db } from '../../base/database/tables';
import { failure } from '../../base/http/http-error';
import { newMark } from './cursor';
import { loadPartiesHostedBy, loadPartiesOf, selectingPartiesOf, storingParties } from './party-store';
import { partyIn, type PartyRow } from './read-changes';

export interface AuthoredOperation {
  author: Author;
  operation: Operation;
}

interface LoggedOperation {
  id: string;
  position: number;
  author_id: string;
  person_ids: readonly string[];
  operation: Operation;
  outcome: Outcome;
  replaced: ReplacedValue[];
}

/** Work on one event's list under its row lock. All of it, and whatever else is done through `db`, commits as one. */
export class ListTransaction {
  /** The list as changed so far. It holds only the parties loaded. */
  readonly draft: Draft;
  /** The version that this commit will have. */
  readonly version: number;
  private readonly loaded = new Map<string, Party>();
  private readonly hosted = new Map<string, Party[]>();
  private readonly outcomes = new Map<string, Outcome>();
  private readonly log: LoggedOperation[] = [];
  private hasChanged = false;

  private constructor(
    readonly db: Db,
    readonly eventId: string,
    private readonly head: { version: number; setup: Setup; counts: Counts & { side?: SideCounts } },
    readonly now: number,
  ) {
    this.version = head.version + 1;
    const partyOf = (personId: string): Party | undefined => this.loaded.get(personId);
    const party = (id: string): Party | undefined => (partyOf(id)?.id === id ? partyOf(id) : undefined);
    const hostedBy = (hostId: string): Party[] => this.hosted.get(hostId) ?? [];
    const { side: sideCounts = noSideCounts, ...counts } = head.counts;
    this.draft = new Draft({ setup: head.setup, counts, sideCounts, party, partyOf, hostedBy });
  }

  static async begin(db: Db, eventId: string, now: () => number): Promise<ListTransaction> {
    const event = db.selectFrom('events').select(['version', 'setup', 'counts']).where('id', '=', eventId);
    const head = await event.forNoKeyUpdate().executeTakeFirst();
    if (!head) throw failure(404, 'not_found');
    return new ListTransaction(db, eventId, head, now());
  }

  /** Brings these people's parties into `draft`. */
  async load(personIds: readonly string[]): Promise<void> {
    for (const party of await loadPartiesOf(this.db, this.eventId, this.missing(personIds))) this.hold(party);
  }

  /** Applies operations in order. One that was applied or refused before gets its first outcome again. */
  async apply(operations: readonly AuthoredOperation[]): Promise<Outcome[]> {
    await this.prepare(operations);
    const outcomes: Outcome[] = [];
    for (const each of operations) {
      await this.loadQuotas(each);
      outcomes.push(this.outcomes.get(each.operation.deviceOpId) ?? this.decide(each));
    }
    return outcomes;
  }

  /** Does logged operations again, on parties that were put back as they were before. Each keeps its first version. */
  async replay(operations: readonly (AuthoredOperation & { version: number })[]): Promise<void> {
    await this.load(operations.flatMap(({ operation }) => peopleNamedBy(operation)));
    for (const { author, operation, version } of operations) {
      await this.loadQuotas({ author, operation });
      const { outcome } = applyOperation(this.draft, operation, { author, now: this.now, version });
      this.hasChanged ||= outcome.status === 'applied';
    }
  }

  /** Refuses operations for good, unless they have an outcome already. */
  async refuse(operations: readonly AuthoredOperation[], refusal: Refusal): Promise<Outcome[]> {
    await this.prepare(operations);
    const outcome: Outcome = { status: 'refused', refusal };
    return operations.map((each) => this.outcomes.get(each.operation.deviceOpId) ?? this.record(each, outcome, []));
  }

  /** Makes the commit raise the version though no operation did, as when staged parties are published. */
  markChanged(): void {
    this.hasChanged = true;
  }

  /** Stores everything in one statement. True if the list changed. */
  async store(): Promise<boolean> {
    const { eventId, draft, head, hasChanged } = this;
    const version = hasChanged ? this.version : head.version;
    const logging = sql`
      insert into operations
      select ${eventId}, id, ${version}, position, author_id, person_ids, operation, outcome, replaced, ${new Date(this.now)}
      from json_to_recordset(${JSON.stringify(this.log)}::text::json) as given (
        id uuid, position int, author_id text, person_ids uuid[], operation json, outcome json, replaced json)`;
    if (!hasChanged) {
      if (this.log.length > 0) await logging.execute(this.db);
      return false;
    }
    const newSetup =
      draft.setup === head.setup
        ? sql``
        : sql`, setup = ${JSON.stringify(draft.setup)}::text::json, setup_version = ${version}, ends_at = ${new Date(spanOf(draft.setup).endsAt)}`;
    const counts = JSON.stringify({ ...draft.counts, side: draft.sideCounts });
    await sql`${prepared}
      with ${storingParties(eventId, version, draft.changed, (id) => this.loaded.get(id)?.id)},
      logged as (${logging}),
      marked as (insert into event_versions values (${eventId}, ${version}, ${newMark()}))
      update events set version = ${version}, counts = ${counts}::text::json ${newSetup}
      where id = ${eventId}`.execute(this.db);
    return true;
  }

  private async loadQuotas({ author, operation }: AuthoredOperation): Promise<void> {
    for (const hostId of quotasReadBy(this.draft, author, operation)) {
      if (!this.hosted.has(hostId)) this.hosted.set(hostId, await loadPartiesHostedBy(this.db, this.eventId, hostId));
    }
  }

  private missing(personIds: readonly string[]): string[] {
    return [...new Set(personIds)].filter((id) => !this.loaded.has(id));
  }

  private hold(party: Party | undefined): void {
    if (party) for (const id of personIdsIn(party)) this.loaded.set(id, party);
  }

  /** Reads these operations' parties and earlier outcomes. One query, since the door waits for each. */
  private async prepare(authored: readonly AuthoredOperation[]): Promise<void> {
    const { eventId } = this;
    const operations = authored.map(({ operation }) => operation);
    const { rows } = await sql<PartyRow & { outcome: Outcome | null }>`
      select *, null::json as outcome
      from (${selectingPartiesOf(eventId, this.missing(operations.flatMap(peopleNamedBy)))}) as party
      union all
      select known.id, null, null, known.outcome
      from unnest(${operations.map(({ deviceOpId }) => deviceOpId)}::uuid[]) as asked, lateral (
        select id, outcome from operations where event_id = ${eventId} and id = asked offset 0
      ) as known`.execute(this.db);
    for (const row of rows) {
      if (row.outcome) this.outcomes.set(row.id, row.outcome);
      else this.hold(partyIn(row));
    }
  }

  private decide({ author, operation }: AuthoredOperation): Outcome {
    const { setup } = this.draft;
    const effect = applyOperation(this.draft, operation, { author, now: this.now, version: this.version });
    const { outcome } = effect;
    if (mayYetApply(outcome)) return outcome;
    const replaced = [...replacedValues(effect), ...replacedInSetup(setup, this.draft.setup)];
    return this.record({ author, operation }, outcome, replaced);
  }

  private record({ author, operation }: AuthoredOperation, outcome: Outcome, replaced: ReplacedValue[]): Outcome {
    this.hasChanged ||= outcome.status === 'applied';
    this.outcomes.set(operation.deviceOpId, outcome);
    this.log.push({
      id: operation.deviceOpId,
      position: this.log.length,
      author_id: author.id,
      person_ids: peopleNamedBy(operation),
      operation: withoutErased(this.draft, operation),
      outcome,
      replaced,
    });
    return outcome;
  }
}
