import type { ApiError, Client } from '@guestlist/client';
import {
  ClientContext,
  EventContext,
  useClient,
  useEventState,
  useSession,
  useTexts,
  useWatchedEvent,
} from '@guestlist/client/react';
import { clientPageTexts } from '@guestlist/messages/client-page';
import { errors } from '@guestlist/messages/errors';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import styles from './client-page.module.css';
import { ClientList } from './client-list';
import { clientForLink, enterByLink } from './link-session';
import { Sheet } from './sheet';

/** The couple's list, at /manager/client#secret. */
export function ClientPage(): ReactElement {
  const [secret] = useState(() => location.hash.slice(1));
  const [client] = useState<Client>(() => clientForLink(secret));
  useEffect(() => {
    // A new link pasted over the old one changes only the fragment, which loads nothing by itself.
    const reload = (): void => location.reload();
    addEventListener('hashchange', reload);
    return () => removeEventListener('hashchange', reload);
  }, []);
  return (
    <ClientContext value={client}>
      <Entrance secret={secret} />
    </ClientContext>
  );
}

function Entrance({ secret }: { secret: string }): ReactElement {
  const t = useTexts(clientPageTexts);
  const client = useClient();
  const { expired } = useSession();
  const [entry, setEntry] = useState<{ eventId?: string; error?: ApiError }>({});
  const mustEnter = !entry.error && (entry.eventId === undefined || expired);
  useEffect(() => {
    if (!mustEnter) return;
    enterByLink(client, secret).then(
      (eventId) => setEntry({ eventId }),
      (error: ApiError) => setEntry({ error }),
    );
  }, [client, secret, mustEnter]);

  if (entry.error?.status === 400 || entry.error?.status === 404) return <DeadLink />;
  if (entry.error) return <Unreachable reason={entry.error.message} onRetry={() => setEntry({})} />;
  if (entry.eventId === undefined || expired) return <Sheet title={t('opening')} />;
  return <LinkedEvent eventId={entry.eventId} />;
}

function LinkedEvent({ eventId }: { eventId: string }): ReactElement {
  const event = useWatchedEvent(eventId);
  return (
    <EventContext value={event}>
      <WhenListed onRetry={() => void event.sync()}>
        <ClientList />
      </WhenListed>
    </EventContext>
  );
}

function WhenListed({ onRetry, children }: { onRetry: () => void; children: ReactNode }): ReactNode {
  const t = useTexts(clientPageTexts);
  const error = useTexts(errors);
  const accessEnded = useEventState((state) => state.accessEnded);
  const hasList = useEventState((state) => state.list !== undefined);
  const isPaused = useEventState((state) => state.connection === 'paused');
  if (accessEnded) return <DeadLink />;
  if (hasList) return children;
  return isPaused ? <Unreachable reason={error('unreachable')} onRetry={onRetry} /> : <Sheet title={t('opening')} />;
}

function DeadLink(): ReactElement {
  const t = useTexts(clientPageTexts);
  return <Sheet title={t('dead')} subtitle={t('deadHelp')} />;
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
