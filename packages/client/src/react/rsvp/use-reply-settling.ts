import { invitedIn, settleRsvpReply, type Answer, type InboxItem, type Party, type Person } from '@guestlist/domain';
import { useState } from 'react';
import { useEndpointAction } from '../use-endpoint';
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
  problem?: string;
}

/** Reading one reply of the inbox, and saying what it means for each person. Those not chosen stay as they are. */
export function useReplySettling(item: InboxItem): ReplySettling {
  const params = { ...useEventParams(), replyId: item.id };
  const party = useRsvpParty(item.partyId);
  const [choices, setChoices] = useState<Record<string, Answer | undefined>>({});
  const [asked, set] = useState(false);
  const settling = useEndpointAction(settleRsvpReply);
  const people = (party ? invitedIn(party) : []).map((person) => ({
    person,
    chosen: choices[person.id],
    choose: (answer: Answer) =>
      setChoices({ ...choices, [person.id]: choices[person.id] === answer ? undefined : answer }),
  }));
  const answered = people.flatMap(({ person, chosen }) => (chosen ? [{ id: person.id, rsvp: chosen }] : []));
  return {
    party,
    people,
    stop: item.reason === 'stop' ? undefined : { asked, set },
    changesSomething: answered.length > 0 || asked,
    settle: () => settling.mutate({ params, body: { people: answered, stop: asked } }),
    isBusy: settling.isPending,
    problem: settling.error?.message,
  };
}
