import { currentLanguage } from '@guestlist/client/react';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { Component, type ReactNode } from 'react';
import { Problem } from '../kit/states';

/** With no network, a reload would put the browser's error page in place of a list that still works. */
async function reloadIfServerAnswers(): Promise<void> {
  const answer = await fetch(location.href, { cache: 'no-store' }).catch(() => undefined);
  if (answer?.ok) location.reload();
}

/** A page's code can fail to load, offline or after an upgrade. The queue is on disk, so reloading loses nothing. */
export class PageBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return <Problem message={shellTexts[currentLanguage()].pageFailed} onRetry={() => void reloadIfServerAnswers()} />;
  }
}
