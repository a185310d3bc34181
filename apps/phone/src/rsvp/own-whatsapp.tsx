import { useTexts } from '@guestlist/client/react';
import { useOwnWhatsApp, useRsvpParty, useRsvpWording, type OwnWhatsApp as Round } from '@guestlist/client/react/rsvp';
import type { Contact, ContactOutcome, MessageKind } from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import type { ReactElement } from 'react';
import { AppState, Linking } from 'react-native';
import { Banner, Button, confirm, Fill, Input, Row, Section, Text } from '../kit';
import { PartyGroups } from './party-groups';

function watchReturns(onReturn: () => void): () => void {
  const watching = AppState.addEventListener('change', (state) => state === 'active' && onReturn());
  return () => watching.remove();
}

function GuestInHand({ round, contact }: { round: Round; contact: Contact }): ReactElement {
  const t = useTexts(rsvpTexts);
  const wording = useRsvpWording();
  const party = useRsvpParty(contact.partyId);

  async function openChat(): Promise<void> {
    round.record('opened');
    await Linking.openURL(contact.chatUrl);
  }
  async function record(outcome: ContactOutcome): Promise<void> {
    const question = { title: party?.name ?? '', detail: t('own.stopQuestion'), action: t('own.outcome.stop') };
    if (outcome !== 'stop' || (await confirm(question))) round.record(outcome);
  }
  const button = (outcome: Exclude<ContactOutcome, 'opened' | 'released'>): ReactElement => (
    <Fill>
      <Button
        label={t(`own.outcome.${outcome}`)}
        kind={outcome === 'sent' && round.hasOpened ? 'main' : 'outline'}
        busy={round.isBusy}
        onPress={() => record(outcome)}
      />
    </Fill>
  );

  return (
    <>
      <Text variant="title">{party?.name}</Text>
      {party && (
        <Text variant="small" tone="faded">
          {wording.party(party)}
        </Text>
      )}
      {contact.earlier && <Banner text={wording.note(contact.earlier)} />}
      <Text variant="small" selectable>
        {contact.message}
      </Text>
      <Button
        kind={round.hasOpened ? 'outline' : 'main'}
        label={t('own.open')}
        busy={round.isBusy}
        onPress={openChat}
      />
      <Text variant="small" tone="faded">
        {t('own.ask')}
      </Text>
      <Row>{button('sent')}</Row>
      <Row>
        {button('confirmed')}
        {button('declined')}
      </Row>
      <Text variant="label" tone="faded" aria-hidden>
        {t('own.note')}
      </Text>
      <Input aria-label={t('own.note')} maxLength={500} value={round.note} onChangeText={round.setNote} />
      <Row>
        {button('no_answer')}
        {button('skipped')}
      </Row>
      <Row>{button('stop')}</Row>
    </>
  );
}

export function OwnWhatsApp({ kinds, partyIds }: { kinds: MessageKind[]; partyIds?: string[] }): ReactElement {
  const t = useTexts(rsvpTexts);
  const round = useOwnWhatsApp(watchReturns, partyIds);
  const { turn } = round;
  return (
    <Section title={t('own.title')}>
      {turn && <PartyGroups groups={round.audience} />}
      <Text tone="faded">{round.summary}</Text>
      {turn?.contact && <GuestInHand round={round} contact={turn.contact} />}
      {round.problem && <Banner tone="danger" text={round.problem} />}
      {round.lastSent && (
        <Button kind="plain" label={round.lastSent.label} busy={round.isBusy} onPress={round.lastSent.undo} />
      )}
      {turn ? (
        <Button kind="plain" label={t('own.finish')} onPress={() => round.record('released')} />
      ) : (
        kinds.map((kind) => (
          <Button key={kind} label={t(`own.${kind}`)} busy={round.isBusy} onPress={() => round.start(kind)} />
        ))
      )}
    </Section>
  );
}
