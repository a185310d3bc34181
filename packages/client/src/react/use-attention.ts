import {
  clockTime,
  compareEntries,
  decideHandIn,
  deleteIntents,
  doorQuestions,
  hostsPastQuota,
  listHandIns,
  onePersonIntents,
  restoreIntents,
  staffName,
  twoPeopleIntents,
  type DoorQuestion,
  type Entry,
  type EventList,
  type HeldWork,
  type HostCounts,
  type Intent,
  type Party,
  type SeatQuestion,
} from '@guestlist/domain';
import { attentionTexts } from '@guestlist/messages/attention';
import { useState } from 'react';
import { useAct } from './acting/use-act';
import { useClient } from './client-context';
import { useEvent, useEventState, useFromList } from './event-context';
import { useTexts } from './language';
import { useEndpoint, useEndpointAction } from './use-endpoint';

const CHECK_HAND_INS_EVERY_MS = 15_000;

export interface AttentionChoice {
  label: string;
  /** Choosing it first shows this, and asks again. */
  warning?: string;
  choose: () => void;
}

export interface AttentionItem {
  key: string;
  title: string;
  lines: string[];
  /** Set while a choice awaits confirmation. `choices` are then that one and Cancel. */
  warning?: string;
  choices: AttentionChoice[];
  /** On an item that stands for several questions: asks each by itself. */
  singly?: AttentionChoice;
}

export interface Attention {
  items: AttentionItem[];
  /** What came of the last choice, when the item going away does not say it all. */
  result?: { text: string; failed: boolean; undo?: { label: string; run: () => void } };
  handInsUnknown: boolean;
  busy: boolean;
}

function questionsOn(list: EventList): { list: EventList; seats: Map<Party, SeatQuestion[]>; revived: DoorQuestion[] } {
  const seats = new Map<Party, SeatQuestion[]>();
  const revived: DoorQuestion[] = [];
  for (const question of doorQuestions(list)) {
    if (question.kind === 'revived') revived.push(question);
    else seats.set(question.party, [...(seats.get(question.party) ?? []), question]);
  }
  return { list, seats, revived };
}

