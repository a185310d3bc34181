import { useEvent, useEventState, useTexts } from '@guestlist/client/react';
import { areRuledDistinct, hostOf, likelyDuplicates, type EventList } from '@guestlist/domain';
import { hostTexts } from '@guestlist/messages/hosts';
import { Button } from '@mantine/core';
import { useEffect, useState, type ReactNode } from 'react';
import { Link } from 'wouter';
import { revisionsIndex } from '../guests/revisions';
import { Banner } from '../kit/states';

const QUIET_MS = 300;

function countShared(list: EventList): number {
  return likelyDuplicates(list).filter(({ people }) => {
    const hosts = new Set(people.flatMap(({ party }) => hostOf(list.setup, party) ?? []));
    return hosts.size > 1 && !areRuledDistinct(list, people);
  }).length;
}

/** Only the producer can tell that two hosts have listed one person. */
export function SharedGuests(): ReactNode {
  const t = useTexts(hostTexts);
  const { eventId } = useEvent();
  const list = useEventState((state) => (state.complete ? state.list : undefined));
  const revision = useEventState(() => list?.index(revisionsIndex).details);
  const [count, setCount] = useState(0);
  // The search reads the whole list, so it waits for a pause, and check-ins do not start it.
  useEffect(() => {
    const timer = setTimeout(() => list && revision && setCount(countShared(list)), QUIET_MS);
    return () => clearTimeout(timer);
  }, [list, revision]);
  return (
    count > 0 && (
      <Banner tone="caution">
        <span>{t('shared', { count })}</span>
        <Button size="compact-sm" variant="subtle" component={Link} href={`/events/${eventId}/duplicates`}>
          {t('review')}
        </Button>
      </Banner>
    )
  );
}
