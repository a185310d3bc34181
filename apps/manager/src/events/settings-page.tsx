import { useClient, useEvent, useEventState, useTexts } from '@guestlist/client/react';
import { deleteEvent } from '@guestlist/domain';
import { eventTexts } from '@guestlist/messages/manager-events';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { useLocation } from 'wouter';
import { EventErasure } from '../erasure/event-erasure';
import { ConfirmByName } from '../kit/confirm-by-name';
import { PageHeader, Section } from '../kit/page';
import { useSubmit } from '../kit/use-submit';
import { OccasionSettings } from '../occasions/occasion-settings';
import { Entrances } from './entrances';
import { EventForm } from './event-form';
import type { Duplication } from './new-event-page';

function Deletion({ name }: { name: string }): ReactElement {
  const t = useTexts(eventTexts);
  const client = useClient();
  const { eventId } = useEvent();
  const [, navigate] = useLocation();

  async function remove(): Promise<void> {
    await client.call(deleteEvent, { params: { eventId }, timeoutMs: 120_000 });
    await client.directory.refresh();
    navigate('/');
  }

  return (
    <Section title={t('delete')} hint={t('deleteHint')}>
      <ConfirmByName
        name={name}
        title={t('delete')}
        warning={t('deleteHint')}
        action={t('deleteForGood')}
        onConfirm={remove}
      />
    </Section>
  );
}

export function SettingsPage(): ReactElement | null {
  const t = useTexts(eventTexts);
  const shell = useTexts(shellTexts);
  const { eventId } = useEvent();
  const submit = useSubmit();
  const [, navigate] = useLocation();
  const setup = useEventState((state) => state.setup);
  if (!setup) return null;
  const { name, venue, timeZone, country, language, archivedAt } = setup;
  const duplication: Duplication = { copyOf: eventId, details: { name, venue, timeZone, country, language } };
  const toggleArchived = (): Promise<boolean> =>
    submit([{ kind: 'event.edit', changes: { archivedAt: archivedAt === undefined ? Date.now() : null } }]);
  return (
    <div>
      <PageHeader title={shell('page.settings')} />
      <Section title={t('details')}>
        <EventForm
          live={setup}
          action={shell('save')}
          onSave={(_, changes) => submit([{ kind: 'event.edit', changes }])}
        />
      </Section>
      <OccasionSettings setup={setup} />
      <Entrances entrances={setup.entrances} />
      <Section title={t('duplicate')} hint={t('duplicateHint')}>
        <Button variant="default" onClick={() => navigate('/events/new', { state: duplication })}>
          {t('duplicate')}
        </Button>
      </Section>
      <Section title={t('archive')} hint={t('archiveHint')}>
        <Button variant="default" onClick={() => void toggleArchived()}>
          {t(archivedAt === undefined ? 'archive' : 'unarchive')}
        </Button>
      </Section>
      <EventErasure setup={setup} />
      <Deletion name={name} />
    </div>
  );
}
