import { OccasionProvider, useEvent, useFromList, useLanguage, useOccasions, useTexts } from '@guestlist/client/react';
import { useRsvpControls, useRsvpCounts, useRsvpStatus } from '@guestlist/client/react/rsvp';
import { answerCountsOf, rsvps } from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'wouter';
import { useHistoryState } from 'wouter/use-browser-location';
import { PageHeader } from '../kit/page';
import { Banner, Loading, Problem } from '../kit/states';
import { ChosenOccasion } from '../occasions/chosen-occasion';
import { AnswerFigures } from '../overview/answers-table';
import { AwaitedGuests } from './awaited-guests';
import { GuestPageSettings } from './guest-page-settings';
import { Inbox } from './inbox';
import { PendingGuests } from './pending-guests';
import styles from './rsvp.module.css';
import { SendingWays } from './sending-ways';
import { Stops } from './stops';

function Counts(): ReactElement {
  const t = useTexts(rsvpTexts);
  const words = useTexts(vocabulary);
  const language = useLanguage();
  const { counts, rehearsing } = useRsvpCounts();
  const controls = useRsvpControls();
  return (
    <>
      <div className={styles.counts}>
        {rsvps.map((state) => (
          <div key={state} role="group" aria-label={words(`rsvp.${state}`)} data-state={state}>
            <span className="caps">{words(`rsvp.${state}`)}</span>
            <span>
              <strong>{counts[state].people.toLocaleString(language)}</strong>{' '}
              {t('peopleUnit', { count: counts[state].people })}
            </span>
            <span className={styles.faded}>{words('parties', { count: counts[state].parties })}</span>
          </div>
        ))}
      </div>
      {rehearsing && (
        <Banner tone="caution">
          <span>{t('rehearsing')}</span>
          <Button variant="default" disabled={controls.isBusy} onClick={controls.endRehearsal}>
            {t('endRehearsal')}
          </Button>
        </Banner>
      )}
      <Problem message={controls.problem} />
    </>
  );
}

export function RsvpPage(): ReactElement {
  return (
    <ChosenOccasion opensOn="main">
      <RsvpOfOccasion />
    </ChosenOccasion>
  );
}

function OccasionCounts(): ReactElement {
  return <AnswerFigures counts={useFromList(answerCountsOf)} />;
}

/** The figures and the answers are those of the occasion chosen. One message serves them all, so sending does not follow. */
function RsvpOfOccasion(): ReactElement {
  const { shownId } = useOccasions();
  const t = useTexts(rsvpTexts);
  const { data: status, error } = useRsvpStatus();
  const ticked = useHistoryState<{ partyIds?: string[] } | null>()?.partyIds;
  return (
    <div className={styles.page}>
      <PageHeader title={t('title')}>
        <Button variant="default" component={Link} href={`/events/${useEvent().eventId}/messages`}>
          {t('to.edit')}
        </Button>
      </PageHeader>
      {shownId ? <OccasionCounts /> : <Counts />}
      <Problem message={error?.message} />
      {status && !status.open && <Banner tone="caution">{t('closed')}</Banner>}
      <div className={styles.columns}>
        <div>
          {!status && !error && <Loading />}
          {status && (
            <OccasionProvider>
              <SendingWays key={ticked?.length} status={status} ticked={ticked}>
                <GuestPageSettings linksPage={status.linksPage} />
              </SendingWays>
            </OccasionProvider>
          )}
        </div>
        <div>
          <OccasionProvider>{status && <Inbox items={status.inbox} size={status.inboxSize} />}</OccasionProvider>
          <AwaitedGuests notes={status?.notes} />
          <OccasionProvider>
            <PendingGuests />
            <Stops />
          </OccasionProvider>
        </div>
      </div>
    </div>
  );
}
