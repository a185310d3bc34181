import { useEndpoint, useTexts } from '@guestlist/client/react';
import { readAnswerCounts } from '@guestlist/domain';
import { eventTexts } from '@guestlist/messages/manager-events';
import type { ReactNode } from 'react';

/** `children` stand in until someone has answered. */
export function RsvpProgress({ eventId, children }: { eventId: string; children: ReactNode }): ReactNode {
  const t = useTexts(eventTexts);
  const { data } = useEndpoint(readAnswerCounts, { params: { eventId } });
  return data && data.awaited < data.invited ? t('progress', data) : children;
}
