import { randomInt } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { personIdsIn, type Party } from '@guestlist/domain';
import { sql } from 'kysely';
import type { Db } from '../../../base/database/tables';
import { refuseIfErased } from '../../../core/events/refuse-if-erased';
import { storingParties } from '../../../core/list/party-store';
import type { Chunk } from './build-chunks';
import { importFailure } from './import-failure';

const PARTIES_PER_DELETE = 500;
/** A batch dated thus is being discarded, and can be neither added to nor published. */
const CONDEMNED = new Date(0);

/** Rows that no reader sees until the batch is given a version. */
export class StagedBatch {
  constructor(
    readonly eventId: string,
    readonly placeholder = randomInt(-(2 ** 31) + 1, 0),
  ) {}

  async open(db: Db, now: number): Promise<void> {
    const { eventId, placeholder } = this;
    await db
      .insertInto('stagedBatches')
      .values({ eventId, placeholder, createdAt: new Date(now) })
      .execute();
  }

  /** In a transaction. It renews the batch's date, by which a live batch is told from an abandoned one. */
  async add(db: Db, position: number, { parties, records, pending }: Chunk, now: number): Promise<void> {
    const { eventId, placeholder } = this;
    await this.change(db, { createdAt: new Date(now) });
    const byId = new Map((JSON.parse(parties) as Party[]).map((party) => [party.id, party]));
    await sql`
      with ${storingParties(eventId, placeholder, byId, () => undefined)}
      insert into import_records values (${eventId}, ${placeholder}, ${position}, ${records}::text::json, ${pending}::text::json)
    `.execute(db);
  }

  publish(db: Db, version: number): Promise<void> {
    return this.change(db, { version });
  }

  /** Does nothing to a batch that was published, as one may be though its commit's answer was lost. */
  async discard(db: Db): Promise<void> {
    const { eventId, placeholder } = this;
    const own = sql<boolean>`event_id = ${eventId} and placeholder = ${placeholder} and version is null`;
    if (
      !(await db
        .updateTable('stagedBatches')
        .set({ createdAt: CONDEMNED })
        .where(own)
        .returning('eventId')
        .executeTakeFirst())
    )
      return;
    while (await db.transaction().execute((transaction) => this.deleteSome(transaction))) await nextTurn();
    await db.deleteFrom('stagedBatches').where(own).execute();
  }

  private async deleteSome(db: Db): Promise<boolean> {
    const { eventId, placeholder } = this;
    const { rows } = await sql<{ doc: Party }>`
      delete from parties where ctid = any(array(
        select ctid from parties where event_id = ${eventId} and version = ${placeholder} limit ${PARTIES_PER_DELETE}
      )) returning doc`.execute(db);
    const ids = rows.flatMap(({ doc }) => personIdsIn(doc).slice(1));
    await sql`delete from people where event_id = ${eventId} and id = any(${ids}::uuid[])`.execute(db);
    return rows.length > 0;
  }

  private async change(db: Db, changes: { createdAt: Date } | { version: number }): Promise<void> {
    await refuseIfErased(db, this.eventId);
    await db
      .updateTable('stagedBatches')
      .set(changes)
      .where('eventId', '=', this.eventId)
      .where('placeholder', '=', this.placeholder)
      .where('createdAt', '>', CONDEMNED)
      .returning('eventId')
      .executeTakeFirstOrThrow(() => importFailure(409, 'interrupted'));
  }
}
