import { noticeText, type Notice } from '@guestlist/client';
import { useAct, useEvent, useEventState, useLanguage, useTexts } from '@guestlist/client/react';
import type { Refusal } from '@guestlist/domain';
import { clientPageTexts } from '@guestlist/messages/client-page';
import { useState, type ReactElement } from 'react';
import buttonStyles from './buttons.module.css';
import { Question } from './form-sheet';
import noteStyles from './notes.module.css';

/** A change that found no place, or came after the deadline, is kept whole in its notice, to be made when it can be. */
function canRetry(notice: Notice): notice is Extract<Notice, { refusal: Refusal }> {
  return 'refusal' in notice && ['head_cap', 'client_closed'].includes(notice.refusal.code);
}

/** Changes that wait for the same reason share one notice: a list typed offline is refused guest by guest. */
export function Notices(): ReactElement[] {
  const notices = useEventState((state) => state.notices);
  const groups = new Map<string, [Notice, ...Notice[]]>();
  for (const notice of notices) {
    const key = canRetry(notice) ? notice.refusal.code : notice.id;
    const group = groups.get(key);
    if (group) group.push(notice);
    else groups.set(key, [notice]);
  }
  return [...groups].map(([key, group]) => <NoticeGroup key={key} notices={group} />);
}

function NoticeGroup({ notices }: { notices: [Notice, ...Notice[]] }): ReactElement {
  const t = useTexts(clientPageTexts);
  const language = useLanguage();
  const event = useEvent();
  const act = useAct();
  const setup = useEventState((state) => state.setup);
  const [isBusy, setBusy] = useState(false);
  const [isAsking, setAsking] = useState(false);
  const refused = notices.filter(canRetry).sort((one, other) => one.operation.at - other.operation.at);
  const personName = [...new Set(notices.flatMap((notice) => notice.personName ?? []))].join(', ') || undefined;

  /** One at a time, so that as many get in as there are places. */
  async function retry(): Promise<void> {
    setBusy(true);
    for (const { id, operation } of refused) {
      if (await act([operation])) event.dismiss(id);
    }
    setBusy(false);
  }

  const dismiss = (): void => notices.forEach(({ id }) => event.dismiss(id));
  const action = (label: string, run: () => void): ReactElement => (
    <button type="button" className={buttonStyles.plain} disabled={isBusy} onClick={run}>
      {label}
    </button>
  );
  const choices = isAsking ? (
    <Question
      text={t('giveUpQuestion')}
      yes={t('giveUp')}
      no={t('keep')}
      onYes={dismiss}
      onNo={() => setAsking(false)}
    />
  ) : (
    <>
      {action(t('retry'), () => void retry())}
      {action(t('giveUp'), () => setAsking(true))}
    </>
  );

  return (
    <div className={noteStyles.notice}>
      <span>{noticeText({ ...notices[0], personName }, setup, language)}</span>
      {refused.length > 0 ? choices : action(t('dismiss'), dismiss)}
    </div>
  );
}
