import {
  addressOf,
  askedParty,
  isDue,
  maySend,
  sortAudience,
  type AskedParty,
  type Audience,
  type Correspondence,
  type Party,
  type SendRound,
  type Setup,
} from '@guestlist/domain';
import { sql } from 'kysely';
import type { Db, Tables } from '../../../base/database/tables';
import { slices } from '../../../base/long-work';
import type { ListTransaction } from '../../../core/list/list-transaction';
import type { RsvpContext } from '../context';
import { stoppedPhones } from '../stops';
import type { MessageRow } from '../tables';

const PARTIES_PER_TURN = 500;
const NO_ADDRESS: Correspondence = { hasAddress: false, askedToStop: false, messages: [] };

/** With `partyIds`, it is among those parties alone. */
export type Round = Omit<SendRound, 'now' | 'isOpen'> & { eventId: string; partyIds?: readonly string[] };

type LoggedMessage = Pick<MessageRow, 'partyId' | 'kind' | 'channel' | 'status' | 'sentAt' | 'phoneHash'>;
type LoggedContact = Omit<Tables['rsvpContacts'], 'eventId' | 'note' | 'by'>;

async function loadCorrespondence(
  { keys, providers }: RsvpContext,
  { db, round: { eventId, channel }, stopped }: { db: Db; round: Round; stopped: ReadonlySet<string> },
  parties: AskedParty[],
): Promise<[partyId: string, Correspondence][]> {
  const { whatsapp, email = whatsapp } = providers();
  const asked = sql`unnest(${parties.map(({ id }) => id)}::uuid[]) as asked`;
  // `offset 0` keeps these as index look-ups, whatever the planner believes about a table that has just grown.
  // What was queued for a provider that the server no longer has will never go.
  const messages = await sql<LoggedMessage>`
    select found.* from ${asked}, lateral (
      select party_id, kind, channel, status, sent_at, phone_hash from rsvp_messages
      where event_id = ${eventId} and party_id = asked and status <> 'cancelled'
        and (status <> 'queued' or channel in (${whatsapp.channel}, ${email.channel}))
      offset 0
    ) as found`.execute(db);
  const contacts = await sql<LoggedContact>`
    select found.* from ${asked}, lateral (
      select party_id, holder_id, held_until, outcome, at from rsvp_contacts
      where event_id = ${eventId} and party_id = asked offset 0
    ) as found`.execute(db);

  const byId = new Map(parties.map((party) => [party.id, party]));
  const known = new Map<string, Correspondence>();
  for (const party of parties) {
    const askedToStop = stopped.size > 0 && stopped.has(keys.partyHash(party, channel) ?? '');
    known.set(party.id, { hasAddress: true, askedToStop, messages: [] });
  }
  for (const { partyId, phoneHash, sentAt, ...message } of messages.rows) {
    const party = byId.get(partyId);
    const toPresentAddress = party !== undefined && phoneHash === keys.partyHash(party, message.channel);
    known.get(partyId)?.messages.push({ ...message, sentAt: sentAt?.getTime(), toPresentAddress });
  }
  for (const { partyId, heldUntil, at, ...contact } of contacts.rows) {
    const party = known.get(partyId);
    if (party) party.contact = { ...contact, heldUntil: heldUntil?.getTime(), at: at?.getTime() };
  }
  return [...known];
}

/** Runs `sortAudience` on what the database knows of some parties. */
async function audienceAmong(
  context: RsvpContext,
  { db, setup }: { db: Db; setup: Setup },
  round: Round,
  stored: Party[],
): Promise<Audience> {
  const parties = stored.map((party) => askedParty(setup, party));
  const { eventId, kind, channel } = round;
  const rehearsing = channel === 'rehearsal';
  const stopped = await stoppedPhones(db, eventId, rehearsing);
  const known = new Map<string, Correspondence>();
  for await (const slice of slices(parties, PARTIES_PER_TURN)) {
    const due = slice.filter((party) => addressOf(party, channel) !== undefined && isDue(party, kind, rehearsing));
    if (due.length === 0) continue;
    for (const [id, found] of await loadCorrespondence(context, { db, round, stopped }, due)) known.set(id, found);
  }
  const now = context.now();
  return sortAudience(
    parties,
    { ...round, now, isOpen: maySend(setup, kind, now) },
    ({ id }) => known.get(id) ?? NO_ADDRESS,
  );
}

export async function audienceOf(context: RsvpContext, round: Round): Promise<Audience> {
  const { list } = await context.views.read(round.eventId);
  const chosen = round.partyIds && new Set(round.partyIds.flatMap((id) => list.partyOf(id) ?? []));
  return audienceAmong(context, { db: context.db, setup: list.setup }, round, [...(chosen ?? list.parties())]);
}

/** Those of `partyIds` who are still to get the round's message, now that the event is locked. */
export async function recipientsUnderLock(
  context: RsvpContext,
  transaction: ListTransaction,
  round: Round,
  partyIds: string[],
): Promise<AskedParty[]> {
  const { db, draft } = transaction;
  await transaction.load(partyIds);
  const parties = partyIds.flatMap((id) => draft.party(id) ?? []);
  return (await audienceAmong(context, { db, setup: draft.setup }, round, parties)).recipients;
}
