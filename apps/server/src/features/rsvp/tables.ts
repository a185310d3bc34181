import type {
  Channel,
  ContactOutcome,
  InboxReason,
  MessageKind,
  MessageStatus,
  ReplyForm,
  SendProblem,
} from '@guestlist/domain';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../base/database/tables';

declare module '../../base/database/tables' {
  interface Tables {
    /** One for each event that has used a provider, with who last vouched for the guests' consent. */
    rsvpCampaigns: {
      eventId: string;
      attestedBy: string | null;
      attestedAt: Date | null;
    };
    /** While it has a row, none of an event's messages go by that channel. */
    rsvpPauses: { eventId: string; channel: Channel; problem: SendProblem; detail: string | null };
    /** The log of messages, and the sending job's queue. Rows change only under their event's lock. */
    rsvpMessages: {
      id: string;
      eventId: string;
      partyId: string;
      kind: MessageKind;
      channel: Channel;
      status: MessageStatus;
      problem: SendProblem | null;
      errorCode: number | null;
      attempts: Generated<number>;
      /** Keyed hashes of the phone or e-mail written to, and of the two ids by which WhatsApp knows its owner. */
      phoneHash: string;
      waHash: string | null;
      userHash: string | null;
      providerMessageId: string | null;
      dueAt: Date;
      sentAt: Date | null;
      /** The provider's own words for the problem. */
      detail: string | null;
    };
    /** A reply with no `reason` answered for its party. The others are the inbox until `settled`. */
    rsvpReplies: {
      id: string;
      eventId: string;
      partyId: string;
      providerMessageId: string;
      form: ReplyForm;
      text: string | null;
      reason: InboxReason | null;
      rehearsal: boolean;
      settled: boolean;
      /** Meta's id of a voice note. */
      audioId: string | null;
      at: Date;
    };
    /** Who is writing to a guest from their own WhatsApp, and what last came of it. */
    rsvpContacts: {
      eventId: string;
      partyId: string;
      holderId: string | null;
      heldUntil: Date | null;
      outcome: ContactOutcome | null;
      note: string | null;
      by: string | null;
      at: Date | null;
    };
    rsvpStops: { phoneHash: string; scope: string; at?: Date | null };
  }
}

export type MessageRow = Selectable<Tables['rsvpMessages']>;
