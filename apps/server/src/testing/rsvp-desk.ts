import { everyoneIn, type NewParty, type RsvpStatus } from '@guestlist/domain';
import type { ApiUser } from './api-user';

const MONTH_MS = 30 * 86_400_000;
let lastPhone = 5551_99100_0000;

/** A Brazilian mobile that no other test of the file has. */
export const freshPhone = (): string => `+${++lastPhone}`;

export type Invited = NewParty & { phone: string };

/** A producer at the RSVP of one event, a month before it. */
export class RsvpDesk {
  private constructor(
    readonly producer: ApiUser,
    readonly eventId: string,
  ) {}

  static async open(producer: ApiUser, details: object = {}): Promise<RsvpDesk> {
    const startsAt = new Date(Date.now() + MONTH_MS).toISOString();
    return new RsvpDesk(producer, await producer.createEvent({ startsAt, ...details }));
  }

  async invite(name: string, companions: (string | undefined)[] = [], phone = freshPhone()): Promise<Invited> {
    return { ...(await this.producer.addGuest(this.eventId, name, { phone }, companions)), phone };
  }

  send(kind?: string, choices: { channel?: string; partyIds?: string[] } = {}): Promise<Record<string, unknown>> {
    return this.producer.must('POST', '/rsvp/send', { eventId: this.eventId, kind, ...choices });
  }

  /** A route under the event's `/rsvp`. */
  call<Body = Record<string, unknown>>(method: string, path: string, body?: object): Promise<Body> {
    return this.producer.must<Body>(method, `/events/${this.eventId}/rsvp${path}`, body);
  }

  status(): Promise<RsvpStatus> {
    return this.call('GET', '');
  }

  /** Each person's RSVP, guest first. A rehearsed one ends in "?". */
  async answers({ id }: { id: string }): Promise<string[]> {
    const party = (await this.producer.guests(this.eventId)).find((guest) => guest.id === id);
    return party ? everyoneIn(party).map(({ rsvp, rehearsal }) => (rehearsal ? `${rsvp}?` : rsvp)) : [];
  }
}
