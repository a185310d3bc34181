import {
  clockTime,
  decideHandIn,
  deleteIntents,
  doorQuestions,
  freeSeatsLike,
  listHandIns,
  restoreIntents,
  staffName,
  type DoorQuestion,
  type Entry,
  type EventList,
  type HeldWork,
  type Intent,
} from '@guestlist/domain';
import { attentionTexts } from '@guestlist/messages/attention';
import { useState } from 'react';
import { submissionProblem } from '../replica/submission-text';
import { useClient } from './client-context';
import { useEvent, useEventState, useFromList } from './event-context';
import { useLanguage, useTexts } from './language';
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
}

export interface Attention {
  items: AttentionItem[];
  /** What came of the last choice, when the item going away does not say it all. */
  result?: { text: string; failed: boolean };
  handInsUnknown: boolean;
  busy: boolean;
}

function questionsOn(list: EventList): { list: EventList; questions: DoorQuestion[] } {
  return { list, questions: doorQuestions(list) };
}

/** All that awaits the producer's decision, worded and ready to act on. Empty for any other role. */
export function useAttention(): Attention {
  const [t, language, event, { platform }] = [useTexts(attentionTexts), useLanguage(), useEvent(), useClient()];
  const params = { eventId: event.eventId };
  const enabled = useEventState((state) => state.role === 'producer');
  const { list, questions } = useFromList(questionsOn);
  const held = useEndpoint(listHandIns, { params }, { enabled, refetchInterval: CHECK_HAND_INS_EVERY_MS });
  const deciding = useEndpointAction(decideHandIn);
  const [result, setResult] = useState<Attention['result']>();
  const [doubtedKey, setDoubtedKey] = useState<string>();
  const time = (at: number): string => clockTime(at, list.setup.timeZone);

  async function submit(intents: Intent[]): Promise<void> {
    const text = submissionProblem(await event.submit(intents), language);
    setResult(text === undefined ? undefined : { text, failed: true });
  }

  function questionItem(question: DoorQuestion): AttentionItem {
    const { key, party, person } = question;
    if (question.kind === 'revived') {
      const name = person.name ?? t('revived.unnamed', { guest: party.name });
      const remove = (): void => void submit(deleteIntents(list, [person.id]));
      const choices = [
        { label: t('revived.keep'), choose: () => void submit(restoreIntents([person.id])) },
        { label: t('revived.remove'), warning: t('deleteWarning'), choose: remove },
      ];
      return { key, title: t('revived.title', { name }), lines: [t('revived.text')], choices };
    }
    const lineOf = ({ at, by }: Entry): string => {
      const name = person.doorNames?.find((given) => given.by === by)?.name;
      return t(name ? 'seat.namedLine' : 'seat.line', { time: time(at), by: staffName(list.setup, by), name });
    };
    // The last, because doors that are still offline are using the first.
    const spareSeat = freeSeatsLike(person, party).pop();
    const settle = (secondPersonId?: string): void =>
      void submit([{ kind: 'seat.settle', personId: person.id, entryId: question.second.id, secondPersonId }]);
    return {
      key,
      title: t('seat.title'),
      lines: [t('seat.text', { guest: party.name }), lineOf(question.first), lineOf(question.second)],
      choices: [
        { label: t('seat.one'), choose: () => settle() },
        { label: t('seat.two'), choose: () => settle(spareSeat?.id ?? platform.newId()) },
      ],
    };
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

  const items = enabled ? [...(held.data?.handIns ?? []).map(handInItem), ...questions.map(questionItem)] : [];
  return { items: items.map(confirming), result, handInsUnknown: held.isError, busy: deciding.isPending };
}
