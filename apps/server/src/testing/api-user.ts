import { randomUUID } from 'node:crypto';
import {
  limits,
  type Intent,
  type NewParty,
  type Outcome,
  type Party,
  type SessionGrant,
  type Changes,
} from '@guestlist/domain';

export const PASSWORD = 'correct horse battery';

export interface ApiAnswer<Body> {
  status: number;
  body: Body;
}

/** Someone who uses the HTTP API directly, as an integration would. */
export class ApiUser {
  constructor(
    readonly url: string,
    readonly grant?: SessionGrant,
  ) {}

  static async signUp(url: string, displayName: string, invite?: string): Promise<ApiUser> {
    const account = { login: `${randomUUID().slice(0, 8)}@example.com`, password: PASSWORD, displayName, invite };
    return new ApiUser(url, await new ApiUser(url).must<SessionGrant>('POST', '/accounts', account));
  }

  get id(): string {
    return this.grant?.user.id ?? '';
  }

  get login(): string {
    return this.grant?.user.login ?? '';
  }

  /** A `Uint8Array` is sent as an upload, anything else as JSON. */
  fetch(method: string, path: string, body?: unknown): Promise<Response> {
    const isUpload = body instanceof Uint8Array;
    const headers: Record<string, string> = this.grant ? { authorization: `Bearer ${this.grant.token}` } : {};
    if (body !== undefined) headers['content-type'] = isUpload ? 'application/octet-stream' : 'application/json';
    return fetch(this.url + path, { method, headers, body: isUpload ? new Uint8Array(body) : JSON.stringify(body) });
  }

  async send<Body = Record<string, unknown>>(method: string, path: string, body?: unknown): Promise<ApiAnswer<Body>> {
    const response = await this.fetch(method, path, body);
    return { status: response.status, body: (response.status === 204 ? undefined : await response.json()) as Body };
  }

  /** The body of an answer that has to succeed. */
  async must<Body = Record<string, unknown>>(method: string, path: string, body?: unknown): Promise<Body> {
    const answer = await this.send<Body>(method, path, body);
    if (answer.status >= 300) throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  /** By default it starts in an hour. */
  async createEvent(details: object = {}): Promise<string> {
    const event = {
      name: 'Casamento de Lia e Rui',
      startsAt: new Date(Date.now() + 3_600_000).toISOString(),
      ...details,
    };
    return (await this.must<{ id: string }>('POST', '/events', event)).id;
  }

  /** A new account on the event, by invitation. */
  async hire(eventId: string, displayName: string, role = 'receptionist'): Promise<ApiUser> {
    const { secret } = await this.must<{ secret: string }>('POST', `/events/${eventId}/invitations`, { role });
    return ApiUser.signUp(this.url, displayName, secret);
  }

  /** Turns the event's link or a host's on, and returns someone who came in by it. */
  async admitByLink(
    eventId: string,
    kind: 'door' | 'client' | { hostId: string },
    displayName?: string,
  ): Promise<ApiUser> {
    const path = typeof kind === 'string' ? `links/${kind}` : `hosts/${kind.hostId}/link`;
    const { secret } = await this.must('PUT', `/events/${eventId}/${path}`);
    return new ApiUser(
      this.url,
      await new ApiUser(this.url).must<SessionGrant>('POST', '/links/join', { secret, displayName }),
    );
  }

  async apply(
    eventId: string,
    intents: readonly (Intent & { at?: number; deviceOpId?: string })[],
  ): Promise<Outcome[]> {
    const unsent = intents.map((intent) => ({ deviceOpId: randomUUID(), at: Date.now(), ...intent }));
    const outcomes: Outcome[] = [];
    while (unsent.length > 0) {
      const body = { operations: unsent.splice(0, limits.operationsPerRequest) };
      outcomes.push(
        ...(await this.must<{ outcomes: Outcome[] }>('POST', `/events/${eventId}/operations`, body)).outcomes,
      );
    }
    return outcomes;
  }

  async addGuests(eventId: string, parties: readonly NewParty[]): Promise<void> {
    const outcomes = await this.apply(
      eventId,
      parties.map((party) => ({ kind: 'party.add', party, origin: 'list' })),
    );
    const refused = outcomes.find(({ status }) => status === 'refused');
    if (refused) throw new Error(`A guest was refused: ${JSON.stringify(refused)}`);
  }

  /** A companion is given by name, or as undefined for an unnamed seat. */
  async addGuest(
    eventId: string,
    name: string,
    details: Partial<NewParty> = {},
    companions: (string | undefined)[] = [],
  ): Promise<NewParty> {
    const party = {
      id: randomUUID(),
      name,
      companions: companions.map((each) => ({ id: randomUUID(), name: each })),
      ...details,
    };
    await this.addGuests(eventId, [party]);
    return party;
  }

  checkIn(eventId: string, personId: string, more: object = {}): Promise<ApiAnswer<Record<string, unknown>>> {
    return this.send('POST', '/attendance', { eventId, personId, action: 'in', deviceOpId: randomUUID(), ...more });
  }

  async guests(eventId: string): Promise<Party[]> {
    const guests = new Map<string, Party>();
    let page: Changes | undefined;
    do {
      page = await this.must<Changes>('GET', `/events/${eventId}/guests?since=${page?.cursor ?? ''}`);
      for (const party of page.guests) guests.set(party.id, party);
    } while (page.more);
    return [...guests.values()];
  }
}
