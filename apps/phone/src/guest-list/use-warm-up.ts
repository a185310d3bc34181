import { useEventState } from '@guestlist/client/react';
import { warmSearch } from '@guestlist/domain';
import { useEffect } from 'react';
import { useList } from '../event/use-open-event';
import { loadPhoneReader } from '../guest-form/load-phone-reader';

const AFTER_FIRST_PAINT_MS = 100;

/** Once the list shows, indexes it a slice at a time, then fetches what a form will need while there is a network. */
export function useWarmUp(): void {
  const list = useList();
  const complete = useEventState((state) => state.complete);
  useEffect(() => {
    if (!complete) return undefined;
    let timer = setTimeout(function slice() {
      if (warmSearch(list)) void loadPhoneReader();
      else timer = setTimeout(slice);
    }, AFTER_FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, [list, complete]);
}
