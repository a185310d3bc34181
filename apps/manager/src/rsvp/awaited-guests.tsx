import { useEndpoint, useTexts } from '@guestlist/client/react';
import { useAwaitedGuests, useEventParams, useRsvpWording } from '@guestlist/client/react/rsvp';
import { answers, readGuestPageLink, type ContactNote } from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import { Button, Stack, TextInput } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { Section } from '../kit/page';
import { Problem } from '../kit/states';
import styles from './rsvp.module.css';

function PageLink({ partyId }: { partyId: string }): ReactElement {
  const t = useTexts(rsvpTexts);
  const { data, error } = useEndpoint(readGuestPageLink, { params: { ...useEventParams(), partyId } });
  if (error) return <Problem message={error.message} />;
  return (
    <TextInput
      readOnly
      aria-label={t('awaiting.copyLink')}
      value={data?.url ?? t('loading')}
      onFocus={({ target }) => target.select()}
    />
  );
}

export function AwaitedGuests({ notes }: { notes?: ContactNote[] }): ReactElement {
  const t = useTexts(rsvpTexts);
  const wording = useRsvpWording();
  const { query, setQuery, guests, hasMore, answer, problem } = useAwaitedGuests(notes);
  const [linkedId, setLinkedId] = useState<string>();
  return (
    <Section title={t('awaiting.title')}>
      <Stack gap="sm">
        <TextInput
          type="search"
          aria-label={t('awaiting.search')}
          placeholder={t('awaiting.search')}
          value={query}
          onChange={({ target }) => setQuery(target.value)}
        />
        <Problem message={problem} />
        <ul>
          {guests.map(({ party, note }) => (
            <li key={party.id} className={styles.row}>
              <div>
                <span className="serif">{party.name}</span>
                <p className={styles.faded}>{wording.party(party)}</p>
                {note && <p className={styles.noted}>{wording.note(note)}</p>}
                {linkedId === party.id && <PageLink partyId={party.id} />}
              </div>
              <Button
                variant="subtle"
                size="xs"
                aria-expanded={linkedId === party.id}
                onClick={() => setLinkedId(linkedId === party.id ? undefined : party.id)}
              >
                {t('awaiting.copyLink')}
              </Button>
              {answers.map((each) => (
                <Button variant="default" size="xs" key={each} onClick={() => answer(party, each)}>
                  {t(`own.outcome.${each}`)}
                </Button>
              ))}
            </li>
          ))}
        </ul>
        {guests.length === 0 && <p className={styles.faded}>{t(query ? 'awaiting.noMatch' : 'awaiting.empty')}</p>}
        {hasMore && <p className={styles.faded}>{t('awaiting.more')}</p>}
      </Stack>
    </Section>
  );
}
