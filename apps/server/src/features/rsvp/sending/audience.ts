import {
  askedParty,
  isDue,
  isRsvpOpen,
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

const PARTIES_PER_TURN = 1000;
const NO_PHONE: Correspondence = { hasAddress: false, askedToStop: false, messages: [] };

export type Reachable = AskedParty & { phone: string };
export type PhoneAudience = Omit<Audience, 'recipients'> & { recipients: Reachable[] };
export type Round = Omit<SendRound, 'now' | 'isOpen'> & { eventId: string };

type LoggedMessage = Pick<MessageRow, 'partyId' | 'kind' | 'channel' | 'status' | 'sentAt' | 'phoneHash'>;
type LoggedContact = Omit<Tables['rsvpContacts'], 'eventId' | 'note' | 'by'>;

const hasPhone = (party: Party): party is Reachable => party.phone !== undefined;

async function loadCorrespondence(
  { keys, provider }: RsvpContext,
  { db, eventId, stopped }: { db: Db; eventId: string; stopped: ReadonlySet<string> },
  parties: Reachable[],
): Promise<[partyId: string, Correspondence][]> {
  const asked = sql`unnest(${parties.map(({ id }) => id)}::uuid[]) as asked`;
  // `offset 0` keeps these as index look-ups, whatever the planner believes about a table that has just grown.
  // What was queued for a provider that the server no longer has will never go.
  const messages = await sql<LoggedMessage>`
    select found.* from ${asked}, lateral (
      select party_id, kind, channel, status, sent_at, phone_hash from rsvp_messages
      where event_id = ${eventId} and party_id = asked and status <> 'cancelled'
        and (status <> 'queued' or channel = ${provider.channel})
      offset 0
    ) as found`.execute(db);
  const contacts = await sql<LoggedContact>`
    select found.* from ${asked}, lateral (
      select party_id, holder_id, held_until, outcome, at from rsvp_contacts
      where event_id = ${eventId} and party_id = asked offset 0
    ) as found`.execute(db);

  const hashes = new Map(parties.map(({ id, phone }) => [id, keys.phoneHash(phone)]));
  const known = new Map<string, Correspondence>();
  for (const [id, hash] of hashes) known.set(id, { hasAddress: true, askedToStop: stopped.has(hash), messages: [] });
  for (const { partyId, phoneHash, sentAt, ...message } of messages.rows) {
    known
      .get(partyId)
      ?.messages.push({ ...message, sentAt: sentAt?.getTime(), toPresentAddress: phoneHash === hashes.get(partyId) });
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
): Promise<PhoneAudience> {
  const parties = stored.map((party) => askedParty(setup, party));
  const { eventId, kind, channel } = round;
  const rehearsing = channel === 'rehearsal';
  const stopped = await stoppedPhones(db, eventId, rehearsing);
  const known = new Map<string, Correspondence>();
  for await (const slice of slices(parties, PARTIES_PER_TURN)) {
    const due = slice.filter(hasPhone).filter((party) => isDue(party, kind, rehearsing));
    if (due.length === 0) continue;
    for (const [id, found] of await loadCorrespondence(context, { db, eventId, stopped }, due)) known.set(id, found);
  }
  const now = context.now();
  const audience = sortAudience(
    parties,
    { ...round, now, isOpen: isRsvpOpen(setup, now) },
    ({ id }) => known.get(id) ?? NO_PHONE,
  );
  return { ...audience, recipients: audience.recipients.filter(hasPhone) };
}

/** Among `parties`, or the whole list. */
export async function audienceOf(context: RsvpContext, round: Round, parties?: Party[]): Promise<PhoneAudience> {
  const { list } = await context.views.read(round.eventId);
  return audienceAmong(context, { db: context.db, setup: list.setup }, round, parties ?? [...list.parties()]);
}

/** Those of `partyIds` who are still to get the round's message, now that the event is locked. */
export async function recipientsUnderLock(
  context: RsvpContext,
  transaction: ListTransaction,
  round: Round,
  partyIds: string[],
): Promise<Reachable[]> {
  const { db, draft } = transaction;
  await transaction.load(partyIds);
  const parties = partyIds.flatMap((id) => draft.party(id) ?? []);
  return (await audienceAmong(context, { db, setup: draft.setup }, round, parties)).recipients;
}
