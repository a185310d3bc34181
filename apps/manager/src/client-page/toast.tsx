import type { Feedback } from '@guestlist/client/react';
import type { ReactElement } from 'react';
import { create } from 'zustand';
import buttonStyles from './buttons.module.css';
import styles from './notes.module.css';

const SHOWN_MS = 6000;
const useToast = create<{ text: string; undo?: Parameters<Feedback['done']>[1] }>(() => ({ text: '' }));
let timer: ReturnType<typeof setTimeout> | undefined;

const toast: Feedback['done'] = (text, undo) => {
  useToast.setState({ text, undo });
  clearTimeout(timer);
  if (text) timer = setTimeout(() => toast(''), SHOWN_MS);
};

export const feedback: Feedback = { done: toast, failed: toast };

export function Toaster(): ReactElement {
  const { text, undo } = useToast();
  return (
    <output className={styles.toast}>
      {text && <span>{text}</span>}
      {undo && (
        <button type="button" className={buttonStyles.plain} onClick={undo.run}>
          {undo.label}
        </button>
      )}
    </output>
  );
}
