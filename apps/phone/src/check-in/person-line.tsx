import { useLanguage, useTexts } from '@guestlist/client/react';
import { earlierHolders, fixedChargeOf, isShownAtDoor, presenceOf, type Person } from '@guestlist/domain';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useList, useSetup } from '../event/use-open-event';
import { Button, Fill, space, Text, themedStyles, Touchable, View } from '../kit';
import { wordPersonStatus } from './status-wording';
import { TableNumeral } from './table-numeral';
import { BOX, TickBox } from './tick-box';
import { wordUninvited } from './uninvited';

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
  const list = useList();
  const language = useLanguage();
  const party = list.partyOf(person.id);
  const { text, tone } =
    (party && wordUninvited(list, party, person, language)) ?? wordPersonStatus(person, setup, language);
  const { status } = presenceOf(person);
  const tags = [
    person.band !== 'adult' && words(`band.${person.band}`),
    fixedChargeOf(person, party ?? person) === 'staff' && words('charge.staff'),
    person.origin === 'walk_in' && words('origin.walk_in'),
    person.inPlaceOf && `${words('property.inPlaceOf')} ${earlierHolders(person)}`,
    person.authorisedBy && `${words('property.authorisedBy')} ${person.authorisedBy}`,
  ]
    .filter(Boolean)
    .join(' · ');
  const values = setup.fields.filter((field) => isShownAtDoor(field) && person.values[field.id]);
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? values : values.slice(0, VALUES_AT_FIRST);

  return (
    <View style={styles.person}>
      <Touchable role="checkbox" aria-checked={status === 'present'} onPress={onToggle} style={styles.toggle}>
        <TickBox status={status} />
        <Fill>
          <Text variant="name" tone={person.name ? 'ink' : 'faded'}>
            {person.name ?? words('unnamedSeat')}
          </Text>
          <Text variant="small" tone={tone}>
            {text}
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
  buttons: { flexDirection: 'row', flexWrap: 'wrap', paddingLeft: BOX + space.xs },
}));
