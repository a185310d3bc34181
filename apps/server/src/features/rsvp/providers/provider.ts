import type { Answer, Language, ReplyForm, SendProblem } from '@guestlist/domain';

export interface Addressee {
  /** Our id of the message. It comes back with statuses and button taps. */
  messageId: string;
  phone: string;
  parameters: string[];
}

/** What became of a message, from the answer to its send or from a later status. */
export interface Report {
  /** `queued`: it surely did not go, and a later try may work. */
  status: 'queued' | 'unknown' | 'sent' | 'delivered' | 'read' | 'failed';
  messageId?: string;
  providerMessageId?: string;
  problem?: SendProblem;
  errorCode?: number;
  waId?: string;
  userId?: string;
}

export interface Reply {
  providerMessageId: string;
  at: number;
  form: ReplyForm;
  text?: string;
  from?: string;
  userId?: string;
  /** From a button of ours: the message that it was on, and its meaning. */
  tapped?: { messageId: string; answer: Answer };
  /** The provider's id of the message that it quotes. */
  quotes?: string;
}

export interface RsvpProvider {
  channel: 'rehearsal' | 'cloud';
  /** Never rejects: whatever happens is in the report. */
  send(guest: Addressee, event: { language: Language }): Promise<Report>;
}

/** Where a provider hands what comes back. Each is safe to call twice with the same input. */
export interface RsvpListener {
  onReply(reply: Reply): Promise<unknown>;
  onReports(reports: Report[]): Promise<void>;
  onStop(sender: Pick<Reply, 'from' | 'userId'>): Promise<void>;
}
