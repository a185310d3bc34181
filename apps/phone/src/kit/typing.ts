import { createContext } from 'react';

/** How an input tells the dialog around it that it was typed in. */
export const TypingContext = createContext<(() => void) | undefined>(undefined);
