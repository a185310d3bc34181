import { obstacles, previewRsvp, sendRsvp, type MessageKind, type RsvpStatus } from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import { useState } from 'react';
import { useTexts } from '../language';
import { useEndpoint, useEndpointAction } from '../use-endpoint';
import { LONG_WORK_MS, useEventParams } from './use-rsvp-status';
import { useRsvpWording } from './use-rsvp-wording';

export interface RsvpSend {
  /** Missing while it loads. `facts` say who gets the message, who does not, and when. */
  preview?: { message: string; facts: string[]; confirmLabel: string };
  /** Only a real send asks for it. */
  consent?: { given: boolean; set: (given: boolean) => void };
  canSend: boolean;
  isSending: boolean;
  problem?: string;
  send: () => void;
}

/** The step between choosing to send and sending. */
export function useRsvpSend(kind: MessageKind, provider: RsvpStatus['provider'], onSent: () => void): RsvpSend {
  const t = useTexts(rsvpTexts);
  const wording = useRsvpWording();
  const params = useEventParams();
  const query = useEndpoint(previewRsvp, { params, query: { kind }, timeoutMs: LONG_WORK_MS });
  const sending = useEndpointAction(sendRsvp);
  const [given, set] = useState(false);
  const data = query.isFetchedAfterMount ? query.data : undefined;
  const count = data?.recipients ?? 0;
  const facts = data && [
    t(`${provider}.recipients`, { count }),
    ...obstacles.map((obstacle) => {
      const parties = data.leftOut.find(({ reason }) => reason === obstacle)?.parties ?? 0;
      const values = { count: parties, reason: t(`obstacle.${obstacle}`) };
      return parties > 0 && t(obstacle === 'no_address' ? 'noPhone' : 'leftOut', values);
    }),
    data.delay !== undefined && wording.delay(data.delay),
  ];
  return {
    preview: facts && {
      message: data.message,
      facts: facts.filter((fact) => fact !== false),
      confirmLabel: t(`${provider}.confirm`, { count }),
    },
    consent: provider === 'cloud' && count > 0 ? { given, set } : undefined,
    canSend: count > 0 && (given || provider !== 'cloud') && !sending.isPending,
    isSending: sending.isPending,
    problem: (sending.error ?? query.error)?.message,
    send: () => sending.mutate({ body: { ...params, kind }, timeoutMs: LONG_WORK_MS }, { onSuccess: onSent }),
  };
}
