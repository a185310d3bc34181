import { submissionProblem } from '@guestlist/client';
import { currentLanguage, useEvent } from '@guestlist/client/react';
import type { Intent } from '@guestlist/domain';
import { notifications } from '@mantine/notifications';
import { useCallback } from 'react';

/** Makes a change to the list, and says so if it is refused. It resolves to whether the change was made. */
export function useSubmit(): (intents: readonly Intent[], done?: string) => Promise<boolean> {
  const event = useEvent();
  return useCallback(
    async (intents, done) => {
      const problem = submissionProblem(await event.submit(intents), currentLanguage());
      if (problem !== undefined) notifications.show({ message: problem, color: 'red', autoClose: false });
      else if (done !== undefined) notifications.show({ message: done, color: 'green' });
      return problem === undefined;
    },
    [event],
  );
}
