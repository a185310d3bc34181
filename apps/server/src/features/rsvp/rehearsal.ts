import {
  everyoneIn,
  intentsAt,
  otherOccasions,
  partyAt,
  rehearsedRsvpOf,
  rsvpIntents,
  senderAuthor,
  type Intent,
  type Party,
  type Setup,
} from '@guestlist/domain';
import { letOthersIn, slices } from '../../base/long-work';
import { applyIntents } from '../../core/list/apply-intents';
import { PARTIES_PER_TRANSACTION, type RsvpContext } from './context';
import { rehearsalScope } from './stops';

function clearingIntents(setup: Setup, parties: Party[]): Intent[] {
  return [undefined, ...otherOccasions(setup)].flatMap((occasion) => {
    const people = parties.flatMap((party) => everyoneIn(occasion ? partyAt(party, occasion) : party));
    return intentsAt(occasion?.id, rsvpIntents(people.filter(rehearsedRsvpOf), 'none'));
  });
}

/** Forgets the rehearsal, and returns everyone whom it touched to pending. Every real send starts with this. */
export async function endRehearsal({ db, views, writer }: RsvpContext, eventId: string): Promise<void> {
  const some = db.selectFrom('rsvpMessages').select('id').where('eventId', '=', eventId);
  const dropSome = db.deleteFrom('rsvpMessages').where('id', 'in', some.where('channel', '=', 'rehearsal').limit(1000));
  while ((await dropSome.executeTakeFirstOrThrow()).numDeletedRows > 0) await letOthersIn();
  await db.deleteFrom('rsvpReplies').where('eventId', '=', eventId).where('rehearsal', '=', true).execute();
  await db.deleteFrom('rsvpStops').where('scope', '=', rehearsalScope(eventId)).execute();

  const { list } = await views.read(eventId);
  const partyIds = [...list.parties()]
    .filter((party) => clearingIntents(list.setup, [party]).length > 0)
    .map(({ id }) => id);
  for await (const slice of slices(partyIds, PARTIES_PER_TRANSACTION)) {
    await writer.transact(eventId, async (transaction) => {
      await transaction.load(slice);
      const parties = slice.flatMap((id) => transaction.draft.party(id) ?? []);
      await applyIntents(transaction, senderAuthor, clearingIntents(transaction.draft.setup, parties));
    });
  }
}
