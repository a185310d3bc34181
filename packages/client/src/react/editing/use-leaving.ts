import { useEffect, useState } from 'react';

export interface TypedWork {
  isDirty: boolean;
  /** It holds work from an earlier visit, which the user has not touched in this one. */
  isResumed: boolean;
  discard: () => void;
}

export interface Leaving {
  /** While true, show the question, whose answers are `stay` and `discard`. */
  isAsking: boolean;
  /** For every way out but saving: the close button, Cancel, Escape and Back. */
  leave: () => void;
  stay: () => void;
  discard: () => void;
  /** Call it when any input inside is typed in, so that a dialog that was given no draft asks too. */
  noteTyping: () => void;
}

const askFirst = (unloading: Event): void => unloading.preventDefault();

/** A browser then asks before it reloads or closes the page. */
export function useAskBeforeUnload(isWanted: boolean): void {
  useEffect(() => {
    if (!isWanted || typeof document === 'undefined') return undefined;
    addEventListener('beforeunload', askFirst);
    return () => removeEventListener('beforeunload', askFirst);
  }, [isWanted]);
}

/** Closing a dialog, which asks first if it holds typed work. A null `draft` says that it holds none, as in a search. */
export function useLeaving(draft: TypedWork | null | undefined, onClose: () => void): Leaving {
  const [wasTypedIn, setTypedIn] = useState(false);
  const [isAsking, setAsking] = useState(false);
  const hasTyping = draft !== null && (draft?.isDirty ?? wasTypedIn);
  useAskBeforeUnload(hasTyping);

  function discard(): void {
    draft?.discard();
    onClose();
  }
  return {
    isAsking: isAsking && hasTyping,
    leave: () => (hasTyping ? setAsking(true) : discard()),
    stay: () => setAsking(false),
    discard,
    noteTyping: () => setTypedIn(true),
  };
}
