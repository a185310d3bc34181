import { useSyncExternalStore, type ReactElement } from 'react';
import styles from './notes.module.css';

const SHOWN_MS = 4000;
const listeners = new Set<() => void>();
let message = '';
let timer: ReturnType<typeof setTimeout> | undefined;

export function toast(text: string): void {
  message = text;
  clearTimeout(timer);
  if (text) timer = setTimeout(() => toast(''), SHOWN_MS);
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function Toaster(): ReactElement {
  return <output className={styles.toast}>{useSyncExternalStore(subscribe, () => message)}</output>;
}
