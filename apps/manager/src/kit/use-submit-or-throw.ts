import { submissionProblem } from '@guestlist/client';
import { currentLanguage, useEvent } from '@guestlist/client/react';
import type { EventList, Intent } from '@guestlist/domain';

type Plan = (list: EventList, seenVersion: number) => readonly Intent[];

/** For dialogs, which show a refusal themselves. The change is planned on the list as it is at that moment. */
export function useSubmitOrThrow(): (plan: Plan) => Promise<void> {
  const event = useEvent();
  return async (plan) => {
    const { list, version } = event.state.getState();
    if (!list) throw new Error('The list is not on this device yet');
    const problem = submissionProblem(await event.submit(plan(list, version)), currentLanguage());
    if (problem !== undefined) throw new Error(problem);
  };
}
