import { holdsMask, peopleNamedBy, rules, type EventList, type Intent } from '@guestlist/domain';
import { translator, type Translate } from '@guestlist/messages';
import { editingTexts } from '@guestlist/messages/editing';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { submissionProblem } from '../../replica/submission-text';
import type { EventSync } from '../../sync/event-sync';
import { useEvent } from '../event-context';
import { currentLanguage } from '../language';
import { useFeedback, type Feedback } from './feedback';
import type { Step } from './step';
import { undoStackOf, type Direction } from './undo-stack';

export interface ActOptions {
  /** What was done, and to whom. By default it names those changed. Null says nothing, as for a cell just typed in. */
  done?: string | null;
  /** For a form that shows a refusal itself. */
  onProblem?: (text: string) => void;
}

/** It resolves to whether the change was made. */
export type Act = (intents: readonly Intent[], options?: ActOptions) => Promise<boolean>;

const words = (): Translate<typeof editingTexts> => translator(editingTexts, currentLanguage());

/** "Ana Lima and 2 others". */
export function namePeople(list: EventList | undefined, personIds: readonly string[]): string {
  const t = words();
  const [first = '', ...others] = new Set(personIds);
  const name = list?.person(first)?.name ?? t('seatOf', { name: list?.partyOf(first)?.name });
  return others.length === 0 ? name : t('andOthers', { name, count: others.length });
}

/** Names people for a `done` text of one's own. */
export function useNaming(): (personIds: readonly string[]) => string {
  const { state } = useEvent();
  return (personIds) => namePeople(state.getState().list, personIds);
}

function describe({ state }: EventSync, step: Step): string {
  const { list } = state.getState();
  const personIds = step.flatMap(({ operation }) => peopleNamedBy(operation));
  return personIds.length > 0 ? words()('changed', { who: namePeople(list, personIds) }) : words()('saved');
}

function canTakeBack(event: EventSync, step: Step): boolean {
  const { role } = event.state.getState();
  const stack = undoStackOf(event);
  const isAllowed = (intent: Intent): boolean =>
    // A door link never held the phone that an edit replaced, so it cannot put it back.
    !(role === 'receptionist' && holdsMask(intent)) &&
    rules.some((rule) => rule.kind === intent.kind && rule.roles.some((each) => each === role));
  return stack.state.getState().undo.includes(step) && stack.reversalOf(step).intents.every(isAllowed);
}

async function takeBack(
  event: EventSync,
  feedback: Feedback,
  { direction, step, what }: { direction: Direction; step?: Step; what?: string },
): Promise<void> {
  const { intents, kept, submission } = await undoStackOf(event).takeBack(direction, step);
  const problem = intents.length === 0 ? words()('changedSince') : submissionProblem(submission, currentLanguage());
  if (problem !== undefined) feedback.failed(problem);
  else if (what !== undefined) feedback.done(words()(kept > 0 ? 'partlyUndone' : 'undone', { what }));
}

/** The way for a screen to change the list: it says whom it changed and offers Undo, or says why it could not. */
export function useAct(inPlaceOfToasts?: Feedback): Act {
  const event = useEvent();
  const toasts = useFeedback();
  const feedback = inPlaceOfToasts ?? toasts;
  return useCallback(
    async (intents, { done, onProblem = feedback.failed } = {}) => {
      const { submission, step } = await undoStackOf(event).submit(intents);
      const problem = submissionProblem(submission, currentLanguage());
      if (problem !== undefined) onProblem(problem);
      else if (done !== null) {
        const what = done ?? describe(event, step);
        const run = (): void => void takeBack(event, feedback, { direction: 'undo', step, what });
        feedback.done(what, canTakeBack(event, step) ? { label: words()('undo'), run } : undefined);
      }
      return problem === undefined;
    },
    [event, feedback],
  );
}

/** Steps back and forth through all that `useAct` has done in this tab. */
export function useUndoRedo(): { can: (direction: Direction) => boolean; go: (direction: Direction) => void } {
  const event = useEvent();
  const feedback = useFeedback();
  const { state } = undoStackOf(event);
  const steps = useStore(state);
  return {
    can: (direction) => steps[direction].length > 0,
    go(direction) {
      if (state.getState()[direction].length > 0) void takeBack(event, feedback, { direction });
    },
  };
}
