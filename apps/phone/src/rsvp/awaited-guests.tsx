import { useTexts } from '@guestlist/client/react';
import { useAwaitedGuests } from '@guestlist/client/react/rsvp';
import { answers, type ContactNote } from '@guestlist/domain';
import { rsvpTexts } from '@guestlist/messages/rsvp';
import type { ReactElement } from 'react';
import { Button, Fill, Input, Row, Section, space, Text, themedStyles, View } from '../kit';

export function AwaitedGuests({ notes }: { notes?: ContactNote[] }): ReactElement {
  const t = useTexts(rsvpTexts);
  const styles = useStyles();
  const { query, setQuery, rows, hasMore } = useAwaitedGuests(notes);
  return (
    <Section title={t('awaiting.title')}>
      <Input
        aria-label={t('awaiting.search')}
        placeholder={t('awaiting.search')}
        value={query}
        onChangeText={setQuery}
      />
      {rows.map(({ key, name, detail, note, answer, byPerson }) => (
        <View key={key} role="group" aria-label={name} style={styles.guest}>
          <Text variant="name">{name}</Text>
          <Text variant="small" tone="faded">
            {detail}
          </Text>
          {note && (
            <Text variant="small" tone="caution">
              {note}
            </Text>
          )}
          <Row>
            {answers.map((each) => (
              <Fill key={each}>
                <Button label={t(`own.outcome.${each}`)} onPress={() => answer(each)} />
              </Fill>
            ))}
          </Row>
          {byPerson && <Button kind="plain" label={t('awaiting.byPerson')} onPress={byPerson} />}
        </View>
      ))}
      {rows.length === 0 && <Text tone="faded">{t(query ? 'awaiting.noMatch' : 'awaiting.empty')}</Text>}
      {hasMore && <Text tone="faded">{t('awaiting.more')}</Text>}
    </Section>
  );
}

const useStyles = themedStyles((colours) => ({
  guest: { gap: space.xs, paddingBottom: space.md, borderBottomWidth: 1, borderColor: colours.rule },
}));
