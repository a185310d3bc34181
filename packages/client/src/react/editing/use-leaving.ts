import { useEffect, useState } from 'react';

export interface TypedWork {
  isDirty: boolean;
  discard: () => void;
}

export interface Leaving {
  hasTyping: boolean;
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

/** Closing a dialog, which asks first if it holds typed work. */
export function useLeaving(draft: TypedWork | undefined, onClose: () => void): Leaving {
  const [wasTypedIn, setTypedIn] = useState(false);
  const [isAsking, setAsking] = useState(false);
  const hasTyping = draft?.isDirty ?? wasTypedIn;
  useAskBeforeUnload(hasTyping);

  function discard(): void {
    draft?.discard();
    onClose();
  }
  return {
    hasTyping,
    isAsking: isAsking && hasTyping,
    leave: () => (hasTyping ? setAsking(true) : discard()),
    stay: () => setAsking(false),
    discard,
    noteTyping: () => setTypedIn(true),
  };
}
