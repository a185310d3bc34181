import type { EventList, ListIndex } from '../list/event-list';
import type { Party, Rsvp } from '../model/party';
import { rehearsedRsvpOf, rsvpOf } from '../model/rsvp';
import { invitedIn } from './stages';

export type RsvpCounts = Record<Rsvp, { parties: number; people: number }>;

export interface RsvpTallies {
  /** What guests have really been sent, and have really answered. */
  real: RsvpCounts;
  /** The same, with the rehearsal's values laid over it. */
  rehearsed: RsvpCounts;
  peopleInRehearsal: number;
}

function noCounts(): RsvpCounts {
  const none = (): RsvpCounts[Rsvp] => ({ parties: 0, people: 0 });
  return { none: none(), sent: none(), confirmed: none(), declined: none() };
}

/** A party is confirmed once anyone is coming, and declined only when everyone has said no. */
const PARTY_PRECEDENCE = ['confirmed', 'sent', 'none', 'declined'] as const;

function tally(counts: RsvpCounts, states: Rsvp[], sign: 1 | -1): void {
  for (const state of states) counts[state].people += sign;
  const stage = PARTY_PRECEDENCE.find((state) => states.includes(state));
  if (stage) counts[stage].parties += sign;
}

function talliesIndex(parties: Iterable<Party>): ListIndex & { tallies: RsvpTallies } {
  const tallies = { real: noCounts(), rehearsed: noCounts(), peopleInRehearsal: 0 };
  function count(party: Party | undefined, sign: 1 | -1): void {
    const people = party ? invitedIn(party) : [];
    const states = (rehearsing: boolean): Rsvp[] => people.map((person) => rsvpOf(person, rehearsing));
    tally(tallies.real, states(false), sign);
    tally(tallies.rehearsed, states(true), sign);
    tallies.peopleInRehearsal += sign * people.filter(rehearsedRsvpOf).length;
  }
  for (const party of parties) count(party, 1);
  return {
    tallies,
    update(before, after) {
      count(before, -1);
      count(after, 1);
    },
  };
}

export function rsvpTalliesOf(list: EventList): RsvpTallies {
  return { ...list.index(talliesIndex).tallies };
}
