import { useTexts } from '@guestlist/client/react';
import { useAwaitedGuests, useRsvpWording } from '@guestlist/client/react/rsvp';
import { answers, type ContactNote } from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import type { ReactElement } from 'react';
import { Banner, Button, Fill, Input, Row, Section, space, Text, themedStyles, View } from '../kit';

export function AwaitedGuests({ notes }: { notes?: ContactNote[] }): ReactElement {
  const t = useTexts(rsvpTexts);
  const wording = useRsvpWording();
  const styles = useStyles();
  const { query, setQuery, guests, hasMore, answer, problem } = useAwaitedGuests(notes);
  return (
    <Section title={t('awaiting.title')}>
      <Input
        aria-label={t('awaiting.search')}
        placeholder={t('awaiting.search')}
        value={query}
        onChangeText={setQuery}
      />
      {problem && <Banner tone="danger" text={problem} />}
      {guests.map(({ party, note }) => (
        <View key={party.id} role="group" aria-label={party.name} style={styles.guest}>
          <Text variant="name">{party.name}</Text>
          <Text variant="small" tone="faded">
            {wording.party(party)}
          </Text>
          {note && (
            <Text variant="small" tone="caution">
              {wording.note(note)}
            </Text>
          )}
          <Row>
            {answers.map((each) => (
              <Fill key={each}>
                <Button label={t(`own.outcome.${each}`)} onPress={() => answer(party, each)} />
              </Fill>
            ))}
          </Row>
        </View>
      ))}
      {guests.length === 0 && <Text tone="faded">{t(query ? 'awaiting.noMatch' : 'awaiting.empty')}</Text>}
      {hasMore && <Text tone="faded">{t('awaiting.more')}</Text>}
    </Section>
  );
}

const useStyles = themedStyles((colours) => ({
  guest: { gap: space.xs, paddingBottom: space.md, borderBottomWidth: 1, borderColor: colours.rule },
}));
