import { useEndpoint, useEndpointAction, useFromList, useSession, useTexts } from '@guestlist/client/react';
import { firstGuests, useEventParams } from '@guestlist/client/react/rsvp';
import { playRsvpReply, readRsvpInboundSecret, rehearsedRsvpOf, type EventList, type Party } from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import { Button, NativeSelect, TextInput } from '@mantine/core';
import { useState, type ReactElement, type SyntheticEvent } from 'react';
import { Problem } from '../kit/states';
import styles from './rsvp.module.css';

const GUESTS_OFFERED = 300;
const rehearsedGuests = (list: EventList): Party[] =>
  firstGuests(list, '', (party) => rehearsedRsvpOf(party) !== undefined, GUESTS_OFFERED).map(({ party }) => party);

function InboundSecret(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { data, error } = useEndpoint(readRsvpInboundSecret, {}, { enabled: isOpen });
  return (
    <details onToggle={({ currentTarget }) => setIsOpen(currentTarget.open)}>
      <summary>{useTexts(rsvpTexts)('play.secret')}</summary>
      <code>{data?.secret ?? error?.message}</code>
    </details>
  );
}

export function RehearsalPanel(): ReactElement {
  const t = useTexts(rsvpTexts);
  const params = useEventParams();
  const { user } = useSession();
  const guests = useFromList(rehearsedGuests);
  const playing = useEndpointAction(playRsvpReply);
  const [chosenId, setChosenId] = useState<string>();
  const [text, setText] = useState('');
  const partyId = (guests.find(({ id }) => id === chosenId) ?? guests[0])?.id ?? '';

  function play(event: SyntheticEvent): void {
    event.preventDefault();
    playing.mutate({ params, body: { partyId, text } }, { onSuccess: () => setText('') });
  }

  return (
    <>
      <h3>{t('play.title')}</h3>
      <form className={styles.line} onSubmit={play}>
        <NativeSelect
          className={styles.field}
          label={t('play.guest')}
          value={partyId}
          onChange={({ target }) => setChosenId(target.value)}
        >
          {guests.map(({ id, name }) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </NativeSelect>
        <TextInput
          className={styles.field}
          label={t('play.text')}
          required
          placeholder="sim"
          value={text}
          onChange={({ target }) => setText(target.value)}
        />
        <Button variant="default" type="submit" disabled={playing.isPending || !partyId}>
          {t('play.send')}
        </Button>
      </form>
      <Problem message={playing.error?.message} />
      {user?.administrator && <InboundSecret />}
    </>
  );
}
