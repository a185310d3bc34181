import { randomUUID } from 'node:crypto';
import {
  chatUrl,
  compareText,
  fold,
  invitedIn,
  recordRsvpContact,
  rsvpIntents,
  rsvpOf,
  takeRsvpContact,
  type Contact,
  type ContactNote,
} from '@guestlist/domain';
import { invitationWriter } from '@guestlist/messages/invitation';
import type { Tables } from '../database/tables';
import { failure } from '../http/http-error';
import type { RouteContext, Router } from '../http/router';
import { applyIntents } from '../list/apply-intents';
import type { ListTransaction } from '../list/list-transaction';
import { rsvpFailure, type RsvpContext } from './context';
import { endRehearsal } from './rehearsal';
import { audienceAmong, audienceOf, type Reachable, type Round } from './sending/audience';
import { requireOpen } from './sending/queue';
import { addStops, ownerScope } from './stops';

const HOLD_MS = 30 * 60_000;
/** More than the people who could take one between our reading the list and locking it. */
const CANDIDATES = 20;

type ContactRow = Tables['rsvpContacts'];

export function noteOf({ partyId, outcome, note, by, at }: ContactRow): ContactNote | undefined {
  if ((outcome !== 'opened' && outcome !== 'no_answer') || !at) return undefined;
  return { partyId, outcome, note: note ?? undefined, by: by ?? '', at: at.getTime() };
}

async function saveContact(
  { db, eventId }: ListTransaction,
  partyId: string,
  row: Partial<ContactRow>,
): Promise<ContactRow> {
  return db
    .insertInto('rsvpContacts')
    .values({ ...row, eventId, partyId })
    .onConflict((conflict) => conflict.columns(['eventId', 'partyId']).doUpdateSet(row))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** The guest whom this device already holds, then those untouched from A to Z, then those put off longest ago. */
async function firstInLine({ db }: RsvpContext, round: Round, parties: Reachable[]): Promise<string[]> {
  const contacts = await db
    .selectFrom('rsvpContacts')
    .select(['partyId', 'holderId', 'at'])
    .where('eventId', '=', round.eventId)
    .execute();
  const turns = new Map(contacts.map((row) => [row.partyId, row.holderId === round.holderId ? -1 : row.at?.getTime()]));
  return parties
    .map(({ id, name }) => ({ id, turn: turns.get(id) ?? 0, name: fold(name) }))
    .sort((a, b) => a.turn - b.turn || compareText(a.name, b.name))
    .slice(0, CANDIDATES)
    .map(({ id }) => id);
}

async function reserve(
  context: RsvpContext,
  transaction: ListTransaction,
  round: Round,
  partyIds: string[],
): Promise<Contact | undefined> {
  const { db, draft, eventId, now } = transaction;
  await transaction.load(partyIds);
  const current = partyIds.flatMap((id) => draft.party(id) ?? []);
  const [party] = (await audienceAmong(context, db, round, current)).recipients;
  if (!party) return undefined;
  const contact = await saveContact(transaction, party.id, {
    holderId: round.holderId,
    heldUntil: new Date(now + HOLD_MS),
  });
  const { PUBLIC_URL } = context.settings;
  const pageUrl = PUBLIC_URL && context.keys.pageUrl(PUBLIC_URL, eventId, party);
  const message = invitationWriter(draft.setup, round.kind)(party, pageUrl).text;
  return { partyId: party.id, message, chatUrl: chatUrl(party.phone, message), earlier: noteOf(contact) };
}

async function record(
  { keys }: RsvpContext,
  transaction: ListTransaction,
  { author, params: { partyId }, body }: RouteContext<typeof recordRsvpContact>,
): Promise<void> {
  const { db, draft, eventId } = transaction;
  const { holderId, kind, outcome } = body;
  const at = new Date(transaction.now);
  await transaction.load([partyId]);
  const party = draft.party(partyId);
  if (!party) throw failure(404, 'not_found');
  const contacts = db.selectFrom('rsvpContacts').selectAll().where('eventId', '=', eventId);
  const earlier = await contacts.where('partyId', '=', partyId).executeTakeFirst();
  const isHeld = earlier?.holderId === holderId;
  const free = { holderId: null, heldUntil: null };
  const result = { outcome, note: body.note || null, by: author.displayName, at };

  if (outcome === 'opened') {
    if (!isHeld) throw rsvpFailure(409, 'contact_taken');
    await saveContact(transaction, partyId, { ...result, heldUntil: new Date(transaction.now + HOLD_MS) });
  } else if (outcome === 'released') {
    if (isHeld) await saveContact(transaction, partyId, free);
  } else if (outcome === 'skipped') {
    const keepsNote = earlier?.outcome === 'no_answer';
    if (isHeld) await saveContact(transaction, partyId, keepsNote ? free : { ...free, ...result });
  } else await saveContact(transaction, partyId, { ...free, ...result });

  if (outcome === 'confirmed' || outcome === 'declined') {
    await applyIntents(transaction, author, rsvpIntents(invitedIn(party), outcome));
  }
  if (!party.phone) return;
  const phoneHash = keys.phoneHash(party.phone);
  if (outcome === 'stop') await addStops(db, await ownerScope(db, eventId), [phoneHash]);
  if (outcome === 'sent') {
    const message = { id: randomUUID(), eventId, partyId, kind, phoneHash, dueAt: at, sentAt: at };
    await db
      .insertInto('rsvpMessages')
      .values({ ...message, channel: 'own', status: 'sent' })
      .execute();
    const pending = invitedIn(party).filter((person) => rsvpOf(person, false) === 'none');
    await applyIntents(transaction, author, rsvpIntents(pending, 'sent'));
  }
}

/** Sending from the producer's own WhatsApp: one guest at a time, each reserved for one device. */
export function contactRoutes(router: Router, context: RsvpContext): void {
  router.serve(takeRsvpContact, async ({ eventId, body }) => {
    await requireOpen(context, eventId);
    const round = { ...body, eventId, channel: 'own' as const };
    const { recipients, skippedNoPhone } = await audienceOf(context, round);
    const partyIds = await firstInLine(context, round, recipients);
    const contact = await context.writer.transact(eventId, (transaction) =>
      reserve(context, transaction, round, partyIds),
    );
    return { contact, remaining: recipients.length, skippedNoPhone };
  });

  router.serve(recordRsvpContact, async (request) => {
    await context.writer.transact(request.eventId, (transaction) => record(context, transaction, request));
    if (request.body.outcome === 'sent') await endRehearsal(context, request.eventId);
  });
}
