import {
  clockTime,
  hasDeclined,
  presenceOf,
  rsvpOf,
  staffName,
  type Entry,
  type Language,
  type Person,
  type Setup,
} from '@guestlist/domain';
import { translator } from '@guestlist/messages';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { vocabulary } from '@guestlist/messages/vocabulary';
import type { Tone } from '../kit';

export function isPresent(person: Person): boolean {
  return presenceOf(person).status === 'present';
}

/** The check-in or check-out that gives a person their status. */
function lastEntryOf(person: Person): Entry | undefined {
  return presenceOf(person).standing.at(-1);
}

export interface StatusWording {
  tone: Tone;
  text: string;
}

/** The status that all of these people share, or else how many have each. */
export function wordStatus(people: readonly Person[], timeZone: string, language: Language): StatusWording {
  const t = translator(phoneDoor, language);
  const words = translator(vocabulary, language);
  const lasts = people.flatMap((person) => lastEntryOf(person) ?? []);
  if (lasts.length === 0) {
    const declined = people.every(hasDeclined);
    return { tone: declined ? 'caution' : 'faded', text: words(declined ? 'rsvp.declined' : 'status.not_arrived') };
  }
  const total = people.length;
  const present = lasts.filter(({ action }) => action === 'in').length;
  const left = lasts.length - present;
  const tone = present > 0 ? 'good' : 'faded';
  if (present === total || left === total) {
    // The time stands under the first person's name, so it is theirs.
    const timed = lasts.find(({ paper }) => !paper);
    const time = timed ? ` ${clockTime(timed.at, timeZone)}` : '';
    return { tone, text: words(present > 0 ? 'status.present' : 'status.left') + time };
  }
  if (present === 0) return { tone, text: t('partlyLeft', { count: left, total }) };
  const gone = left > 0 ? `, ${t('alsoLeft', { count: left })}` : '';
  return { tone, text: t('partly', { count: present, total }) + gone };
}

/** One person's status, with who recorded it. */
export function wordPersonStatus(person: Person, setup: Setup, language: Language): StatusWording {
  const t = translator(phoneDoor, language);
  const { tone, text } = wordStatus([person], setup.timeZone, language);
  const last = lastEntryOf(person);
  if (!last && hasDeclined(person)) return { tone, text: t('hadDeclined') };
  const confirmed = translator(vocabulary, language)('rsvp.confirmed');
  if (!last) return { tone, text: rsvpOf(person) === 'confirmed' ? `${text} · ${confirmed}` : text };
  const name = staffName(setup, last.by);
  return { tone, text: name ? `${text} ${t(last.paper ? 'onPaperBy' : 'by', { name })}` : text };
}

/** "Paulo Reis, Lia Reis +2": unnamed seats are counted. */
export function wordNames(people: readonly Person[], language: Language): string {
  const names = people.flatMap(({ name }) => name ?? []);
  const count = people.length - names.length;
  if (names.length === 0) return translator(phoneDoor, language)('unnamedSeats', { count });
  return names.join(', ') + (count > 0 ? ` +${count}` : '');
}
