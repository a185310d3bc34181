import { noticeText, stuckChanges } from '@guestlist/client';
import { useEvent, useEventState, useLanguage, useTexts } from '@guestlist/client/react';
import { clientPageTexts } from '@guestlist/messages/client-page';
import type { ReactElement } from 'react';
import buttonStyles from './buttons.module.css';
import noteStyles from './notes.module.css';

/** A lost connection, and whatever the server refused or remarked after the fact. They stay in view as the list scrolls. */
export function SyncNotes(): ReactElement {
  const t = useTexts(clientPageTexts);
  const language = useLanguage();
  const event = useEvent();
  const { connection, notices, setup } = useEventState((state) => state);
  const stuck = useEventState(stuckChanges);
  const isPaused = connection === 'paused';
  return (
    <div className={noteStyles.notes} aria-live="polite">
      {(isPaused || stuck > 0) && (
        <p className={noteStyles.note}>
          {isPaused && t('offline')} {stuck > 0 && <b>{t('unsent', { count: stuck })}</b>}
        </p>
      )}
      {notices.map((notice) => (
        <p key={notice.id} className={noteStyles.notice}>
          {noticeText(notice, setup, language)}
          <button type="button" className={buttonStyles.plain} onClick={() => event.dismiss(notice.id)}>
            {t('dismiss')}
          </button>
        </p>
      ))}
    </div>
  );
}
