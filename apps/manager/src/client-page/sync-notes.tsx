import { noticeText, stuckChanges, type Notice } from '@guestlist/client';
import { useAct, useEvent, useEventState, useLanguage, useTexts } from '@guestlist/client/react';
import { clientPageTexts } from '@guestlist/messages/client-page';
import { refusals } from '@guestlist/messages/refusals';
import type { ReactElement, ReactNode } from 'react';
import buttonStyles from './buttons.module.css';
import noteStyles from './notes.module.css';

/** A lost connection, and whatever the server refused or remarked after the fact. They stay in view as the list scrolls. */
export function SyncNotes({ children }: { children: ReactNode }): ReactElement {
  const t = useTexts(clientPageTexts);
  const language = useLanguage();
  const event = useEvent();
  const { connection, notices, serverOutdated, setup } = useEventState((state) => state);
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
      {notices.map((notice) => (
        <p key={notice.id} className={noteStyles.notice}>
          {noticeText(notice, setup, language)}
          <Retry notice={notice} />
          <button type="button" className={buttonStyles.plain} onClick={() => event.dismiss(notice.id)}>
            {t('dismiss')}
          </button>
        </p>
      ))}
    </div>
  );
}

/** A guest who found no place is kept whole in the notice, to be added once there is one. */
function Retry({ notice }: { notice: Notice }): ReactNode {
  const t = useTexts(clientPageTexts);
  const event = useEvent();
  const act = useAct();
  if (!('refusal' in notice) || !['head_cap', 'client_closed'].includes(notice.refusal.code)) return null;
  const retry = (): void => void act([notice.operation]).then((isDone) => isDone && event.dismiss(notice.id));
  return (
    <button type="button" className={buttonStyles.plain} onClick={retry}>
      {t('retry')}
    </button>
  );
}
