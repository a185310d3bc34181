import { useTexts } from '@guestlist/client/react';
import { useReplySettling, useRsvpWording } from '@guestlist/client/react/rsvp';
import { answers, type InboxItem } from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import { Button, Checkbox, Group, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { Section } from '../kit/page';
import styles from './rsvp.module.css';
import { VoiceNote } from './voice-note';

const SHOWN = 20;

function Reply({ item }: { item: InboxItem }): ReactElement {
  const t = useTexts(rsvpTexts);
  const wording = useRsvpWording();
  const { party, people, stop, changesSomething, settle, isBusy } = useReplySettling(item);
  return (
    <li className={styles.reply}>
      <div>
        <h3>{party?.name}</h3>
        <p className={styles.faded}>
          {wording.time(item.at)}
          {item.rehearsal && ` · ${t('rehearsalMark')}`} · {t(`inbox.reason.${item.reason}`)}
        </p>
      </div>
      <blockquote>{wording.reply(item)}</blockquote>
      {item.hasAudio && <VoiceNote replyId={item.id} />}
      {people.map(({ person, chosen, choose }) => (
        <div key={person.id} role="group" aria-label={wording.name(person)} className={styles.row}>
          <div>
            {wording.name(person)} <span className={styles.faded}>{wording.state(person)}</span>
          </div>
          {answers.map((answer) => (
            <Button
              variant="default"
              size="xs"
              key={answer}
              aria-pressed={chosen === answer}
              onClick={() => choose(answer)}
            >
              {t(`own.outcome.${answer}`)}
            </Button>
          ))}
        </div>
      ))}
      <Group gap="xs">
        <Button variant="default" disabled={isBusy} onClick={settle}>
          {t(changesSomething ? 'inbox.save' : 'inbox.dismiss')}
        </Button>
        {stop && (
          <Checkbox label={t('inbox.stop')} checked={stop.asked} onChange={({ target }) => stop.set(target.checked)} />
        )}
      </Group>
    </li>
  );
}

export function Inbox({ items, size }: { items: InboxItem[]; size: number }): ReactElement {
  const t = useTexts(rsvpTexts);
  return (
    <Section title={size > 0 ? `${t('inbox.title')} (${size})` : t('inbox.title')}>
      <Stack gap="sm">
        {size === 0 ? (
          <p className={styles.faded}>{t('inbox.empty')}</p>
        ) : (
          <ul>
            {items.slice(0, SHOWN).map((item) => (
              <Reply key={item.id} item={item} />
            ))}
          </ul>
        )}
      </Stack>
    </Section>
  );
}
