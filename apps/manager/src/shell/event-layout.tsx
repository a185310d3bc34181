import { EventContext, useEvent, useEventState, useTexts, useWatchedEvent } from '@guestlist/client/react';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { Button } from '@mantine/core';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Redirect } from 'wouter';
import { Empty, Loading } from '../kit/states';
import { ChosenOccasion } from '../occasions/chosen-occasion';
import { OnlyAtHome, VenueBanners } from '../venue/venue-banners';
import { ExpiredBanner } from './account-menu';
import { Attention } from './attention';
import { eventPages, type PageName } from './event-pages';
import { PageBoundary } from './page-boundary';
import styles from './shell.module.css';
import { SideBar } from './side-bar';
import { Notices } from './sync-status';

const pageNames = Object.keys(shellTexts.en.page) as PageName[];

function Content({ eventId, page }: { eventId: string; page: PageName }): ReactElement {
  const t = useTexts(shellTexts);
  const role = useEventState((state) => state.role);
  const accessEnded = useEventState((state) => state.accessEnded);
  const shiftEnded = useEventState((state) => state.shiftEnded);
  const event = useEvent();
  const isPaused = useEventState((state) => state.connection === 'paused');
  const { Page, staysAtHome } = eventPages[page];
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
  if (role === 'producer')
    return staysAtHome ? (
      <OnlyAtHome>
        <Page />
      </OnlyAtHome>
    ) : (
      <Page />
    );
  return (
    <Empty title={t('producersOnly')}>
      <Button component="a" href={`/app/events/${eventId}`}>
        {t('openDoorApp')}
      </Button>
    </Empty>
  );
}

function AtItsOccasion({ page, children }: { page: PageName; children: ReactNode }): ReactNode {
  const { opensOn } = eventPages[page];
  const isProducer = useEventState((state) => state.role === 'producer');
  return opensOn && isProducer ? <ChosenOccasion opensOn={opensOn}>{children}</ChosenOccasion> : children;
}

/** Pages inside it can count on the list being there, and on the user being a producer. */
export function EventLayout({ eventId, page }: { eventId: string; page: string | undefined }): ReactElement {
  const event = useWatchedEvent(eventId);
  const current = pageNames.find((name) => name === page);
  if (!current) return <Redirect to={`/events/${eventId}/overview`} replace />;
  return (
    <EventContext value={event}>
      <div className={styles.event}>
        <SideBar eventId={eventId} current={current} />
        <main key={current} className={styles.main}>
          <ExpiredBanner />
          <Notices />
          <VenueBanners isHidden={current === 'venue'} />
          <AtItsOccasion page={current}>
            <Attention />
            <PageBoundary>
              <Content eventId={eventId} page={current} />
            </PageBoundary>
          </AtItsOccasion>
        </main>
      </div>
    </EventContext>
  );
}
