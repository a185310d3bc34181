import { Wording } from '@guestlist/messages/documents';
import { useMemo } from 'react';
import { useEventState } from '../event-context';
import { useLanguage } from '../language';

export function useWording(): Wording {
  const setup = useEventState((state) => state.setup);
  const language = useLanguage();
  return useMemo(() => {
    if (!setup) throw new Error('The list is not on this device yet');
    return new Wording(setup, language);
  }, [setup, language]);
}
