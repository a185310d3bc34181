import { hasAttended } from '../attendance/presence';
import type { EventList } from '../list/event-list';
import { countsOf } from '../list/list-counts';
import type { Party } from '../model/party';
import { rsvpOf } from '../model/rsvp';
import { rsvpTalliesOf } from '../rsvp/rsvp-counts';
import { invitedIn, isAnswer } from '../rsvp/stages';
import { fold } from '../text/fold';
import { listAt } from './list-at';
import { occasionsWithLists } from './occasions';

export const answerCountNames = ['invited', 'confirmed', 'declined', 'awaited'] as const;

/** People. `confirmed + declined + awaited = invited`. */
export type AnswerCounts = Record<(typeof answerCountNames)[number], number>;

export function answerCountsOf(list: EventList): AnswerCounts {
  const { none, sent, confirmed, declined } = rsvpTalliesOf(list).real;
  const awaited = none.people + sent.people;
  const invited = awaited + confirmed.people + declined.people;
  return { invited, confirmed: confirmed.people, declined: declined.people, awaited };
}

export type GroupCounts = AnswerCounts & { name: string; arrived: number };

/** In order of time. */
export function answerCountsByOccasion(list: EventList): GroupCounts[] {
  return occasionsWithLists(listAt(list, undefined).setup).map(({ id, name }) => {
    const there = listAt(list, id);
    const { present, left } = countsOf(there);
    return { name, arrived: present + left, ...answerCountsOf(there) };
  });
}

/** By name. Those in no group come last, under an empty name. */
export function answerCountsByGroup(
  list: EventList,
  groupOf = (party: Party): string | undefined => party.group,
): GroupCounts[] {
  const groups = new Map<string, GroupCounts>();
  for (const party of list.parties()) {
    const name = groupOf(party) ?? '';
    const key = fold(name);
    for (const person of invitedIn(party)) {
      const counts = groups.get(key) ?? { name, invited: 0, confirmed: 0, declined: 0, awaited: 0, arrived: 0 };
      const rsvp = rsvpOf(person);
      counts.invited += 1;
      if (hasAttended(person)) counts.arrived += 1;
      counts[isAnswer(rsvp) ? rsvp : 'awaited'] += 1;
      groups.set(key, counts);
    }
  }
  return [...groups.values()].sort((a, b) => Number(!a.name) - Number(!b.name) || a.name.localeCompare(b.name));
}
