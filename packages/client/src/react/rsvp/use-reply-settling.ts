import {
  answerIntents,
  intentsAt,
  invitedIn,
  reopenRsvpReply,
  settleRsvpReply,
  type Answer,
  type InboxItem,
  type Party,
  type Person,
} from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import { useServerAct } from '../acting';
import { undoOfServerEdit } from '../acting/undo-of-server-edit';
import { useClient } from '../client-context';
import { useDraft, type TypedWork } from '../editing';
import { useEvent } from '../event-context';
import { useTexts } from '../language';
import { useEventParams, useRsvpParty } from './use-rsvp-status';

export interface ReplySettling {
  party?: Party;
  people: { person: Person; chosen?: Answer; choose: (answer: Answer) => void }[];
  /** Missing when the reply was itself a request to stop. */
  stop?: { asked: boolean; set: (asked: boolean) => void };
  /** False when settling would only take the reply out of the inbox. */
  changesSomething: boolean;
  settle: () => void;
  isBusy: boolean;
  draft: TypedWork;
  problem?: string;
}

const NOTHING_CHOSEN: { choices: Record<string, Answer | undefined>; stop: boolean } = { choices: {}, stop: false };

/** Reading one reply of the inbox, and saying what it means for each person. Those not chosen stay as they are. */
export function useReplySettling(item: InboxItem): ReplySettling {
  const params = { ...useEventParams(), replyId: item.id };
  const party = useRsvpParty(item.partyId);
  const t = useTexts(rsvpTexts);
  const client = useClient();
  const event = useEvent();
  const { act, isBusy, problem } = useServerAct();
  const draft = useDraft(`reply/${item.id}`, NOTHING_CHOSEN);
  const { choices, stop } = draft.values;
  const people = (party ? invitedIn(party) : []).map((person) => ({
    person,
    chosen: choices[person.id],
    choose: (answer: Answer) =>
      draft.set({ choices: { ...choices, [person.id]: choices[person.id] === answer ? undefined : answer } }),
  }));
  const answered = people.flatMap(({ person, chosen }) => (chosen ? [{ id: person.id, rsvp: chosen }] : []));
  const changesSomething = answered.length > 0 || stop;

  async function settle(): Promise<void> {
    const undoAnswers = undoOfServerEdit(event, intentsAt(party?.askedAt?.id, answerIntents(answered, item.rehearsal)));
    const isSettled = await act({
      run: () => client.call(settleRsvpReply, { params, body: { people: answered, stop } }),
      done: t(changesSomething ? 'inbox.saved' : 'inbox.dismissed', { name: party?.name }),
      undo:
        stop || (item.rehearsal && changesSomething)
          ? null
          : () => client.call(reopenRsvpReply, { params }).then(undoAnswers),
    });
    if (isSettled) draft.discard();
  }

  return {
    party,
    people,
    stop: item.reason === 'stop' ? undefined : { asked: stop, set: (asked) => draft.set({ stop: asked }) },
    changesSomething,
    settle: () => void settle(),
    isBusy,
    draft,
    problem,
  };
}
