import { countedIn, type EventList, type Person } from '@guestlist/domain';

export const answers = ['confirmed', 'waiting', 'declined'] as const;
export type Answer = (typeof answers)[number];

export function answerOf({ rsvp }: Person): Answer {
  return rsvp === 'confirmed' || rsvp === 'declined' ? rsvp : 'waiting';
}

export function countAnswers(list: EventList): Record<Answer, number> {
  const counts = { confirmed: 0, waiting: 0, declined: 0 };
  for (const party of list.parties()) for (const person of countedIn(party)) counts[answerOf(person)] += 1;
  return counts;
}
