import { useFromList, useMoveWaiting, useTexts } from '@guestlist/client/react';
import type { EventList } from '@guestlist/domain';
import { waitingTexts } from '@guestlist/messages/waiting-list';
import { useCallback, type ReactElement } from 'react';
import buttonStyles from './buttons.module.css';

/** What can be done with the ticked parties. */
export function WaitingBar({ ticked, onDone }: { ticked: ReadonlySet<string>; onDone: () => void }): ReactElement {
  const t = useTexts(waitingTexts);
  const move = useMoveWaiting();
  const parties = useFromList(
    useCallback((list: EventList) => [...ticked].flatMap((id) => list.party(id) ?? []), [ticked]),
  );
  const toWaiting = parties.length === 0 || parties.some(({ waiting }) => !waiting);
  return (
    <>
      <button type="button" className={buttonStyles.button} onClick={onDone}>
        {t('stopChoosing')}
      </button>
      <button
        type="button"
        className={buttonStyles.main}
        disabled={parties.length === 0}
        onClick={() => void move(parties, toWaiting).then((isMoved) => isMoved && onDone())}
      >
        {t(toWaiting ? 'moveTo' : 'moveFrom')}
      </button>
    </>
  );
}
