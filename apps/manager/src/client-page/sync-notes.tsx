import { stuckChanges } from '@guestlist/client';
import { useEventState, useLanguage, useTexts } from '@guestlist/client/react';
import { clientPageTexts } from '@guestlist/messages/client-page';
import { refusals } from '@guestlist/messages/refusals';
import type { ReactElement, ReactNode } from 'react';
import noteStyles from './notes.module.css';
import { Notices } from './notices';

/** A lost connection, and whatever the server refused or remarked after the fact. They stay in view as the list scrolls. */
export function SyncNotes({ children }: { children: ReactNode }): ReactElement {
  const t = useTexts(clientPageTexts);
  const language = useLanguage();
  const { connection, serverOutdated } = useEventState((state) => state);
  const stuck = useEventState(stuckChanges);
  const isPaused = connection === 'paused' && !serverOutdated;
  return (
    <div className={noteStyles.notes} aria-live="polite">
      {serverOutdated && <p className={noteStyles.notice}>{refusals[language].serverOutdated}</p>}
      {(isPaused || stuck > 0) && (
        <p className={noteStyles.note}>
          {isPaused && t('offline')} {stuck > 0 && <b>{t('unsent', { count: stuck })}</b>}
        </p>
      )}
      {children}
      <Notices />
    </div>
  );
}
