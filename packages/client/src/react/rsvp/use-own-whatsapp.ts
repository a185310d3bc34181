import { recordRsvpContact, takeRsvpContact, type ContactOutcome, type MessageKind } from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { failedWith } from '../../api/api-error';
import type { Answer } from '../../api/http';
import type { Client } from '../../client';
import { useClient } from '../client-context';
import { useTexts } from '../language';
import { LONG_WORK_MS, useEventParams } from './use-rsvp-status';

const HOLDER_KEY = 'rsvp-holder';

/** Stored, because a phone may drop the app while WhatsApp is in front, and the guest in hand must come back. */
async function holderIdOf({ platform }: Client): Promise<string> {
  const [stored] = await platform.storage.read(HOLDER_KEY);
  if (stored) return stored[1];
  const holderId = platform.newId();
  await platform.storage.write({ put: [[HOLDER_KEY, holderId]] });
  return holderId;
}

type Turn = Answer<typeof takeRsvpContact> & { kind: MessageKind };

export interface OwnWhatsApp {
  /** Missing until `start`. With no `contact`, nobody is left. */
  turn?: Turn;
  /** What a round is, or how far this one has got. */
  summary: string;
  hasOpened: boolean;
  note: string;
  setNote: (note: string) => void;
  start: (kind: MessageKind) => void;
  /** Anything but `opened` moves on to the next guest. `released` ends the round. */
  record: (outcome: ContactOutcome) => void;
  isBusy: boolean;
  problem?: string;
}

/** Steps through the guests who are due a message from the producer's own WhatsApp. */
export function useOwnWhatsApp(): OwnWhatsApp {
  const t = useTexts(rsvpTexts);
  const client = useClient();
  const params = useEventParams();
  const [turn, setTurn] = useState<Turn>();
  const [hasOpened, setHasOpened] = useState(false);
  const [note, setNote] = useState('');
  const step = useMutation({ mutationFn: (work: () => Promise<void>) => work(), networkMode: 'always' });

  async function take(kind: MessageKind): Promise<void> {
    const body = { holderId: await holderIdOf(client), kind };
    setTurn({ ...(await client.call(takeRsvpContact, { params, body, timeoutMs: LONG_WORK_MS })), kind });
    setHasOpened(false);
    setNote('');
  }

  async function record(outcome: ContactOutcome): Promise<void> {
    if (outcome === 'released') setTurn(undefined);
    if (outcome === 'opened') setHasOpened(true);
    if (!turn?.contact) return;
    const { kind, contact } = turn;
    const body = { holderId: await holderIdOf(client), kind, outcome, note };
    const call = { params: { ...params, partyId: contact.partyId }, body, timeoutMs: LONG_WORK_MS };
    await client.call(recordRsvpContact, call).catch((error: unknown) => {
      // The guest was merged away meanwhile, which must not trap the round.
      if (!failedWith(error, 404)) throw error;
    });
    if (outcome !== 'opened' && outcome !== 'released') await take(kind);
  }

  return {
    turn,
    summary: !turn ? t('own.about') : turn.contact ? t('own.remaining', { count: turn.remaining }) : t('own.done'),
    hasOpened,
    note,
    setNote,
    start: (kind) => step.mutate(() => take(kind)),
    record: (outcome) => step.mutate(() => record(outcome)),
    isBusy: step.isPending,
    problem: step.error?.message,
  };
}
