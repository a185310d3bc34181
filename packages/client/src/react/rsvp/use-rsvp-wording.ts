import {
  formatPhone,
  invitedIn,
  rehearsedRsvpOf,
  rsvpOf,
  wayOf,
  type Channel,
  type planRsvp,
  type SendProgress,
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
import type { Answer } from '../../api/http';
import { useEventState } from '../event-context';
import { useLanguage, useTexts } from '../language';

export interface PartyGroup {
  heading: string;
  partyIds: string[];
}

export interface RsvpWording {
  time(at: number): string;
  name(person: Person): string;
  state(person: Person): string;
  /** Its size, its state and its phone. */
  party(party: Party): string;
  /** Who gets a message, then who does not, by reason. */
  audience(plan: Answer<typeof planRsvp>, channel: Channel): PartyGroup[];
  delay(delay: SendDelay, channel: Channel): string;
  failure(message: Pick<FailedMessage, 'problem' | 'code' | 'detail'>, channel: Channel): string;
  pause(progress: SendProgress, channel: Channel): string | undefined;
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
  const mailProblems: Record<string, string> = rsvpTexts[language].mailProblem;
  const failure: RsvpWording['failure'] = ({ problem, code, detail = code?.toString() }, channel) =>
    ((channel === 'email' && mailProblems[problem]) || t(`problem.${problem}`)) + (detail ? ` (${detail})` : '');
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
    audience: ({ recipientIds, leftOut }, channel) => [
      { heading: t(`${channel}.recipients`, { count: recipientIds.length }), partyIds: recipientIds },
      ...leftOut.map(({ reason, partyIds }) => {
        const key = reason !== 'no_address' ? 'leftOut' : channel === 'email' ? 'noEmail' : 'noPhone';
        return { heading: t(key, { count: partyIds.length, reason: t(`obstacle.${reason}`) }), partyIds };
      }),
    ],
    delay: ({ dailyLimit, today, resumesAt, endsAt, missed }, channel) =>
      [
        t('limited', { service: t(`service.${wayOf(channel)}`), limit: dailyLimit, today }),
        missed > 0 ? t('missed', { count: missed }) : t('delay', { resumes: time(resumesAt), ends: time(endsAt) }),
      ].join(' '),
    failure,
    pause: ({ pausedFor: problem, pauseDetail: detail }, channel) =>
      problem && t('paused', { reason: failure({ problem, detail }, channel) }),
    note: ({ outcome, by, at, note = '' }) => t(`own.earlier.${outcome}`, { by, time: time(at), note }),
    reply: ({ form, text }) => {
      if (form === 'text') return `“${text}”`;
      return text ? `${t(`inbox.form.${form}`)}: ${text}` : t(`inbox.form.${form}`);
    },
  };
}
