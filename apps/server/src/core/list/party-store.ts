import { personIdsIn, type Party } from '@guestlist/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../base/database/tables';
import { selectingPublished } from './page-for-link';
import { partyIn, type PartyRow } from './read-changes';

/** A query for the parties that hold any of these people. Staged parties stay hidden until their batch is published. */
export function selectingPartiesOf(eventId: string, personIds: readonly string[]): RawBuilder<PartyRow> {
  // `offset 0` keeps these as index look-ups, which the planner drops when an event is newer than its statistics.
  return sql`
    select party.id, party.doc, coalesce(batch.version, party.version) as version
    from (
      select distinct coalesce((select party_id from people where event_id = ${eventId} and id = asked), asked) as id
      from unnest(${personIds}::uuid[]) as asked
    ) as wanted
    cross join lateral (select * from parties where event_id = ${eventId} and id = wanted.id offset 0) as party
    left join staged_batches as batch on batch.event_id = party.event_id and batch.placeholder = party.version
    where party.version > 0 or batch.version is not null`;
}

export async function loadPartiesOf(db: Db, eventId: string, personIds: readonly string[]): Promise<Party[]> {
  if (personIds.length === 0) return [];
  const { rows } = await selectingPartiesOf(eventId, personIds).execute(db);
  return rows.flatMap((row) => partyIn(row) ?? []);
}

export async function loadPartiesHostedBy(db: Db, eventId: string, hostId: string): Promise<Party[]> {
  const { rows } = await selectingPublished(eventId, hostId).execute(db);
  return rows.flatMap((row) => partyIn(row) ?? []).filter((party) => party.hostId === hostId);
}

function hostIdsOf({ hostId, formerHosts }: Partial<Party> = {}): string[] | undefined {
  const ids = [...Object.keys(formerHosts ?? {}), ...(hostId ? [hostId] : [])];
  return ids.length > 0 ? ids : undefined;
}

/** Two `with` clauses that store parties at a version. `partyIdBefore` spares rewriting people who have not moved. */
export function storingParties(
  eventId: string,
  version: number,
  changed: ReadonlyMap<string, Party | undefined>,
  partyIdBefore: (personId: string) => string | undefined,
): RawBuilder<unknown> {
  const parties = [...changed].map(([id, doc]) => ({ id, doc, host_ids: hostIdsOf(doc) }));
  const moved = parties.flatMap(({ id: partyId, doc }) =>
    (doc ? personIdsIn(doc) : [])
      .filter((id) => (partyIdBefore(id) ?? id) !== partyId)
      .map((id) => ({ id, party_id: partyId })),
  );
  return sql`
    stored_parties as (
      insert into parties (event_id, id, version, doc, host_ids)
      select ${eventId}, id, ${version}, doc, host_ids
      from json_to_recordset(${JSON.stringify(parties)}::text::json) as given (id uuid, doc json, host_ids uuid[])
      on conflict (event_id, id) do update
      set version = excluded.version, doc = excluded.doc, host_ids = coalesce(excluded.host_ids, parties.host_ids)
    ), stored_people as (
      insert into people (event_id, id, party_id)
      select ${eventId}, id, party_id from json_to_recordset(${JSON.stringify(moved)}::text::json) as given (id uuid, party_id uuid)
      on conflict (event_id, id) do update set party_id = excluded.party_id
    )`;
}
