import { useTexts } from '@guestlist/client/react';
import { useRsvpControls, useRsvpCounts, useRsvpStatus } from '@guestlist/client/react/rsvp';
import { rsvps } from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import { vocabulary } from '@guestlist/messages/vocabulary';
import type { ReactElement } from 'react';
import { Banner, Button, DoubleRule, Section, space, Text, themedStyles, View } from '../kit';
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
  return (
    <>
      <Counts />
      {error ? <Banner icon="offline" text={error.message} /> : !status && <Text tone="faded">{t('loading')}</Text>}
      {status && !status.open && <Banner text={t('closed')} />}
      {status?.provider === 'cloud' && <AutomaticSending status={status} />}
      {status?.open && <OwnWhatsApp />}
      {status?.provider === 'rehearsal' && <AutomaticSending status={status} />}
      {status && status.inboxSize > 0 && <Inbox items={status.inbox} />}
      <AwaitedGuests notes={status?.notes} />
      <PendingGuests />
    </>
  );
}

const useStyles = themedStyles(() => ({
  counts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  count: { width: '50%' },
}));
