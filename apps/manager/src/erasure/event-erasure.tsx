import { useClient, useEvent, useTexts } from '@guestlist/client/react';
import { eraseEvent, type Setup } from '@guestlist/domain';
import { erasureTexts } from '@guestlist/messages/erasure';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ConfirmByName } from '../kit/confirm-by-name';
import { Section } from '../kit/page';

const LARGEST_EVENT_MS = 600_000;

export function EraseEventButton({
  eventId,
  name,
  onErased,
}: {
  eventId: string;
  name: string;
  onErased?: () => unknown;
}): ReactElement {
  const t = useTexts(erasureTexts);
  const client = useClient();
  const queries = useQueryClient();

  async function erase(): Promise<void> {
    await client.call(eraseEvent, { params: { eventId }, timeoutMs: LARGEST_EVENT_MS });
    void queries.resetQueries();
    onErased?.();
  }

  return (
    <ConfirmByName
      name={name}
      title={t('erase')}
      warning={`${t('eventHint')} ${t('copies')}`}
      action={t('eraseForGood')}
      onConfirm={erase}
    />
  );
}

export function EventErasure({ setup: { name, erasure } }: { setup: Setup }): ReactElement {
  const t = useTexts(erasureTexts);
  const { eventId } = useEvent();
  return (
    <Section title={t('erase')} hint={t(erasure === 'begun' ? 'unfinished' : 'eventHint')}>
      {erasure === 'done' ? <p role="status">{t('done')}</p> : <EraseEventButton eventId={eventId} name={name} />}
    </Section>
  );
}
