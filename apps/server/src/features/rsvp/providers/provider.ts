import type { Answer, AskedParty, Channel, MessageKind, ReplyForm, SendProblem, Setup } from '@guestlist/domain';
import type { Wording } from '@guestlist/messages/message-writer';

export const SEND_TIMEOUT_MS = 20_000;
const DETAIL_LENGTH = 300;
/** Meta quotes a token that it finds malformed. */
const META_TOKEN = /\bEAA\w{20,}/g;

/** One message, worded and addressed. */
export interface Letter extends Wording {
  /** Our id of the message. It comes back with statuses and button taps. */
  messageId: string;
  kind: MessageKind;
  /** A phone or an e-mail address. */
  to: string;
  party: AskedParty;
  event: { id: string; setup: Setup; sender: string; replyTo?: string; publicUrl?: string };
  unsubscribeUrl?: string;
}

/** What is wrong, and how the provider put it. */
export interface Fault {
  problem: SendProblem;
  errorCode?: number;
  detail?: string;
}

/** A provider's own words, short enough and clean enough to store. */
export function detailOf(...parts: (string | undefined)[]): string | undefined {
  const text = [...new Set(parts.filter(Boolean))].join(': ').replace(/[\s\p{Cc}]+/gu, ' ');
  return Buffer.from(text.replace(META_TOKEN, '•••').slice(0, DETAIL_LENGTH)).toString() || undefined;
}

/** What became of a message, from the answer to its send or from a later status. */
export interface Report extends Partial<Fault> {
  /** `queued`: it surely did not go, and a later try may work. `untried`: sending halted before its turn. */
  status: 'queued' | 'untried' | 'unknown' | 'sent' | 'delivered' | 'read' | 'failed';
  messageId?: string;
  providerMessageId?: string;
  waId?: string;
  userId?: string;
}

export interface Reply {
  providerMessageId: string;
  at: number;
  form: ReplyForm;
  text?: string;
  audioId?: string;
  from?: string;
  userId?: string;
  /** From a button of ours: the message that it was on, and its meaning. */
  tapped?: { messageId: string; answer: Answer };
  /** The provider's id of the message that it quotes. */
  quotes?: string;
}

/** A way for messages to leave the server. */
export interface RsvpProvider {
  channel: Exclude<Channel, 'own'>;
  /** The account's limits, and how many messages may be on their way together. */
  pace: { perSecond?: number; perDay?: number; atOnce: number };
  /** Never rejects: whatever happens is in the report. */
  send(letter: Letter): Promise<Report>;
  /** Tries the address and the login, and sends nothing. Undefined if all is well. */
  verify(): Promise<Fault | undefined>;
  /** Where only approved templates can go: the one that carries this kind, if any. */
  templateFor?(kind: MessageKind): MessageKind | undefined;
  readAudio?(audioId: string): Promise<{ type: string; bytes: Buffer } | undefined>;
  close?(): void;
}

/** Where a provider hands what comes back. Each is safe to call twice with the same input. */
export interface RsvpListener {
  onReply(reply: Reply): Promise<unknown>;
  onReports(reports: Report[]): Promise<void>;
  onPreference(sender: Partial<Pick<Reply, 'from' | 'userId' | 'at'>>, wish: 'stop' | 'resume'): Promise<void>;
}
