import {
  chatUrl,
  contactIntents,
  planRsvp,
  recordRsvpContact,
  takeRsvpContact,
  undoRsvpContact,
  type ContactOutcome,
  type MessageKind,
} from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { failedWith } from '../../api/api-error';
import type { Answer } from '../../api/http';
import type { Client } from '../../client';
import { useServerAct } from '../acting';
import { undoOfServerEdit } from '../acting/undo-of-server-edit';
import { useClient } from '../client-context';
import { useDraft } from '../editing';
import { useEvent, useEventState } from '../event-context';
import { useTexts } from '../language';
import { LONG_WORK_MS, useEventParams, useRsvpParty } from './use-rsvp-status';
import { useRsvpWording, type PartyGroup } from './use-rsvp-wording';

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
  /** Who was in the round when it began, and who was not. */
  audience: PartyGroup[];
  /** Takes back the last "sent". It outlasts the toast, since coming back marks a guest without a tap. */
  lastSent?: { label: string; undo: () => void };
  hasOpened: boolean;
  note: string;
  setNote: (note: string) => void;
  start: (kind: MessageKind) => void;
  /** Anything but `opened` moves on to the next guest. `released` ends the round. */
  record: (outcome: ContactOutcome) => void;
  isBusy: boolean;
  problem?: string;
}

/** Calls back each time that the user comes back to the app, until the function that it returns is called. */
export type ReturnWatcher = (onReturn: () => void) => () => void;

/**
 * Steps through the guests who are due a message from the producer's own WhatsApp. Coming back from a guest's chat counts
 * as having sent it, so each guest takes one tap.
 */
export function useOwnWhatsApp(watchReturns: ReturnWatcher, chosenIds?: string[]): OwnWhatsApp {
  const wording = useRsvpWording();
  const [round, setRound] = useState<{ audience: PartyGroup[]; partyIds?: string[] }>({ audience: [] });
  /** Set from the tap that opens a chat until the return from it. False if the server did not let us have the guest. */
  const visit = useRef<Promise<boolean>>(undefined);
  const t = useTexts(rsvpTexts);
  const client = useClient();
  const params = useEventParams();
  const [turn, setTurn] = useState<Turn>();
  const event = useEvent();
  const party = useRsvpParty(turn?.contact?.partyId);
  const draft = useDraft(`contact/${party?.id}`, { note: '' });
  const { note } = draft.values;
  const [openedPhone, setOpenedPhone] = useState<string>();
  const [lastSent, setLastSent] = useState<OwnWhatsApp['lastSent']>();
  const step = useMutation({ mutationFn: (work: () => Promise<void>) => work(), networkMode: 'always' });
  const { act, isBusy } = useServerAct();

  async function nextTurn(kind: MessageKind, { partyIds }: { partyIds?: string[] } = round): Promise<Turn> {
    const body = { holderId: await holderIdOf(client), kind, partyIds };
    return { ...(await client.call(takeRsvpContact, { params, body, timeoutMs: LONG_WORK_MS })), kind };
  }

  async function take(kind: MessageKind): Promise<void> {
    setTurn(await nextTurn(kind));
    setOpenedPhone(undefined);
  }

  async function start(kind: MessageKind): Promise<void> {
    const body = { kind, channel: 'own' as const, partyIds: chosenIds };
    const plan = await client.call(planRsvp, { params, body, timeoutMs: LONG_WORK_MS });
    setTurn(await nextTurn(kind, body));
    setLastSent(undefined);
    setRound({ audience: wording.audience(plan, 'own'), partyIds: chosenIds });
    setOpenedPhone(undefined);
  }

  // The message greets the guest, and its link is made from their phone, so it is written again after a correction.
  async function rewrite(held: Turn): Promise<void> {
    const fresh = await nextTurn(held.kind);
    setTurn((shown) => (shown?.contact?.partyId === held.contact?.partyId ? fresh : shown));
  }
  const isUnsent = useEventState(({ pendingParties }) => pendingParties.has(party?.id ?? ''));
  const address = party && !isUnsent ? `${party.id} ${party.phone} ${party.label ?? party.name}` : undefined;
  const writtenFor = useRef<string>(undefined);
  const followCorrection = useEffectEvent((latest: string) => {
    const isCorrection = party && writtenFor.current?.startsWith(party.id) && writtenFor.current !== latest;
    writtenFor.current = latest;
    if (turn && isCorrection) step.mutate(() => rewrite(turn));
  });
  useEffect(() => {
    if (address) followCorrection(address);
  }, [address]);

  async function send(outcome: ContactOutcome): Promise<void> {
    if (!turn?.contact) return;
    const { kind, contact } = turn;
    const body = { holderId: await holderIdOf(client), kind, outcome, note };
    const call = { params: { ...params, partyId: contact.partyId }, body, timeoutMs: LONG_WORK_MS };
    await client.call(recordRsvpContact, call).catch((error: unknown) => {
      // The guest was merged away meanwhile, which must not trap the round.
      if (!failedWith(error, 404)) throw error;
    });
  }

  function moveOn(outcome: Exclude<ContactOutcome, 'opened' | 'released'>): void {
    if (!turn?.contact) return;
    const { kind, contact } = turn;
    const undoAnswers = undoOfServerEdit(event, party ? contactIntents(party, outcome, kind) : []);
    async function run(): Promise<void> {
      await send(outcome);
      draft.discard();
      const unsend = (): void => void act({ run: undo, done: t('own.unsent', { name: party?.name }), undo: null });
      setLastSent(outcome === 'sent' ? { label: t('own.unsend', { name: party?.name }), undo: unsend } : undefined);
      await take(kind);
    }
    async function undo(): Promise<void> {
      const body = { holderId: await holderIdOf(client) };
      await client.call(undoRsvpContact, { params: { ...params, partyId: contact.partyId }, body });
      setLastSent(undefined);
      await undoAnswers();
      await take(kind);
    }
    step.reset();
    void act({ run, done: `${party?.name}: ${t(`own.outcome.${outcome}`)}`, undo: outcome === 'stop' ? null : undo });
  }

  function record(outcome: ContactOutcome): void {
    visit.current = undefined;
    if (outcome === 'released') setTurn(undefined);
    else if (outcome === 'opened') setOpenedPhone(party?.phone);
    else return moveOn(outcome);
    const isRecorded = step
      .mutateAsync(() => send(outcome))
      .then(
        () => true,
        () => false,
      );
    if (outcome === 'opened') visit.current = isRecorded;
  }

  const hasOpened = openedPhone !== undefined && openedPhone === party?.phone;
  const finishVisit = useEffectEvent((finished: Promise<boolean>) => {
    if (visit.current === finished && hasOpened) record('sent');
  });
  useEffect(
    () =>
      watchReturns(() => {
        const { current } = visit;
        void current?.then((isOurs) => isOurs && finishVisit(current));
      }),
    [watchReturns],
  );

  const held = turn?.contact;
  const contact = held && party?.phone ? { ...held, chatUrl: chatUrl(party.phone, held.message) } : held;
  return {
    turn: turn && { ...turn, contact },
    summary: !turn ? t('own.about') : contact ? t('own.remaining', { count: turn.remaining }) : t('own.done'),
    audience: round.audience,
    lastSent: turn && lastSent,
    hasOpened,
    note,
    setNote: (typed) => draft.set({ note: typed }),
    start: (kind) => step.mutate(() => start(kind)),
    record,
    isBusy: step.isPending || isBusy,
    problem: step.error?.message,
  };
}
