import { useClient, useEvents, useEventsByDate, useLanguage, useTexts } from '@guestlist/client/react';
import { fold, type EventSummary } from '@guestlist/domain';
import { eventTexts } from '@guestlist/messages/manager-events';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Button, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { Search } from 'lucide-react';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Link, useLocation } from 'wouter';
import { ErasureOffer } from '../erasure/erasure-offer';
import { PageHeader, Section } from '../kit/page';
import { Empty, Loading, Problem } from '../kit/states';
import { HomeFrame } from '../shell/home-frame';
import { BringEvent } from '../venue/bring-event';
import { dateAndTime } from './event-time';
import styles from './events.module.css';
import { RsvpProgress } from './rsvp-progress';

function EventRows({ events, areUpcoming }: { events: EventSummary[]; areUpcoming?: boolean }): ReactElement {
  const t = useTexts(eventTexts);
  const word = useTexts(vocabulary);
  const language = useLanguage();
  function standing({ id, role, counts }: EventSummary): ReactNode {
    if (counts.present > 0) return t('present', { count: counts.present });
    const roleName = word(`role.${role}`);
    return areUpcoming && role === 'producer' && counts.total > 0 ? (
      <RsvpProgress eventId={id}>{roleName}</RsvpProgress>
    ) : (
      roleName
    );
  }
  return (
    <ul className={styles.events}>
      {events.map((event) => (
        <li key={event.id}>
          <Link href={`/events/${event.id}/overview`}>
            <span>
              <h2>{event.name}</h2>
              <small>
                {[dateAndTime(event.startsAt, event.timeZone, language), event.venue].filter(Boolean).join(' · ')}
              </small>
            </span>
            <span>
              <b className="serif">{word('people', { count: event.counts.total })}</b>
              <small>{standing(event)}</small>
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
  const [query, setQuery] = useState('');
  const found = events?.filter(({ name, venue = '' }) => fold(`${name} ${venue}`).includes(fold(query.trim()))) ?? [];
  const { upcoming, past } = useEventsByDate(found);
  const archived = found.filter(({ archivedAt }) => archivedAt !== undefined);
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
      {events && events.length > 1 && (
        <TextInput
          type="search"
          aria-label={t('search')}
          placeholder={t('search')}
          leftSection={<Search size={16} />}
          value={query}
          onChange={({ target }) => setQuery(target.value)}
        />
      )}
      {query && found.length === 0 && <Empty title={t('noMatch')} />}
      <EventRows events={upcoming} areUpcoming />
      <ErasureOffer events={found} onErased={refresh} />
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
      <BringEvent />
    </HomeFrame>
  );
}
