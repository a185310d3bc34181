import type { ContactOutcome } from '../api/rsvp';
import { rsvpOf } from '../model/rsvp';
import { intentsAt } from '../occasions/occasion-intents';
import type { Intent } from '../operations/operation';
import type { AskedParty } from './asked-party';
import { answerForParty } from './party-answer';
import { rsvpIntents } from './rsvp-intents';
import { answers, invitedIn, type Answer, type MessageKind } from './stages';

/** What an outcome of writing from one's own WhatsApp does to the list. The server applies it, and a device undoes it. */
export function contactIntents(party: AskedParty, outcome: ContactOutcome, kind: MessageKind): Intent[] {
  const occasionId = party.askedAt?.id;
  if (outcome === 'confirmed' || outcome === 'declined')
    return intentsAt(occasionId, rsvpIntents(answerForParty(party, outcome).people, outcome));
  const pending = invitedIn(party).filter((person) => rsvpOf(person, false) === 'none');
  return outcome === 'sent' && party.phone && kind !== 'day_before'
    ? intentsAt(occasionId, rsvpIntents(pending, 'sent'))
    : [];
}

export function answerIntents(people: readonly { id: string; rsvp: Answer }[], rehearsing: boolean): Intent[] {
  return answers.flatMap((answer) =>
    rsvpIntents(
      people.filter(({ rsvp }) => rsvp === answer),
      answer,
      rehearsing,
    ),
  );
}
