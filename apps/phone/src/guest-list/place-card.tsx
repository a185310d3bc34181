import { useEvent, useFromList, useTexts } from '@guestlist/client/react';
import { findPerson, undoIntents, withdrawWalkInIntents, type EventList } from '@guestlist/domain';
import { phoneCommon } from '@guestlist/messages/phone-common';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { isPresent } from '../check-in/standing';
import { isNumeral } from '../check-in/table-numeral';
import { useSubmit } from '../event/use-submit';
import { Button, Fill, space, Text, themedStyles, toast, View } from '../kit';
import { useAdmission, type Admission } from './door-state';

/** What the receptionist says aloud. It lies under the search box, where the keyboard cannot cover it. */
export function PlaceCard(): ReactNode {
  const { admission } = useAdmission();
  return admission && <Card {...admission} />;
}

function Card({ partyId, operations }: Admission): ReactElement | null {
  const t = useTexts(phoneDoor);
  const common = useTexts(phoneCommon);
  const words = useTexts(vocabulary);
  const styles = useStyles();
  const submit = useSubmit();
  const { user } = useEvent();
  const party = useFromList(useCallback((list: EventList) => list.partyOf(partyId), [partyId]));
  const admitted = operations.flatMap((operation) => {
    const person = party && operation.kind === 'attendance' && findPerson(party, operation.personId);
    return person && isPresent(person) ? [{ person, entryId: operation.deviceOpId }] : [];
  });
  const first = admitted.find(({ person }) => person.id === partyId) ?? admitted[0];
  if (!party || !first) return null;
  const { table } = first.person;
  const apart = admitted.filter(({ person }) => person.table !== table);
  const addedIds = operations.flatMap((made) =>
    made.kind === 'party.add' ? made.party.id : made.kind === 'companion.add' ? made.companion.id : [],
  );
  const intents = addedIds.includes(party.id)
    ? withdrawWalkInIntents(party, party, user.id)
    : admitted.flatMap(({ person, entryId }) =>
        addedIds.includes(person.id) ? withdrawWalkInIntents(party, person, user.id) : undoIntents(person, entryId),
      );

  async function undo(): Promise<void> {
    if (!(await submit(intents))) return;
    useAdmission.setState({ admission: undefined });
    toast({ text: t('undone') });
  }

  return (
    <View role="status" testID="place-card" style={styles.card}>
      <Fill>
        <Text variant="label" tone="good">
          {t('checkedIn', { count: admitted.length })}
        </Text>
        <Text variant="name" numberOfLines={2}>
          {first.person.name ?? party.name}
        </Text>
        {apart.length > 0 && (
          <Text variant="small" strong numberOfLines={3}>
            {apart
              .map(
                ({ person }) =>
                  `${person.name ?? words('unnamedSeat')}: ${person.table ? words('tableNumber', { table: person.table }) : words('noTable')}`,
              )
              .join('\n')}
          </Text>
        )}
        <View style={styles.undo}>
          <Button kind="plain" label={common('undo')} onPress={undo} />
        </View>
      </Fill>
      <View style={styles.table}>
        <Text variant="label" tone="faded">
          {words(table ? 'property.table' : 'noTable')}
        </Text>
        {table && (
          <Text variant={isNumeral(table) ? 'placeCard' : 'title'} tone="accent" centred>
            {table}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    flexDirection: 'row',
    gap: space.md,
    marginHorizontal: space.lg,
    marginVertical: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    backgroundColor: colours.sheet,
    borderWidth: 2,
    borderColor: colours.ink,
  },
  undo: { alignSelf: 'flex-start', marginLeft: -space.sm },
  table: { alignItems: 'center', maxWidth: '55%', paddingBottom: space.xs },
}));
