import { useSession, useTexts } from '@guestlist/client/react';
import { ERASURE_OFFER_AFTER_MS, type EventSummary } from '@guestlist/domain';
import { erasureTexts } from '@guestlist/messages/erasure';
import { useLocalStorage } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { Line, LineButton, Lines } from '../kit/lines';
import { Section } from '../kit/page';
import { EraseEventButton } from './event-erasure';

/** Offers to erase the guests of events that ended months ago. Nothing is ever erased unasked. */
export function ErasureOffer({ events, onErased }: { events: EventSummary[]; onErased: () => unknown }): ReactNode {
  const t = useTexts(erasureTexts);
  const [now] = useState(Date.now);
  const [keptAt, setKeptAt] = useLocalStorage<Record<string, number>>({
    key: `erasure-put-off:${useSession().user?.id}`,
    defaultValue: {},
    getInitialValueInEffect: false,
  });
  const due = events.filter(({ id, erasureDue }) => erasureDue && (keptAt[id] ?? 0) < now - ERASURE_OFFER_AFTER_MS);
  if (due.length === 0) return null;
  return (
    <Section title={t('offer.title')} hint={t('offer.help')}>
      <Lines>
        {due.map(({ id, name }) => (
          <Line key={id} name={name} details={[]}>
            <EraseEventButton eventId={id} name={name} onErased={onErased} />
            <LineButton label={`${t('offer.keep')}: ${name}`} onClick={() => setKeptAt({ ...keptAt, [id]: now })}>
              {t('offer.keep')}
            </LineButton>
          </Line>
        ))}
      </Lines>
    </Section>
  );
}
