import { noticeText } from '@guestlist/client';
import { useEvent, useEventState, useLanguage, useTexts } from '@guestlist/client/react';
import { clientPageTexts } from '@guestlist/messages/client-page';
import type { ReactElement } from 'react';
import styles from './client-page.module.css';

/** A lost connection, and whatever the server refused or remarked after the fact. They stay in view as the list scrolls. */
export function SyncNotes(): ReactElement {
  const t = useTexts(clientPageTexts);
  const language = useLanguage();
  const event = useEvent();
  const { connection, pending, notices, setup } = useEventState((state) => state);
  return (
    <div className={styles.notes} aria-live="polite">
      {connection === 'paused' && (
        <p className={styles.note}>
          {t('offline')} {pending > 0 && <b>{t('unsent', { count: pending })}</b>}
        </p>
      )}
      {notices.map((notice) => (
        <p key={notice.id} className={styles.notice}>
          {noticeText(notice, setup, language)}
          <button type="button" className={styles.plain} onClick={() => event.dismiss(notice.id)}>
            {t('dismiss')}
          </button>
        </p>
      ))}
    </div>
  );
}
