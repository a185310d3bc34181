import { submissionProblem } from '@guestlist/client';
import { currentLanguage, useEvent } from '@guestlist/client/react';
import type { Intent, Operation } from '@guestlist/domain';
import { useCallback } from 'react';
import { toast } from '../kit';
import { buzz } from '../platform/feedback';

export type Submit = (
  intents: readonly Intent[],
  onProblem?: (text: string) => void,
) => Promise<Operation[] | undefined>;

/** Makes a change and returns its operations once they are on disk. If it was not made, the user is told why. */
export function useSubmit(): Submit {
  const event = useEvent();
  return useCallback<Submit>(
    async (intents, onProblem = (text) => toast({ text, failed: true })) => {
      if (intents.length === 0) return [];
      const submission = await event.submit(intents);
      if (submission.status === 'saved') return submission.operations;
      buzz('refused');
      onProblem(submissionProblem(submission, currentLanguage()) ?? '');
      return undefined;
    },
    [event],
  );
}
