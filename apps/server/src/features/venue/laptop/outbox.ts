import { nextBatch } from '@guestlist/client/http';
import { limits, mayYetApply, type Operation, type VenueAuthor } from '@guestlist/domain';
import { sql, type SelectQueryBuilder, type UpdateQueryBuilder, type UpdateResult } from 'kysely';
import type { Db, Tables } from '../../../base/database/tables';
import { noteSetbacks, type Answered } from '../setbacks';
import { pinEntries } from './pin-entries';

type Progress = Tables['venueOutbox']['progress'];
const WAITING: Progress[] = ['unsent', 'blocked'];

export interface OutboxItem {
  author: VenueAuthor;
  operation: Operation;
  /** The laptop's version that first applied it. */
  version: number;
}

/**
 * What a laptop applied to a carried event, on its way home. It is filled from the log, so that a check-in at the venue
 * costs no more than anywhere else. What home has applied stays in it, in case home is restored.
 */
export class VenueOutbox {
  constructor(
    private readonly db: Db,
    private readonly eventId: string,
  ) {}

  /** Takes in what the log has gained. Someone who is on no staff list handed their work in, as a receptionist. */
  async fill(): Promise<void> {
    const { db, eventId } = this;
    const taken = sql<number>`(select coalesce(max(version), 0) from venue_outbox where event_id = ${eventId})`;
    const event = db
      .selectFrom('events')
      .select(['version', taken.as('taken')])
      .where('id', '=', eventId);
    const span = await event.executeTakeFirstOrThrow();
    if (span.taken >= span.version) return;
    const isNew = sql`
      logged.event_id = ${eventId} and version > ${span.taken} and version <= ${span.version}
      and outcome->>'status' = 'applied'`;
    await pinEntries(db, eventId, isNew);
    await sql`
      with event as materialized (select (setup->'staffNames')::jsonb as names from events where id = ${eventId})
      insert into venue_outbox
      select logged.event_id, logged.id, version, position,
        json_build_object('id', author_id, 'displayName', names->>author_id, 'role', coalesce(role, 'receptionist')),
        least((operation->>'at')::float8, round(extract(epoch from received_at) * 1000)), 'unsent'
      from event, operations as logged
      left join memberships on memberships.event_id = logged.event_id and user_id::text = author_id
      where ${isNew}
      on conflict do nothing`.execute(db);
  }

  countWaiting(): Promise<number> {
    return count(this.rows().where('progress', 'in', WAITING));
  }

  countAppliedAfter(homeVersion: number): Promise<number> {
    return count(this.rows().where('progress', '=', 'applied').where('homeVersion', '>', homeVersion));
  }

  /** In the order they were applied. */
  async items(progress: Progress[] = WAITING, limit?: number): Promise<OutboxItem[]> {
    const { rows } = await sql<OutboxItem & { at: number }>`
      select author, at, version, (select operation from operations where event_id = item.event_id and id = item.id)
      from (
        select * from venue_outbox where event_id = ${this.eventId} and progress in (${sql.join(progress)})
        order by version, position limit ${limit ?? null}
      ) as item order by version, position`.execute(this.db);
    return rows.map(({ at, operation, ...item }) => ({ ...item, operation: { ...operation, at } }));
  }

  async nextBatch(): Promise<OutboxItem[]> {
    return nextBatch(await this.items(['unsent'], limits.operationsPerRequest));
  }

  /** A refusal goes into the laptop's log too, so that History drops the change and a phone that asks again is told. */
  async takeOutcomes(answered: readonly Answered[], triedAtVersion: number): Promise<void> {
    const { db, eventId } = this;
    const rows = answered.map(({ operation: { deviceOpId: id }, outcome }) => {
      if (outcome.status === 'applied') return { id, progress: 'applied', home_version: outcome.version };
      if (mayYetApply(outcome)) return { id, progress: 'blocked', home_version: triedAtVersion };
      return { id, progress: 'refused', outcome };
    });
    const among = (chosen: typeof rows): unknown => sql`any(${chosen.map(({ id }) => id)}::uuid[])`;
    await sql`
      with given as (
        select * from json_to_recordset(${JSON.stringify(rows)}::text::json)
          as given (id uuid, progress text, home_version int, outcome json)
      ), refused as (
        update operations as logged set outcome = given.outcome, replaced = '[]' from given
        where event_id = ${eventId} and logged.id = ${among(rows.filter(({ outcome }) => outcome))} and logged.id = given.id
      )
      update venue_outbox as item set progress = given.progress, home_version = given.home_version from given
      where event_id = ${eventId} and item.id = ${among(rows)} and item.id = given.id`.execute(db);
    await noteSetbacks(db, eventId, answered);
  }

  /** Whom a blocked operation names may have reached home since it was tried. */
  async retryBlocked(homeVersion: number): Promise<void> {
    await this.resending().where('progress', '=', 'blocked').where('homeVersion', '<>', homeVersion).execute();
  }

  async resendAll(): Promise<void> {
    await this.resending().where('progress', 'in', ['applied', 'blocked']).execute();
  }

  private rows(): SelectQueryBuilder<Tables, 'venueOutbox', object> {
    return this.db.selectFrom('venueOutbox').where('eventId', '=', this.eventId);
  }

  private resending(): UpdateQueryBuilder<Tables, 'venueOutbox', 'venueOutbox', UpdateResult> {
    const update = this.db.updateTable('venueOutbox').set({ progress: 'unsent', homeVersion: null });
    return update.where('eventId', '=', this.eventId);
  }
}

async function count(rows: SelectQueryBuilder<Tables, 'venueOutbox', object>): Promise<number> {
  return (await rows.select(sql<number>`count(*)::int`.as('count')).executeTakeFirstOrThrow()).count;
}
