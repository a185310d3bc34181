import type { EventSync, Submission } from '@guestlist/client';
import {
  applyOperation,
  draftOver,
  everyoneIn,
  replacedValues,
  restoreIntents,
  reversalOf,
  type EventList,
  type Intent,
  type Operation,
  type ReplacedValue,
} from '@guestlist/domain';
import { createStore } from 'zustand/vanilla';

const DEPTH = 100;

/** What one action of the user's did. */
type Step = { operation: Operation; replaced: ReplacedValue[]; seenCheckIns: string[] }[];
type Direction = 'undo' | 'redo';

function opposite(list: EventList, { operation, replaced, seenCheckIns }: Step[number], seenVersion: number): Intent[] {
  // These vouch for no later check-in, so someone who has arrived meanwhile is not deleted.
  if (operation.kind === 'party.add') return [{ kind: 'people.delete', personIds: [operation.party.id] }];
  if (operation.kind === 'companion.add') return [{ kind: 'people.delete', personIds: [operation.companion.id] }];
  if (operation.kind === 'people.restore')
    return [{ kind: 'people.delete', personIds: operation.personIds, seenCheckIns }];
  // A deletion's time is not known until it is made, so `reversalOf` would not recognise it.
  if (operation.kind === 'people.delete') return restoreIntents(replaced.map(({ personId }) => personId));
  return reversalOf(list, { operation, replaced }, seenVersion).intents;
}

/** Undo and redo of this tab's own changes, online or not. A value that someone changed since is left alone. */
class UndoStack {
  readonly state = createStore<Record<Direction, Step[]>>(() => ({ undo: [], redo: [] }));

  constructor(private readonly event: EventSync) {}

  async submit(intents: readonly Intent[]): Promise<Submission> {
    const submission = await this.record(intents, 'undo');
    if (submission.status === 'saved') this.state.setState({ redo: [] });
    return submission;
  }

  step(direction: Direction): Promise<Submission> {
    const { list, version } = this.event.state.getState();
    const steps = this.state.getState()[direction];
    this.state.setState({ [direction]: steps.slice(0, -1) });
    const intents = list
      ? steps
          .at(-1)
          ?.toReversed()
          .flatMap((each) => opposite(list, each, version))
      : [];
    return this.record(intents ?? [], direction === 'undo' ? 'redo' : 'undo');
  }

  private async record(intents: readonly Intent[], onto: Direction): Promise<Submission> {
    const step = this.rehearse(intents);
    const submission = await this.event.submit(intents);
    if (submission.status === 'saved' && step.length > 0) {
      this.state.setState((state) => ({ [onto]: [...state[onto].slice(-DEPTH), step] }));
    }
    return submission;
  }

  private rehearse(intents: readonly Intent[]): Step {
    const { list } = this.event.state.getState();
    if (!list) return [];
    const draft = draftOver(list);
    const now = Number.MAX_SAFE_INTEGER;
    const circumstances = { author: { ...this.event.user, role: 'producer' as const }, now, version: 0 };
    return intents.map((intent) => {
      const operation = { ...intent, deviceOpId: '', at: now };
      const replaced = replacedValues(applyOperation(draft, operation, circumstances));
      const restored = intent.kind === 'people.restore' ? intent.personIds.flatMap((id) => list.partyOf(id) ?? []) : [];
      const entries = [...new Set(restored)].flatMap(everyoneIn).flatMap((person) => person.entries);
      return { operation, replaced, seenCheckIns: entries.map(({ id }) => id) };
    });
  }
}

const stacks = new WeakMap<EventSync, UndoStack>();

/** It outlasts the page, so that a look at another page does not lose the way back. */
export function undoStackOf(event: EventSync): UndoStack {
  const stack = stacks.get(event) ?? new UndoStack(event);
  stacks.set(event, stack);
  return stack;
}
