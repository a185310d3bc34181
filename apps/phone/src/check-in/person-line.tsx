import { useLanguage, useTexts } from '@guestlist/client/react';
import { staffName, type Person } from '@guestlist/domain';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useSetup } from '../event/use-open-event';
import { Button, cornerRadius, Fill, Icon, space, Text, themedStyles, Touchable, View } from '../kit';
import { TableNumeral } from './table-numeral';
import { hasDeclined, isPresent, lastEntryOf, standingOf } from './standing';

const BOX = 32;
/** More would push the rest of the party off the screen. */
const VALUES_AT_FIRST = 4;

interface Props {
  person: Person;
  onToggle: () => void;
  /** Buttons that belong to this person. */
  children: ReactNode;
}

export function PersonLine({ person, onToggle, children }: Props): ReactElement {
  const t = useTexts(phoneDoor);
  const words = useTexts(vocabulary);
  const styles = useStyles();
  const setup = useSetup();
  const { text, tone, icon } = standingOf([person], setup.timeZone, useLanguage());
  const last = lastEntryOf(person);
  const by = last && staffName(setup, last.by);
  const present = isPresent(person);
  const tags = [
    person.band !== 'adult' && words(`band.${person.band}`),
    person.charge === 'staff' && words('charge.staff'),
    person.origin === 'walk_in' && words('origin.walk_in'),
    person.authorisedBy && `${words('property.authorisedBy')} ${person.authorisedBy}`,
  ]
    .filter(Boolean)
    .join(' · ');
  // The guest can see this screen, so private values stay off it for producers too.
  const values = setup.fields.filter((field) => !field.private && person.values[field.id]);
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? values : values.slice(0, VALUES_AT_FIRST);

  return (
    <View style={styles.person}>
      <Touchable role="checkbox" aria-checked={present} onPress={onToggle} style={styles.toggle}>
        <View style={[styles.box, present && styles.ticked]}>
          {last && <Icon name={icon} tone={present ? 'paper' : 'faded'} />}
        </View>
        <Fill>
          <Text variant="name" tone={person.name ? 'ink' : 'faded'}>
            {person.name ?? words('unnamedSeat')}
          </Text>
          <Text variant="small" tone={tone}>
            {!last && hasDeclined(person) ? t('hadDeclined') : by ? `${text} ${t('by', { name: by })}` : text}
          </Text>
          {tags !== '' && (
            <Text variant="small" tone="faded">
              {tags}
            </Text>
          )}
          {shown.map(({ id, label }) => (
            <Text key={id} variant="small" strong>{`${label}: ${person.values[id]}`}</Text>
          ))}
        </Fill>
        <TableNumeral table={person.table} />
      </Touchable>
      <View style={styles.buttons}>
        {shown.length < values.length && (
          <Button kind="plain" label={t('allDetails', { total: values.length })} onPress={() => setShowsAll(true)} />
        )}
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  person: { borderTopWidth: 1, borderColor: colours.rule },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  box: {
    width: BOX,
    height: BOX,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colours.edge,
    borderRadius: cornerRadius,
  },
  ticked: { backgroundColor: colours.good, borderColor: colours.good },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', paddingLeft: BOX + space.xs },
}));
