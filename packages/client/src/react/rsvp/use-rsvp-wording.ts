import {
  formatPhone,
  invitedIn,
  rehearsedRsvpOf,
  rsvpOf,
  type ContactNote,
  type FailedMessage,
  type InboxItem,
  type Party,
  type Person,
  type SendDelay,
} from '@guestlist/domain';
import { longTime } from '@guestlist/messages/invitation';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { useEventState } from '../event-context';
import { useLanguage, useTexts } from '../language';

export interface RsvpWording {
  time(at: number): string;
  name(person: Person): string;
  state(person: Person): string;
  /** Its size, its state and its phone. */
  party(party: Party): string;
  delay(delay: SendDelay): string;
  failure(message: FailedMessage): string;
  note(note: ContactNote): string;
  reply(item: InboxItem): string;
}

/** The sentences that both front ends make of the RSVP's status, with times on the event's clock. */
export function useRsvpWording(): RsvpWording {
  const t = useTexts(rsvpTexts);
  const language = useLanguage();
  const timeZone = useEventState((state) => state.setup?.timeZone) ?? 'UTC';
  const time = (at: number): string => longTime(at, timeZone, language);
  const words = useTexts(vocabulary);
  const country = useEventState((state) => state.setup?.country);
  const state = (person: Person): string =>
    words(`rsvp.${rsvpOf(person, true)}`) + (rehearsedRsvpOf(person) ? ` (${t('rehearsalMark')})` : '');
  return {
    time,
    state,
    name: (person) => person.name ?? words('unnamedSeat'),
    party: (party) => {
      const people = invitedIn(party);
      const phone = party.phone ? [formatPhone(party.phone, country)] : [];
      return [words('people', { count: people.length }), [...new Set(people.map(state))].join(', '), ...phone].join(
        ' · ',
      );
    },
    delay: ({ dailyLimit, today, resumesAt, endsAt }) =>
      t('delay', { limit: dailyLimit, today, resumes: time(resumesAt), ends: time(endsAt) }),
    failure: ({ problem, code }) => t(`problem.${problem}`) + (code === undefined ? '' : ` (${code})`),
    note: ({ outcome, by, at, note = '' }) => t(`own.earlier.${outcome}`, { by, time: time(at), note }),
    reply: ({ form, text }) => {
      if (form === 'text') return `“${text}”`;
      return text ? `${t(`inbox.form.${form}`)}: ${text}` : t(`inbox.form.${form}`);
    },
  };
}
