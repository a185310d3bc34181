import { useTexts } from '@guestlist/client/react';
import { historyTexts } from '@guestlist/messages/history';
import type { ReactElement } from 'react';
import { Section } from '../kit/page';
import { HistoryList } from './history-list';

export function GuestHistory({ partyId }: { partyId: string }): ReactElement {
  return (
    <Section title={useTexts(historyTexts)('title')}>
      <HistoryList personId={partyId} />
    </Section>
  );
}
