import { createHmac, randomUUID } from 'node:crypto';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

const NUMBER_ID = '2000002';
const APP_SECRET = 'app secret';
const HTTP_STATUSES: Record<number, number> = { 190: 401, 132001: 404, 131000: 500 };

/** Approved templates, and how many buttons each has. */
const TEMPLATES: Record<string, number> = { event_rsvp: 2, event_reminder: 2, event_day_before: 0 };

interface SendRequest {
  to: string;
  type: string;
  biz_opaque_callback_data?: string;
  template?: {
    name: string;
    language: { code: string };
    components: { type: string; parameters: { text?: string; payload?: string }[] }[];
  };
}

export interface Accepted {
  id: string;
  to: string;
  waId: string;
  userId: string;
  at: number;
  template?: string;
  parameters: string[];
  payloads: string[];
  callback?: string;
}

/** What to do to the next send to a number. */
export interface Fate {
  refuse?: number;
  failLater?: number;
  /** Accept it, then cut the connection. */
  cut?: boolean;
  /** Send no status. */
  silent?: boolean;
  statusFirst?: boolean;
  /** Keeps the HTTP answer back until this resolves. */
  until?: Promise<unknown>;
}

function refuse(response: ServerResponse, code: number, parts: object = {}): void {
  const error = { code, message: `(#${code})`, error_data: { details: 'Some details' }, ...parts };
  response.writeHead(HTTP_STATUSES[code] ?? 400).end(JSON.stringify({ error }));
}

function waIdOf(to: string): string {
  const digits = to.replace(/\D/g, '');
  return to.startsWith('+') ? digits.replace(/^(55\d\d)9(?=\d{8}$)/, '$1').replace(/^52/, '521') : `55${digits}`;
}

/**
 * A stand-in for Meta's Cloud API on loopback, written from its documentation. It shows that the server copes with
 * the documented behaviour, and not that Meta behaves so.
 */
export class MockWhatsApp {
  readonly accepted: Accepted[] = [];
  readonly fates = new Map<string, Fate[]>();
  /** The server that gets the webhooks. With none, they are dropped. */
  serverUrl: string | undefined;
  token = 'token';
  /** While set, a proxy in front of it answers 502 with a page of HTML. */
  isDown = false;
  /** Voice notes, by id. */
  readonly media = new Map<string, Buffer>();
  private readonly deliveries = new Set<Promise<unknown>>();
  private readonly lastHeardFrom = new Map<string, number>();
  private readonly server = createServer((request, response) => void this.answer(request, response));

  private constructor(private readonly now: () => number) {}

  static async start(now: () => number = Date.now): Promise<MockWhatsApp> {
    const mock = new MockWhatsApp(now);
    await new Promise<void>((resolve) => mock.server.listen(0, '127.0.0.1', resolve));
    return mock;
  }

  get settings(): Record<string, string> {
    return {
      WHATSAPP_API_URL: `http://127.0.0.1:${(this.server.address() as AddressInfo).port}/v26.0`,
      WHATSAPP_TOKEN: 'token',
      WHATSAPP_PHONE_NUMBER_ID: NUMBER_ID,
      WHATSAPP_APP_SECRET: APP_SECRET,
      WHATSAPP_VERIFY_TOKEN: 'verify token',
      WHATSAPP_TEMPLATE: 'event_rsvp',
    };
  }

  async stop(): Promise<void> {
    await this.settled();
    this.server.closeAllConnections();
    await new Promise((resolve) => this.server.close(resolve));
  }

  async settled(): Promise<void> {
    while (this.deliveries.size > 0) await Promise.all(this.deliveries);
  }

  sentTo(phone: string): Accepted[] {
    return this.accepted.filter(({ to }) => to === phone);
  }

  /** A guest's message, as Meta would put it in `messages`. `parts` replace its type and sender. */
  message({ waId, userId }: Accepted, body: string, parts: object = {}): object {
    this.lastHeardFrom.set(waId, this.now());
    const envelope = { id: `wamid.${randomUUID()}`, from: waId, from_user_id: userId, timestamp: this.timestamp() };
    return { ...envelope, ...('type' in parts ? {} : { type: 'text', text: { body } }), ...parts };
  }

  status({ id, waId, userId, callback }: Accepted, status: string, code?: number): object {
    const outcome = code ? { errors: [{ code, title: 'Failed' }] } : { recipient_user_id: userId };
    return {
      id,
      status,
      timestamp: this.timestamp(),
      recipient_id: waId,
      biz_opaque_callback_data: callback,
      ...outcome,
    };
  }

