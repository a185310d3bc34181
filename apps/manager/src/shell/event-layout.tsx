import { EventContext, useEvent, useEventState, useLanguage, useTexts, useWatchedEvent } from '@guestlist/client/react';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { Button } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { ChevronLeft } from 'lucide-react';
import { useEffect, type ReactElement } from 'react';
import { Link, Redirect } from 'wouter';
import { dateAndTime } from '../events/event-time';
import { Empty, Loading } from '../kit/states';
import { AccountMenu, ExpiredBanner } from './account-menu';
import { Attention } from './attention';
import { eventPages, type PageName } from './event-pages';
import { PageBoundary } from './page-boundary';
import styles from './shell.module.css';
import { Notices, SyncStatus } from './sync-status';

const pageNames = Object.keys(shellTexts.en.page) as PageName[];

/** On a phone the pages are a strip that scrolls. */
function reveal(link: HTMLElement | null): void {
  link?.scrollIntoView({ block: 'nearest', inline: 'center' });
}

function Navigation({ eventId, current }: { eventId: string; current: PageName }): ReactElement {
  const t = useTexts(shellTexts);
  const language = useLanguage();
  const setup = useEventState((state) => state.setup);
  useDocumentTitle(`${t(`page.${current}`)} · ${setup?.name ?? ''}`);
  return (
    <nav className={styles.side} aria-label={t('eventPages')}>
      <Link href="/" className={`caps ${styles.back}`}>
        <ChevronLeft size={14} /> {t('events')}
      </Link>
      <header className={styles.masthead}>
        <p className="serif">{setup?.name}</p>
        <small>{setup && dateAndTime(setup.startsAt, setup.timeZone, language)}</small>
      </header>
      <div className={styles.links}>
        {pageNames.map((name) => {
          const { icon: Icon, Page } = eventPages[name];
          return (
            <Link
              key={name}
              ref={name === current ? reveal : undefined}
              href={`/events/${eventId}/${name}`}
              aria-current={name === current ? 'page' : undefined}
              onPointerEnter={Page.preload}
            >
              <Icon size={17} /> {t(`page.${name}`)}
            </Link>
          );
        })}
      </div>
      <footer>
        <SyncStatus />
        <AccountMenu />
      </footer>
    </nav>
  );
}

function Content({ eventId, page }: { eventId: string; page: PageName }): ReactElement {
  const t = useTexts(shellTexts);
  const role = useEventState((state) => state.role);
  const accessEnded = useEventState((state) => state.accessEnded);
  const shiftEnded = useEventState((state) => state.shiftEnded);
  const event = useEvent();
  const isPaused = useEventState((state) => state.connection === 'paused');
  const { Page } = eventPages[page];
  // While the list is on its way.
  useEffect(() => Page.preload(), [Page]);
  if (accessEnded) return <Empty title={t('noAccess')}>{t('noAccessHint')}</Empty>;
  if (shiftEnded) {
    return (
      <Empty title={t('shiftEnded')}>
        <Button onClick={() => void event.startShift()}>{t('loadAgain')}</Button>
      </Empty>
    );
  }
  if (!role) return isPaused ? <Empty title={t('notHereYet')}>{t('notHereYetHint')}</Empty> : <Loading />;
  if (role === 'producer') return <Page />;
  return (
    <Empty title={t('producersOnly')}>
      <Button component="a" href={`/app/events/${eventId}`}>
        {t('openDoorApp')}
      </Button>
    </Empty>
  );
}

/** Pages inside it can count on the list being there, and on the user being a producer. */
export function EventLayout({ eventId, page }: { eventId: string; page: string | undefined }): ReactElement {
  const event = useWatchedEvent(eventId);
  const current = pageNames.find((name) => name === page);
  if (!current) return <Redirect to={`/events/${eventId}/guests`} replace />;
  return (
    <EventContext value={event}>
      <div className={styles.event}>
        <Navigation eventId={eventId} current={current} />
        <main className={styles.main}>
          <ExpiredBanner />
          <Notices />
          <Attention />
          <PageBoundary key={current}>
            <Content eventId={eventId} page={current} />
          </PageBoundary>
        </main>
      </div>
    </EventContext>
  );
}
