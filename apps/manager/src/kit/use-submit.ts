import { submissionProblem, type Submission } from '@guestlist/client';
import { currentLanguage, useEvent } from '@guestlist/client/react';
import type { Intent } from '@guestlist/domain';
import { useCallback } from 'react';
import { complain, toast } from './toast';

/** Says why a change was not made, or else `done`. True if it was made. */
export function announce(submission: Submission, done?: string): boolean {
  const problem = submissionProblem(submission, currentLanguage());
  if (problem !== undefined) complain(problem);
  else if (done !== undefined) toast(done);
  return problem === undefined;
}

/** Makes a change to the list, and says so if it is refused. It resolves to whether the change was made. */
export function useSubmit(): (intents: readonly Intent[], done?: string) => Promise<boolean> {
  const event = useEvent();
  return useCallback(async (intents, done) => announce(await event.submit(intents), done), [event]);
}
