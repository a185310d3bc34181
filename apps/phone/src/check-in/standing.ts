import { clockTime, presenceOf, type Entry, type Language, type Person } from '@guestlist/domain';
import { translator } from '@guestlist/messages';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { vocabulary } from '@guestlist/messages/vocabulary';
import type { IconName, Tone } from '../kit';

export function hasDeclined({ rsvp, rehearsal }: Person): boolean {
  return rsvp === 'declined' && !rehearsal;
}

export function isPresent(person: Person): boolean {
  return presenceOf(person).status === 'present';
}

/** The check-in or check-out that gives a person their status. */
export function lastEntryOf(person: Person): Entry | undefined {
  return presenceOf(person).standing.at(-1);
}

export interface Standing {
  icon: IconName;
  tone: Tone;
  text: string;
}

/** Where one person, or a party taken together, stands: as a mark and in words. */
export function standingOf(people: readonly Person[], timeZone: string, language: Language): Standing {
  const t = translator(phoneDoor, language);
  const words = translator(vocabulary, language);
  const present = people.filter(isPresent).length;
  if (present > 0 && present < people.length)
    return { icon: 'partly', tone: 'good', text: t('partly', { present, total: people.length }) };
  const [last] = people.flatMap((person) => lastEntryOf(person) ?? []).sort((a, b) => b.at - a.at);
  if (!last) {
    const declined = people.every(hasDeclined);
    return {
      icon: 'not_arrived',
      tone: declined ? 'caution' : 'faded',
      text: words(declined ? 'rsvp.declined' : 'status.not_arrived'),
    };
  }
  const status = present > 0 ? 'present' : 'left';
  const time = last.paper ? '' : ` ${clockTime(last.at, timeZone)}`;
  return { icon: status, tone: present > 0 ? 'good' : 'faded', text: words(`status.${status}`) + time };
}
