import { useEventState } from '@guestlist/client/react';
import { warmSearch } from '@guestlist/domain';
import { useEffect } from 'react';
import { useList } from '../event/use-open-event';
import { loadPhoneReader } from '../guest-form/load-phone-reader';

/** Leaves the processor to the first paint and the first pull, and is still sooner than anyone starts typing. */
const AFTER_OPENING_MS = 500;

/** Once the list shows, indexes it a slice at a time, then fetches what a form will need while there is a network. */
export function useWarmUp(isShown: boolean): void {
  const list = useList();
  const complete = useEventState((state) => state.complete);
  useEffect(() => {
    if (!complete || !isShown) return undefined;
    let timer = setTimeout(function slice() {
      if (warmSearch(list)) void loadPhoneReader();
      else timer = setTimeout(slice);
    }, AFTER_OPENING_MS);
    return () => clearTimeout(timer);
  }, [list, complete, isShown]);
}
