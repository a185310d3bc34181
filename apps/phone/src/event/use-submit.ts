import { submissionProblem } from '@guestlist/client';
import { currentLanguage, useEvent } from '@guestlist/client/react';
import type { Intent, Operation } from '@guestlist/domain';
import { useCallback } from 'react';
import { walkInQuestion } from '../check-in/uninvited';
import { confirm, toast } from '../kit';
import { buzz } from '../platform/feedback';
import { useEntrance } from './use-entrance';

export type Submit = (
  intents: readonly Intent[],
  onProblem?: (text: string) => void,
) => Promise<Operation[] | undefined>;

/** Makes a change and returns its operations once they are on disk. If it was not made, the user is told why. */
export function useSubmit(): Submit {
  const event = useEvent();
  const { entrance } = useEntrance();
  return useCallback<Submit>(
    async (intents, onProblem = (text) => toast({ text, failed: true })) => {
      if (intents.length === 0) return [];
      const { list } = event.state.getState();
      const question = list && walkInQuestion(list, intents, currentLanguage());
      if (question && !(await confirm(question))) return undefined;
      const submission = await event.submit(
        intents.map((intent) => (entrance && intent.kind === 'attendance' ? { ...intent, entrance } : intent)),
      );
      if (submission.status === 'saved') return submission.operations;
      buzz('refused');
      onProblem(submissionProblem(submission, currentLanguage()) ?? '');
      return undefined;
    },
    [event, entrance],
  );
}
