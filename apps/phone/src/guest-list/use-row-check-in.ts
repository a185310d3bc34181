import { checkInIntents } from '@guestlist/domain';
import { useCallback } from 'react';
import { isPresent } from '../check-in/status-wording';
import { useList } from '../event/use-open-event';
import { useSubmit } from '../event/use-submit';
import { hideToast } from '../kit';
import { buzz } from '../platform/feedback';
import { admit, type RowTarget } from './door-state';

/** Checks in the one person that a row stands for. It keeps its identity, so that rows are not drawn again for it. */
export function useRowCheckIn(onAlreadyIn: (personId: string) => void): (target: RowTarget) => Promise<void> {
  const list = useList();
  const submit = useSubmit();
  return useCallback(
    async ({ partyId, personId }) => {
      const person = list.person(personId);
      if (person && isPresent(person)) {
        buzz('refused');
        return onAlreadyIn(personId);
      }
      const operations = person && (await submit(checkInIntents([person])));
      if (!operations) return;
      buzz('accepted');
      hideToast();
      admit({ partyId, soughtId: personId, operations });
    },
    [list, submit, onAlreadyIn],
  );
}
