import {
  answerGuestPage,
  guestAuthor,
  guestPageOf,
  isListed,
  readGuestPage,
  readGuestPageLink,
  type GuestPage,
  type Operation,
  type Outcome,
  type Party,
} from '@guestlist/domain';
import { failure } from '../../../base/http/http-error';
import { refusalFailure } from '../../../base/http/refusal-failure';
import { readSetup } from '../../../core/events/event-store';
import { originFor } from '../../../core/links/origin';
import { operationOf, tryIntents } from '../../../core/list/apply-intents';
import type { ListTransaction } from '../../../core/list/list-transaction';
import { loadPartiesOf } from '../../../core/list/party-store';
import { linkRestMs, peopleIn } from '../../../core/list/weight';
import type { Router } from '../../../core/router';
import { rsvpFailure, type RsvpContext } from '../context';
import { answerIntents } from './answer-intents';
import { calendarRoute, withCalendar } from './calendar-route';
import { findInvitation } from './find-invitation';

function throwIfRefused(outcomes: Outcome[]): void {
  for (const outcome of outcomes) {
    if (outcome.status === 'applied') continue;
    // A guest is not told the size of their host's quota.
    throw outcome.refusal.code === 'head_cap' ? rsvpFailure(409, 'head_cap') : refusalFailure(outcome.refusal);
  }
}

export function guestPageRoutes(router: Router, context: RsvpContext): void {
  const { db, keys, writer, settings, now } = context;
  calendarRoute(router, context);

  async function pageOf(eventId: string, party: Party): Promise<GuestPage> {
    return withCalendar(context, eventId, guestPageOf(await readSetup(db, eventId), party, now()));
  }

  router.serve(readGuestPageLink, async ({ eventId, params, request }) => {
    const [party] = await loadPartiesOf(db, eventId, [params.partyId]);
    if (!party || !isListed(party) || party.waiting) throw failure(404, 'not_found');
    return { url: keys.pageUrl(originFor(request, settings), eventId, party) };
  });

  router.serve(readGuestPage, async ({ body }) => {
    const { eventId, party } = await findInvitation(context, body.secret);
    return pageOf(eventId, party);
  });

  router.serve(answerGuestPage, async ({ body, request }) => {
    const { eventId, party: found } = await findInvitation(context, body.secret);
    async function answer(transaction: ListTransaction): Promise<Operation[]> {
      const { draft } = transaction;
      await transaction.load([found.id]);
      const party = draft.party(found.id);
      if (!party) throw rsvpFailure(409, 'invitation_changed');
      const page = guestPageOf(draft.setup, party, transaction.now);
      if (!page.open) throw rsvpFailure(409, page.people.length > 0 ? 'answers_closed' : 'invitation_changed');
      const { first, later } = answerIntents(page, body.people, party.version);
      throwIfRefused(await tryIntents(transaction, guestAuthor, first));
      return later.map((intent) => operationOf(intent, transaction.now));
    }
    request.peopleStored = peopleIn([found]);
    const restMs = linkRestMs(request.peopleStored);
    const later = await writer.turns.take(`answer ${found.id}`, () => writer.transact(eventId, answer), restMs);
    if (later.length > 0) throwIfRefused(await writer.submit(eventId, guestAuthor, later));
    const [party = found] = await loadPartiesOf(db, eventId, [found.id]);
    return pageOf(eventId, party);
  });
}
