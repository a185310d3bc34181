import { isDue, type MessageKind, type Party } from '@guestlist/domain';
import { sql } from 'kysely';
import type { Db } from '../../../base/database/tables';
import { slices } from '../../../base/long-work';
import type { RsvpContext } from '../context';
import { stoppedPhones } from '../stops';
import type { Channel } from '../tables';

/** Nobody hears from us twice in this time, unless the producer sets them back to pending. */
const REST_MS = 20 * 60 * 60_000;
const PARTIES_PER_TURN = 1000;

export type Reachable = Party & { phone: string };

export interface Round {
  eventId: string;
  kind: MessageKind;
  channel: Channel;
  /** The device that asks, whose own reservations do not stand in its way. */
  holderId?: string;
}

/** Those of `parties` that are in someone's hands, or were contacted too recently. Decisive under the event's lock. */
async function busyAmong(context: RsvpContext, db: Db, round: Round, parties: Reachable[]): Promise<Set<string>> {
  const { eventId, kind, channel, holderId = null } = round;
  const now = new Date(context.now());
  const rested = new Date(now.getTime() - REST_MS);
  const ids = parties.map(({ id }) => id);
  // `offset 0` keeps these as index look-ups, whatever the planner believes about a table that has just grown.
  const { rows } = await sql<{ partyId: string; onlyFor: string | null }>`
    select busy.* from unnest(${ids}::uuid[]) as asked, lateral (
      select party_id, case when status in ('failed', 'unknown') then phone_hash end as only_for
      from rsvp_messages
      where event_id = ${eventId} and party_id = asked and (channel = 'rehearsal') = ${channel === 'rehearsal'}
        and (status = 'sending' or (status = 'queued' and channel = ${context.provider.channel})
          or (kind = ${kind} and (status = 'unknown' or (status = 'failed' and channel = ${channel})))
          or (${kind === 'reminder'} and status not in ('failed', 'cancelled') and sent_at > ${rested}
            and (kind = 'reminder' or channel <> 'rehearsal')))
      union all
      select party_id, null from rsvp_contacts
      where event_id = ${eventId} and party_id = asked and ${channel !== 'rehearsal'}
        and ((held_until > ${now} and holder_id is distinct from ${holderId}::uuid)
          or (outcome = 'no_answer' and at > ${rested})
          or (outcome = 'opened' and ${channel === 'cloud'}))
      offset 0
    ) as busy`.execute(db);
  const phones = new Map(parties.map(({ id, phone }) => [id, phone]));
  // A failure waits for a retry, but no longer counts once the phone has been corrected.
  const stands = ({ partyId, onlyFor }: (typeof rows)[number]): boolean =>
    onlyFor === null || onlyFor === context.keys.phoneHash(phones.get(partyId) ?? '');
  return new Set(rows.filter(stands).map(({ partyId }) => partyId));
}

export interface Audience {
  recipients: Reachable[];
  skippedNoPhone: number;
  skippedStopped: number;
  skippedBusy: number;
}

/** Sorts `parties` into those who should get this round's message and those left out. */
export async function audienceAmong(context: RsvpContext, db: Db, round: Round, parties: Party[]): Promise<Audience> {
  const rehearsing = round.channel === 'rehearsal';
  const stopped = await stoppedPhones(db, round.eventId, rehearsing);
  const audience: Audience = { recipients: [], skippedNoPhone: 0, skippedStopped: 0, skippedBusy: 0 };
  for await (const slice of slices(parties, PARTIES_PER_TURN)) {
    const due = slice.filter((party) => isDue(party, round.kind, rehearsing));
    const reachable = due.filter((party): party is Reachable => party.phone !== undefined);
    const willing = reachable.filter(({ phone }) => stopped.size === 0 || !stopped.has(context.keys.phoneHash(phone)));
    const busy = willing.length > 0 ? await busyAmong(context, db, round, willing) : new Set();
    audience.recipients.push(...willing.filter(({ id }) => !busy.has(id)));
    audience.skippedNoPhone += due.length - reachable.length;
    audience.skippedStopped += reachable.length - willing.length;
    audience.skippedBusy += busy.size;
  }
  return audience;
}

export async function audienceOf(context: RsvpContext, round: Round): Promise<Audience> {
  const { list } = await context.views.read(round.eventId);
  return audienceAmong(context, context.db, round, [...list.parties()]);
}
