import { useTexts } from '@guestlist/client/react';
import { useRecipientChoice, useRsvpControls, useRsvpCounts, useRsvpStatus } from '@guestlist/client/react/rsvp';
import { rsvps } from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { useState, type ReactElement } from 'react';
import { Banner, Button, Choice, DoubleRule, Section, space, Text, themedStyles, View } from '../kit';
import { AutomaticSending } from './automatic-sending';
import { AwaitedGuests } from './awaited-guests';
import { Inbox } from './inbox';
import { OwnWhatsApp } from './own-whatsapp';
import { PendingGuests } from './pending-guests';

function Counts(): ReactElement {
  const t = useTexts(rsvpTexts);
  const words = useTexts(vocabulary);
  const styles = useStyles();
  const { counts, rehearsing } = useRsvpCounts();
  const controls = useRsvpControls();
  return (
    <Section title={t('title')}>
      <View style={styles.counts}>
        {rsvps.map((state) => (
          <View key={state} role="group" aria-label={words(`rsvp.${state}`)} style={styles.count}>
            <Text variant="label" tone="faded">
              {words(`rsvp.${state}`)}
            </Text>
            <Text variant="title" tone={state === 'confirmed' ? 'good' : 'ink'}>
              {words('people', { count: counts[state].people })}
            </Text>
            <Text variant="small" tone="faded">
              {words('parties', { count: counts[state].parties })}
            </Text>
          </View>
        ))}
      </View>
      <DoubleRule />
      {rehearsing && <Banner text={t('rehearsing')} />}
      {rehearsing && <Button label={t('endRehearsal')} busy={controls.isBusy} onPress={controls.endRehearsal} />}
      {controls.problem && <Banner tone="danger" text={controls.problem} />}
    </Section>
  );
}

/** Counts and recording answers work offline. The rest needs the server. */
export function RsvpSection(): ReactElement {
  const t = useTexts(rsvpTexts);
  const { data: status, error } = useRsvpStatus();
  const { options, value, choose, partyIds } = useRecipientChoice();
  const [isRehearsing, setIsRehearsing] = useState(false);
  const kinds = status?.kinds ?? [];
  const whatsApp = status && (
    <AutomaticSending provider={status.provider} progress={status} kinds={kinds} partyIds={partyIds} />
  );
  const rehearse = <Button kind="plain" label={t('rehearsal.title')} onPress={() => setIsRehearsing(true)} />;
  return (
    <>
      <Counts />
      {error ? <Banner icon="offline" text={error.message} /> : !status && <Text tone="faded">{t('loading')}</Text>}
      {status && !status.open && <Banner text={t('closed')} />}
      {kinds.length > 0 && options.length > 1 && (
        <Choice label={t('to.label')} options={options} value={value} onChange={(chosen) => chosen && choose(chosen)} />
      )}
      {status?.provider === 'cloud' && whatsApp}
      {kinds.length > 0 && <OwnWhatsApp kinds={kinds} partyIds={partyIds} />}
      {status?.email && <AutomaticSending provider="email" progress={status.email} kinds={kinds} partyIds={partyIds} />}
      {status && status.inboxSize > 0 && <Inbox items={status.inbox} />}
      <AwaitedGuests notes={status?.notes} />
      <PendingGuests />
      {status?.provider === 'rehearsal' && (isRehearsing ? whatsApp : rehearse)}
    </>
  );
}

const useStyles = themedStyles(() => ({
  counts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  count: { width: '50%' },
}));
