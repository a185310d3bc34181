import { planRsvp, sendRsvp, wayOf, type Channel, type MessageKind } from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import { useState } from 'react';
import { useTexts } from '../language';
import { useEndpoint, useEndpointAction } from '../use-endpoint';
import { LONG_WORK_MS, useEventParams } from './use-rsvp-status';
import { useRsvpWording, type PartyGroup } from './use-rsvp-wording';

/** A send that the server makes. Without `partyIds`, it is for the whole list. */
export interface Sending {
  kind: MessageKind;
  provider: Exclude<Channel, 'own'>;
  partyIds?: string[];
}

export interface RsvpSend {
  /** Missing while it loads. */
  preview?: { message: string; groups: PartyGroup[]; delay?: string; confirmLabel: string };
  /** Only a real send asks for it. */
  consent?: { given: boolean; set: (given: boolean) => void };
  canSend: boolean;
  isSending: boolean;
  problem?: string;
  send: () => void;
}

/** The step between choosing to send and sending. The message goes to those who were shown, and nobody added since. */
export function useRsvpSend({ kind, provider, partyIds }: Sending, onSent: () => void): RsvpSend {
  const t = useTexts(rsvpTexts);
  const wording = useRsvpWording();
  const params = useEventParams();
  const channel = wayOf(provider);
  const query = useEndpoint(planRsvp, { params, body: { kind, channel, partyIds }, timeoutMs: LONG_WORK_MS });
  const sending = useEndpointAction(sendRsvp);
  const [given, set] = useState(false);
  const data = query.isFetchedAfterMount ? query.data : undefined;
  const shown = data?.recipientIds ?? [];
  const isReal = provider !== 'rehearsal';
  return {
    preview: data && {
      message: data.message,
      groups: wording.audience(data, provider),
      delay: data.delay && wording.delay(data.delay, provider),
      confirmLabel: t(`${provider}.confirm`, { count: shown.length }),
    },
    consent: isReal && shown.length > 0 ? { given, set } : undefined,
    canSend: shown.length > 0 && (given || !isReal) && !sending.isPending,
    isSending: sending.isPending,
    problem: (sending.error ?? query.error)?.message,
    send: () =>
      sending.mutate(
        { body: { ...params, kind, channel, partyIds: shown }, timeoutMs: LONG_WORK_MS },
        { onSuccess: onSent },
      ),
  };
}
