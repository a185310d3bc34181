import { useEndpointAction, useSession, useTexts } from '@guestlist/client/react';
import { carryEvent } from '@guestlist/domain';
import { venueTexts } from '@guestlist/messages/venue';
import { Button } from '@mantine/core';
import { Laptop } from 'lucide-react';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useLocation } from 'wouter';
import { Field, FormDialog } from '../kit/form';
import { FrontPage } from '../kit/page';
import { LONG_EXCHANGE_MS } from './use-venue';

function PasteLink({ onClose }: { onClose: () => void }): ReactElement {
  const t = useTexts(venueTexts);
  const [, navigate] = useLocation();
  const [url, setUrl] = useState('');
  const carry = useEndpointAction(carryEvent);
  function submit(): void {
    carry.mutate(
      { body: { url }, timeoutMs: LONG_EXCHANGE_MS },
      { onSuccess: ({ eventId }) => navigate(`/events/${eventId}/venue`) },
    );
  }
  return (
    <FormDialog
      title={t('bring.title')}
      action={t('bring.action')}
      draft={null}
      isBusy={carry.isPending}
      onSubmit={submit}
      onClose={onClose}
    >
      <Field
        data-autofocus
        label={t('home.link')}
        description={t('bring.hint')}
        error={carry.error?.message}
        value={url}
        onChange={setUrl}
      />
    </FormDialog>
  );
}

/** For the administrator, at the foot of the Events page. */
export function BringEvent(): ReactNode {
  const t = useTexts(venueTexts);
  const [isOpen, setOpen] = useState(false);
  if (!useSession().user?.administrator) return null;
  return (
    <div>
      <Button variant="subtle" mt="lg" leftSection={<Laptop size={16} />} onClick={() => setOpen(true)}>
        {t('bring.title')}
      </Button>
      {isOpen && <PasteLink onClose={() => setOpen(false)} />}
    </div>
  );
}

/** For someone who opens a venue link in place of pasting it. */
export function OpenedVenueLink(): ReactElement {
  const t = useTexts(venueTexts);
  return <FrontPage title={t('home.opened')} hint={t('home.steps')} />;
}
