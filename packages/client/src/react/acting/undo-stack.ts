import type { Intent, Reversal } from '@guestlist/domain';
import { createStore } from 'zustand/vanilla';
import type { Submission } from '../../replica/replica';
import type { EventSync } from '../../sync/event-sync';
import { isWhollyReversible, rehearse, reversalOfStep, type Step } from './step';

const DEPTH = 100;

export type Direction = 'undo' | 'redo';

/** Undo and redo of this tab's own changes, online or not. */
class UndoStack {
  readonly state = createStore<Record<Direction, Step[]>>(() => ({ undo: [], redo: [] }));

  constructor(private readonly event: EventSync) {}

  async submit(intents: readonly Intent[]): Promise<{ submission: Submission; step: Step }> {
    const made = await this.record(intents, 'undo');
    if (made.submission.status === 'saved') this.state.setState({ redo: [] });
    return made;
  }

  rehearse(intents: readonly Intent[]): Step {
    const { list } = this.event.state.getState();
    return list ? rehearse(list, intents, { ...this.event.user, role: 'producer' }) : [];
  }

  reversalOf(step: Step): Reversal {
    const { list, version } = this.event.state.getState();
    return list ? reversalOfStep(list, step, version) : { intents: [], kept: 0 };
  }

  /** Takes back one step, by default the latest. A step that has been taken back already changes nothing. */
  async takeBack(direction: Direction, chosen?: Step): Promise<Reversal & { submission: Submission }> {
    const steps = this.state.getState()[direction];
    const step = chosen ?? steps[steps.length - 1] ?? [];
    const reversal = this.reversalOf(steps.includes(step) ? step : []);
    this.state.setState({ [direction]: steps.filter((each) => each !== step) });
    const { submission } = await this.record(reversal.intents, direction === 'undo' ? 'redo' : 'undo');
    return { ...reversal, submission };
  }

  private async record(intents: readonly Intent[], onto: Direction): Promise<{ submission: Submission; step: Step }> {
    const rehearsed = this.rehearse(intents);
    const submission = await this.event.submit(intents);
    if (submission.status !== 'saved') return { submission, step: [] };
    const step = rehearsed.map((change, place) => ({
      ...change,
      operation: submission.operations[place] ?? change.operation,
    }));
    const { list } = this.event.state.getState();
    if (list && isWhollyReversible(list, step) && this.reversalOf(step).intents.length > 0) {
      this.state.setState((state) => ({ [onto]: [...state[onto].slice(-DEPTH), step] }));
    }
    return { submission, step };
  }
}

const stacks = new WeakMap<EventSync, UndoStack>();

/** It outlasts the page, so that a look at another page does not lose the way back. */
export function undoStackOf(event: EventSync): UndoStack {
  const stack = stacks.get(event) ?? new UndoStack(event);
  stacks.set(event, stack);
  return stack;
}
