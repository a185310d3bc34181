import { createContext, useContext } from 'react';

/** How a front end tells its user what came of an action. */
export interface Feedback {
  done: (text: string, undo?: { label: string; run: () => void }) => void;
  failed: (text: string) => void;
}

export const FeedbackContext = createContext<Feedback | undefined>(undefined);

export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error('No FeedbackContext above this component');
  return feedback;
}
