import { useEndpointAction, useLanguage, useTexts } from '@guestlist/client/react';
import { copiedParts, createEvent } from '@guestlist/domain';
import { eventTexts } from '@guestlist/messages/manager-events';
import { Checkbox } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { useLocation } from 'wouter';
import { useHistoryState } from 'wouter/use-browser-location';
import { PageHeader } from '../kit/page';
import { HomeFrame } from '../shell/home-frame';
import { EventForm, type FormDetails } from './event-form';
import { countryOf } from './time-zones';

/** Passed as history state to start from another event. */
export interface Duplication {
  copyOf: string;
  details: Omit<FormDetails, 'startsAt' | 'endsAt'>;
}

export function NewEventPage(): ReactElement {
  const t = useTexts(eventTexts);
  const language = useLanguage();
  const [, navigate] = useLocation();
  const duplication = useHistoryState<Duplication | null>();
  const { mutateAsync, error } = useEndpointAction(createEvent);
  const [ticked, setTicked] = useState<string[]>([]);
  const copy = copiedParts.filter((part) => ticked.includes(part));
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

  async function create({ startsAt, endsAt, ...details }: FormDetails): Promise<boolean> {
    const times = {
      startsAt: new Date(startsAt).toISOString(),
      endsAt: new Date(endsAt).toISOString(),
    };
    const created = await mutateAsync({ body: { ...details, ...times, copyOf: duplication?.copyOf, copy } }).catch(
      () => undefined,
    );
    if (created) navigate(`/events/${created.id}/guests`, { replace: true });
    return created !== undefined;
  }

  return (
    <HomeFrame>
      <PageHeader title={t('newEvent')} hint={duplication && t('duplicateHint')} />
      <EventForm
        live={duplication?.details ?? { name: '', timeZone, country: countryOf(timeZone) ?? 'BR', language }}
        action={t('create')}
        problem={error?.message}
        onSave={create}
      >
        {duplication && (
          <Checkbox.Group label={t('alsoCopy')} value={ticked} onChange={setTicked}>
            {copiedParts.map((part) => (
              <Checkbox key={part} mt="xs" value={part} label={t(`copied.${part}`)} />
            ))}
          </Checkbox.Group>
        )}
      </EventForm>
    </HomeFrame>
  );
}
