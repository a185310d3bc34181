import { useTexts } from '@guestlist/client/react';
import { useOwnWhatsApp, useRsvpParty, useRsvpWording, type OwnWhatsApp as Round } from '@guestlist/client/react/rsvp';
import type { Contact, ContactOutcome, MessageKind } from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import { Button, Group, Stack, TextInput } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { Confirm } from '../kit/confirm';
import { Section } from '../kit/page';
import { Banner, Problem } from '../kit/states';
import { PartyGroups } from './party-groups';
import styles from './rsvp.module.css';

/** On a desktop, WhatsApp's own program takes the focus and leaves the page visible. On a phone, the page is hidden. */
function watchReturns(onReturn: () => void): () => void {
  const watching = new AbortController();
  const { signal } = watching;
  window.addEventListener('focus', onReturn, { signal });
  document.addEventListener('visibilitychange', () => !document.hidden && onReturn(), { signal });
  return () => watching.abort();
}

function GuestInHand({ round, contact }: { round: Round; contact: Contact }): ReactElement {
  const t = useTexts(rsvpTexts);
  const wording = useRsvpWording();
  const party = useRsvpParty(contact.partyId);
  const [isStopping, setIsStopping] = useState(false);

  function openChat(): void {
    round.record('opened');
    window.open(contact.chatUrl, '_blank', 'noreferrer');
  }
  const button = (outcome: Exclude<ContactOutcome, 'opened' | 'released'>): ReactElement => (
    <Button
      variant={outcome === 'sent' && round.hasOpened ? 'filled' : 'default'}
      disabled={round.isBusy}
      onClick={() => (outcome === 'stop' ? setIsStopping(true) : round.record(outcome))}
    >
      {t(`own.outcome.${outcome}`)}
    </Button>
  );

  return (
    <>
      <div aria-live="polite">
        <h3>{party?.name}</h3>
        <p className={styles.faded}>{party && wording.party(party)}</p>
      </div>
      {contact.earlier && <Banner tone="caution">{wording.note(contact.earlier)}</Banner>}
      {isStopping && (
        <Confirm
          title={party?.name ?? ''}
          action={t('own.outcome.stop')}
          onConfirm={async () => round.record('stop')}
          onClose={() => setIsStopping(false)}
        >
          {t('own.stopQuestion')}
        </Confirm>
      )}
      <blockquote>{contact.message}</blockquote>
      <Group gap="xs">
        <Button variant={round.hasOpened ? 'default' : 'filled'} disabled={round.isBusy} onClick={openChat}>
          {t('own.open')}
        </Button>
        <span className={styles.faded}>{t('own.ask')}</span>
      </Group>
      <Group gap="xs">
        {button('sent')}
        {button('confirmed')}
        {button('declined')}
        {button('stop')}
        {button('skipped')}
      </Group>
      <Group gap="xs" align="end">
        <TextInput
          className={styles.field}
          label={t('own.note')}
          maxLength={500}
          value={round.note}
          onChange={({ target }) => round.setNote(target.value)}
        />
        {button('no_answer')}
      </Group>
    </>
  );
}

export function OwnWhatsApp({
  isMain,
  kinds,
  partyIds,
}: {
  isMain: boolean;
  kinds: MessageKind[];
  partyIds?: string[];
}): ReactElement {
  const t = useTexts(rsvpTexts);
  const round = useOwnWhatsApp(watchReturns, partyIds);
  const { turn } = round;
  return (
    <Section title={t('own.title')}>
      <Stack gap="sm">
        {turn && <PartyGroups groups={round.audience} />}
        <p className={styles.faded}>{round.summary}</p>
        {turn?.contact && <GuestInHand round={round} contact={turn.contact} />}
        <Problem message={round.problem} />
        {turn ? (
          <Group gap="xs">
            <Button variant="default" onClick={() => round.record('released')}>
              {t('own.finish')}
            </Button>
            {round.lastSent && (
              <Button variant="subtle" disabled={round.isBusy} onClick={round.lastSent.undo}>
                {round.lastSent.label}
              </Button>
            )}
          </Group>
        ) : (
          <Group gap="xs">
            {kinds.map((kind) => (
              <Button
                key={kind}
                variant={isMain && kind === kinds[0] ? 'filled' : 'default'}
                disabled={round.isBusy}
                onClick={() => round.start(kind)}
              >
                {t(`own.${kind}`)}
              </Button>
            ))}
          </Group>
        )}
      </Stack>
    </Section>
  );
}
