import {
  EventContext,
  OccasionProvider,
  useEvent,
  useEventState,
  useFeedback,
  useFromList,
  useHasPassed,
  useTexts,
  useWatchedEvent,
} from '@guestlist/client/react';
import { clientClosingTime, occasionUnderWay, showsArrivals, type EventList } from '@guestlist/domain';
import { clientPageTexts } from '@guestlist/messages/client-page';
import { errors } from '@guestlist/messages/errors';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import styles from './buttons.module.css';
import { ClientList } from './client-list';
import type { LinkSession } from './link-session';
import noteStyles from './notes.module.css';
import type * as Room from './room-page';
import { Sheet } from './sheet';

/** The couple's list, at /manager/client#secret. */
export function ClientPage({ link }: { link: LinkSession }): ReactElement {
  const t = useTexts(clientPageTexts);
  const { eventId, error } = useStore(link.entry);
  if (error?.status === 400 || error?.status === 404) return <DeadLink />;
  if (error) return <Unreachable reason={error.message} onRetry={() => void link.enter()} />;
  return eventId === undefined ? <Sheet title={t('opening')} /> : <LinkedEvent eventId={eventId} />;
}

function LinkedEvent({ eventId }: { eventId: string }): ReactElement {
  const event = useWatchedEvent(eventId);
  return (
    <EventContext value={event}>
      <WhenListed onRetry={() => void event.sync()}>
        <ListOfTheMoment />
      </WhenListed>
    </EventContext>
  );
}

function momentOf({ setup }: EventList): { closesAt: number; watchedId?: string } {
  const watchedId = showsArrivals(setup, setup) ? occasionUnderWay(setup, Date.now()) : undefined;
  return { closesAt: clientClosingTime(setup), watchedId };
}

/** Once it is closed to changes, a list that shows arrivals follows the occasion under way. */
function ListOfTheMoment(): ReactElement {
  const { closesAt, watchedId } = useFromList(momentOf);
  const isClosed = useHasPassed(closesAt);
  const occasionId = isClosed ? watchedId : undefined;
  const error = useTexts(errors);
  const { failed } = useFeedback();
  const [room, setRoom] = useState<typeof Room>();
  const openRoom = (): void => void import('./room-page').then(setRoom, () => failed(error('unreachable')));
  const seesPlan = useEventState((state) => state.setup?.clientSeesPlan);
  return (
    <OccasionProvider key={occasionId} occasionId={occasionId}>
      {room && seesPlan ? (
        <room.RoomPage isClosed={isClosed} onBack={() => setRoom(undefined)} />
      ) : (
        <ClientList closesAt={closesAt} onRoom={openRoom} />
      )}
    </OccasionProvider>
  );
}

function WhenListed({ onRetry, children }: { onRetry: () => void; children: ReactNode }): ReactNode {
  const t = useTexts(clientPageTexts);
  const error = useTexts(errors);
  const accessEnded = useEventState((state) => state.accessEnded);
  const hasList = useEventState((state) => state.list !== undefined);
  const isPaused = useEventState((state) => state.connection === 'paused');
  if (accessEnded)
    return (
      <DeadLink>
        <NeverSent />
      </DeadLink>
    );
  if (hasList) return children;
  return isPaused ? <Unreachable reason={error('unreachable')} onRetry={onRetry} /> : <Sheet title={t('opening')} />;
}

function DeadLink({ children }: { children?: ReactNode }): ReactElement {
  const t = useTexts(clientPageTexts);
  return (
    <Sheet title={t('dead')} subtitle={t('deadHelp')}>
      {children}
    </Sheet>
  );
}

/** What was saved here with no connection, and can no longer be sent. */
function NeverSent(): ReactNode {
  const t = useTexts(clientPageTexts);
  const count = useEventState((state) => state.pending);
  const names = useEvent()
    .pendingOperations()
    .flatMap((operation) => {
      if (operation.kind === 'party.add') return operation.party.name;
      return (operation.kind === 'companion.add' && operation.companion.name) || [];
    });
  if (count === 0) return null;
  return (
    <p role="alert" className={noteStyles.note}>
      <b>{t('neverSent', { count })}</b> {names.length > 0 && t('neverAdded', { names: names.join(', ') })}
    </p>
  );
}

function Unreachable({ reason, onRetry }: { reason: string; onRetry: () => void }): ReactElement {
  const t = useTexts(clientPageTexts);
  return (
    <Sheet title={t('unreachable')} subtitle={reason}>
      <button type="button" className={styles.main} onClick={onRetry}>
        {t('retry')}
      </button>
    </Sheet>
  );
}
