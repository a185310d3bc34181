import { useClient, useEvents, useEventsByDate, useLanguage, useTexts } from '@guestlist/client/react';
import type { EventSummary } from '@guestlist/domain';
import { eventTexts } from '@guestlist/messages/manager-events';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Button } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Link, useLocation } from 'wouter';
import { PageHeader, Section } from '../kit/page';
import { Empty, Loading, Problem } from '../kit/states';
import { HomeFrame } from '../shell/home-frame';
import { dateAndTime } from './event-time';
import styles from './events.module.css';

function EventRows({ events }: { events: EventSummary[] }): ReactElement {
  const t = useTexts(eventTexts);
  const word = useTexts(vocabulary);
  const language = useLanguage();
  return (
    <ul className={styles.events}>
      {events.map((event) => (
        <li key={event.id}>
          <Link href={`/events/${event.id}/guests`}>
            <span>
              <h2>{event.name}</h2>
              <small>
                {[dateAndTime(event.startsAt, event.timeZone, language), event.venue].filter(Boolean).join(' · ')}
              </small>
            </span>
            <span>
              <b className="serif">{word('people', { count: event.counts.total })}</b>
              <small>
                {event.counts.present > 0 ? t('present', { count: event.counts.present }) : word(`role.${event.role}`)}
              </small>
            </span>
          </Link>
        </li>
      ))}
    </ul>
  );
}

function NoEvents(): ReactElement {
  const t = useTexts(eventTexts);
  const client = useClient();
  const language = useLanguage();
  const [, navigate] = useLocation();
  const sample = useMutation({
    mutationFn: async () => (await import('./sample-event')).createSampleEvent(client, language),
    onSuccess: (eventId) => navigate(`/events/${eventId}/guests`),
    networkMode: 'always',
  });
  return (
    <Empty title={t('none')}>
      {t('noneHint')}
      <Button variant="default" loading={sample.isPending} onClick={() => sample.mutate()}>
        {t('trySample')}
      </Button>
      <Problem message={sample.error?.message} />
    </Empty>
  );
}

export function EventsPage(): ReactElement {
  const t = useTexts(eventTexts);
  const title = useTexts(shellTexts)('events');
  const { events, error, refresh } = useEvents();
  const { upcoming, past } = useEventsByDate(events);
  const archived = events?.filter(({ archivedAt }) => archivedAt !== undefined) ?? [];
  return (
    <HomeFrame>
      <PageHeader title={title}>
        <Button component={Link} href="/events/new">
          {t('create')}
        </Button>
      </PageHeader>
      <Problem message={error?.message} onRetry={refresh} />
      {!events && !error && <Loading />}
      {events?.length === 0 && <NoEvents />}
      <EventRows events={upcoming} />
      {past.length > 0 && (
        <Section title={t('past')}>
          <EventRows events={past} />
        </Section>
      )}
      {archived.length > 0 && (
        <Section title={t('archived')}>
          <EventRows events={archived} />
        </Section>
      )}
    </HomeFrame>
  );
}