  /** Posts one signed webhook with an entry for each value, and tries again unless it gets a 200. */
  async post(values: object[], secret = APP_SECRET, tries = 3): Promise<number> {
    if (!this.serverUrl) return 0;
    const entry = values.map((value) => {
      const field = 'user_preferences' in value ? 'user_preferences' : 'messages';
      return { id: '1000001', changes: [{ field, value: { metadata: { phone_number_id: NUMBER_ID }, ...value } }] };
    });
    const body = JSON.stringify({ object: 'whatsapp_business_account', entry }).replace(
      /[\u0080-\uffff]/g,
      (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`,
    );
    const signature = `sha256=${createHmac('sha256', secret).update(body).digest('hex')}`;
    const headers = { 'content-type': 'application/json', 'x-hub-signature-256': signature };
    const status = await fetch(`${this.serverUrl}/rsvp/whatsapp`, { method: 'POST', headers, body }).then(
      (response) => response.status,
      () => 0,
    );
    return status === 200 || tries === 1 ? status : sleep(50).then(() => this.post(values, secret, tries - 1));
  }

  private timestamp(): string {
    return String(Math.floor(this.now() / 1000));
  }

  private faultIn(sent: SendRequest, texts: string[], payloads: string[]): number | undefined {
    if (!sent.template) {
      return (this.lastHeardFrom.get(waIdOf(sent.to)) ?? 0) > this.now() - 86_400_000 ? undefined : 131047;
    }
    if (!(sent.template.name in TEMPLATES) || sent.template.language.code !== 'pt_BR') return 132001;
    if (texts.length !== 4 || payloads.length !== TEMPLATES[sent.template.name]) return 132000;
    if (texts.some((text) => /^$|[\n\t]| {5}/.test(text))) return 132018;
    if (texts.join('').length > 800) return 132005;
    if (payloads.some(({ length }) => length > 128) || (sent.biz_opaque_callback_data?.length ?? 0) > 512) return 100;
    return undefined;
  }

  private answer(request: IncomingMessage, response: ServerResponse): unknown {
    if (this.isDown) return response.writeHead(502).end('<html>Bad Gateway</html>');
    if (request.headers.authorization !== `Bearer ${this.token}`) return refuse(response, 190);
    const [, root, id = ''] = (request.url ?? '').split(/[/?]/);
    if (root === 'files') return response.end(this.media.get(id));
    if (this.media.has(id))
      return response.end(
        JSON.stringify({ url: `http://${request.headers.host}/files/${id}`, mime_type: 'audio/ogg' }),
      );
    if (id !== NUMBER_ID)
      return refuse(response, 100, { error_subcode: 33, message: `Object with ID '${id}' does not exist` });
    return request.method === 'GET' ? response.end(JSON.stringify({ id })) : this.take(request, response);
  }

  private async take(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const sent = (await json(request)) as SendRequest;
    const given = sent.template?.components.flatMap((component) => component.parameters) ?? [];
    const parameters = given.flatMap(({ text }) => text ?? []);
    const payloads = given.flatMap(({ payload }) => payload ?? []);
    const fate = this.fates.get(sent.to)?.shift() ?? {};
    const code = this.faultIn(sent, parameters, payloads) ?? fate.refuse;
    if (code !== undefined) return refuse(response, code);

    const [id, waId, callback] = [`wamid.${randomUUID()}`, waIdOf(sent.to), sent.biz_opaque_callback_data];
    const message = { id, to: sent.to, waId, userId: `BR.${waId}77`, at: this.now(), parameters, payloads, callback };
    this.accepted.push({ ...message, template: sent.template?.name });
    const failure = fate.failLater ?? (waId.startsWith('1') ? 131049 : undefined);
    // Out of order, repeated, and with no `delivered`.
    const statuses = [failure ? this.status(message, 'failed', failure) : this.status(message, 'read')];
    statuses.push(this.status(message, 'sent'), ...statuses);
    const report = (): Promise<unknown> => (fate.silent ? Promise.resolve() : this.post([{ statuses }]));

    if (fate.statusFirst) await report();
    await fate.until;
    if (fate.cut) response.destroy();
    else response.end(JSON.stringify({ contacts: [{ input: sent.to, wa_id: waId }], messages: [{ id }] }));
    const delivery = report().finally(() => this.deliveries.delete(delivery));
    this.deliveries.add(delivery);
  }
}
