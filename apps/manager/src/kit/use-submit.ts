import { useAct } from '@guestlist/client/react';
import type { Intent } from '@guestlist/domain';
import { useCallback } from 'react';

/** `useAct`, for the usual case that leaves a refusal to a toast. */
export function useSubmit(): (intents: readonly Intent[], done?: string | null) => Promise<boolean> {
  const act = useAct();
  return useCallback((intents, done) => act(intents, { done }), [act]);
}
