import { useEndpoint, useTexts } from '@guestlist/client/react';
import { useAwaitedGuests, useEventParams } from '@guestlist/client/react/rsvp';
import { answers, readGuestPageLink, type ContactNote } from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import { Button, Group, Stack, TextInput } from '@mantine/core';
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
  const { query, setQuery, rows, hasMore } = useAwaitedGuests(notes);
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
        <ul>
          {rows.map(({ key, partyId, name, detail, note, answer, byPerson }) => (
            <li key={key} className={styles.row}>
              <div>
                <span className="serif">{name}</span>
                <p className={styles.faded}>{detail}</p>
                {note && <p className={styles.noted}>{note}</p>}
                {linkedId === key && <PageLink partyId={partyId} />}
              </div>
              <Group gap="xs" ml="auto">
                {byPerson && (
                  <Button variant="subtle" size="compact-xs" onClick={byPerson}>
                    {t('awaiting.byPerson')}
                  </Button>
                )}
                <Button
                  variant="subtle"
                  size="compact-xs"
                  aria-expanded={linkedId === key}
                  onClick={() => setLinkedId(linkedId === key ? undefined : key)}
                >
                  {t('awaiting.copyLink')}
                </Button>
                {answers.map((each) => (
                  <Button variant="default" size="xs" key={each} onClick={() => answer(each)}>
                    {t(`own.outcome.${each}`)}
                  </Button>
                ))}
              </Group>
            </li>
          ))}
        </ul>
        {rows.length === 0 && <p className={styles.faded}>{t(query ? 'awaiting.noMatch' : 'awaiting.empty')}</p>}
        {hasMore && <p className={styles.faded}>{t('awaiting.more')}</p>}
      </Stack>
    </Section>
  );
}