/** All that awaits the producer's decision, worded and ready to act on. Empty for any other role. */
export function useAttention(): Attention {
  const [t, event, { platform }] = [useTexts(attentionTexts), useEvent(), useClient()];
  const params = { eventId: event.eventId };
  const enabled = useEventState((state) => state.role === 'producer');
  const { list, seats, revived } = useFromList(questionsOn);
  const pastQuota = useFromList(hostsPastQuota);
  const held = useEndpoint(listHandIns, { params }, { enabled, refetchInterval: CHECK_HAND_INS_EVERY_MS });
  const deciding = useEndpointAction(decideHandIn);
  const [result, setResult] = useState<Attention['result']>();
  // The questions are in a dialog, which would cover a toast.
  const act = useAct({
    done: (text, undo) => setResult({ text, failed: false, undo }),
    failed: (text) => setResult({ text, failed: true }),
  });
  const [doubtedKey, setDoubtedKey] = useState<string>();
  const [singlyAsked, setSinglyAsked] = useState<string[]>([]);
  const time = (at: number): string => clockTime(at, list.setup.timeZone);

  async function submit(intents: Intent[], done: string | null = null): Promise<void> {
    setResult(undefined);
    await act(intents, { done });
  }

  function revivedItem({ key, party, person }: DoorQuestion): AttentionItem {
    const name = person.name ?? t('revived.unnamed', { guest: party.name });
    const remove = (): void => void submit(deleteIntents(list, [person.id]));
    const choices = [
      { label: t('revived.keep'), choose: () => void submit(restoreIntents([person.id])) },
      { label: t('revived.remove'), warning: t('deleteWarning'), choose: remove },
    ];
    return { key, title: t('revived.title', { name }), lines: [t('revived.text')], choices };
  }

  function quotaItem({ host: { id, name, quota }, taken }: HostCounts): AttentionItem {
    const raise = (): void => void submit([{ kind: 'host.edit', hostId: id, changes: { quota: taken } }]);
    const choices = [{ label: t('quota.raise', { taken }), choose: raise }];
    return { key: id, title: t('quota.title', { name }), lines: [t('quota.text', { taken, quota })], choices };
  }

  function seatChoices(asked: SeatQuestion[]): AttentionChoice[] {
    const count = asked.length;
    const choice = (answer: string, intents: () => Intent[]): AttentionChoice => ({
      label: answer,
      choose: () => void submit(intents(), t('seat.answered', { guest: asked[0]?.party.name, answer })),
    });
    return [
      choice(t('seat.same', { count }), () => onePersonIntents(asked)),
      choice(t('seat.more', { count }), () => twoPeopleIntents(asked, () => platform.newId())),
    ];
  }

  function checkInLine({ at, by }: Entry, name?: string): string {
    return t(name ? 'seat.namedLine' : 'seat.line', { time: time(at), by: staffName(list.setup, by), name });
  }

  function seatItem(question: SeatQuestion): AttentionItem {
    const { key, party, person, first, second } = question;
    const lineOf = (entry: Entry): string =>
      checkInLine(entry, person.doorNames?.find(({ by }) => by === entry.by)?.name);
    const lines = [t('seat.text', { guest: party.name, count: 1 }), lineOf(first), lineOf(second)];
    return { key, title: t('seat.title', { count: 1 }), lines, choices: seatChoices([question]) };
  }

  function partyItems([party, asked]: [Party, SeatQuestion[]]): AttentionItem[] {
    const count = asked.length;
    if (count === 1 || singlyAsked.includes(party.id)) return asked.map(seatItem);
    const checkIns = asked.flatMap(({ first, second }) => [first, second]).sort(compareEntries);
    const lines = [t('seat.text', { guest: party.name, count }), ...new Set(checkIns.map((each) => checkInLine(each)))];
    const singly = { label: t('seat.singly'), choose: () => setSinglyAsked([...singlyAsked, party.id]) };
    return [
      { key: `seats-${party.id}`, title: t('seat.title', { count }), lines, choices: seatChoices(asked), singly },
    ];
  }

  function decide({ userId, upTo }: HeldWork, decision: 'accept' | 'reject'): void {
    deciding.mutate(
      { params: { ...params, userId }, body: { decision, upTo } },
      {
        onSuccess(counts) {
          const kinds = (['applied', 'refused', 'waiting'] as const).filter((kind) => counts[kind] > 0);
          const text = kinds.map((kind) => t(`handIn.${kind}`, { count: counts[kind] })).join(' ');
          setResult({ text, failed: false });
        },
        onError: ({ message }) => setResult({ text: message, failed: true }),
      },
    );
  }

  function handInItem(work: HeldWork): AttentionItem {
    const kinds = (['checkIns', 'walkIns', 'operations'] as const).filter((kind) => work[kind] > 0);
    return {
      key: work.userId,
      title: t('handIn.title', { name: work.displayName }),
      lines: [
        kinds.map((kind) => t(`handIn.${kind}`, { count: work[kind] })).join(' · '),
        t('handIn.text', { from: time(work.from), to: time(work.to) }),
      ],
      choices: [
        { label: t('handIn.accept'), choose: () => decide(work, 'accept') },
        { label: t('handIn.reject'), warning: t('handIn.rejectWarning'), choose: () => decide(work, 'reject') },
      ],
    };
  }

  function confirming(item: AttentionItem): AttentionItem {
    const grave = item.choices.find(({ warning }) => warning !== undefined);
    if (!grave) return item;
    if (item.key !== doubtedKey) {
      const asking = { ...grave, choose: () => setDoubtedKey(item.key) };
      return { ...item, choices: item.choices.map((choice) => (choice === grave ? asking : choice)) };
    }
    const cancel = (): void => setDoubtedKey(undefined);
    const goAhead = (): void => {
      cancel();
      grave.choose();
    };
    // Cancel takes the place of the button just pressed, so that a double tap destroys nothing.
    return {
      ...item,
      warning: grave.warning,
      choices: [
        { ...grave, choose: goAhead },
        { label: t('cancel'), choose: cancel },
      ],
    };
  }

  const handIns = held.data?.handIns ?? [];
  const items = enabled
    ? [
        ...handIns.map(handInItem),
        ...[...seats].flatMap(partyItems),
        ...revived.map(revivedItem),
        ...pastQuota.map(quotaItem),
      ]
    : [];
  return { items: items.map(confirming), result, handInsUnknown: held.isError, busy: deciding.isPending };
}
