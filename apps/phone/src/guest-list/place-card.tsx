import { useEvent, useFromList, useLanguage, useTexts } from '@guestlist/client/react';
import { checkInIntents, expectedTogether, hasAttended, type EventList, type Person } from '@guestlist/domain';
import { phoneCommon } from '@guestlist/messages/phone-common';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { wordNames } from '../check-in/status-wording';
import { isNumeral } from '../check-in/table-numeral';
import { TellHost } from '../check-in/tell-host';
import { useUndo } from '../check-in/use-undo';
import { useSubmit } from '../event/use-submit';
import { Button, Fill, space, Text, themedStyles, View } from '../kit';
import { buzz } from '../platform/feedback';
import { ShowTable } from '../room/show-table';
import { useRoomMap } from '../room/use-room-map';
import { admittedBy, undoAdmissionIntents } from './admission';
import { admit, useAdmission, type Admission } from './door-state';

/** What the receptionist says aloud. It lies under the search box, where the keyboard cannot cover it. */
export function PlaceCard(): ReactNode {
  const { admission } = useAdmission();
  // Asked for before the first card, by when the connection may have gone.
  useRoomMap();
  return admission && <Card {...admission} />;
}

function Card({ partyId, soughtId = partyId, operations }: Admission): ReactElement | null {
  const t = useTexts(phoneDoor);
  const common = useTexts(phoneCommon);
  const words = useTexts(vocabulary);
  const language = useLanguage();
  const styles = useStyles();
  const submit = useSubmit();
  const { undo } = useUndo();
  const { user } = useEvent();
  const party = useFromList(useCallback((list: EventList) => list.partyOf(partyId), [partyId]));
  const admitted = party ? admittedBy(party, operations) : [];
  const first = admitted.find(({ id }) => id === soughtId) ?? admitted[0];
  if (!party || !first) return null;
  const { table } = first;
  const otherTables = [...new Set(admitted.map((person) => person.table))].filter((other) => other !== table);
  const awaited = expectedTogether(party, first.id).filter((person) => !hasAttended(person));
  const seatedAt = (other: string | undefined): Person[] => admitted.filter((person) => person.table === other);

  const takeBack = async (): Promise<void> => {
    if (await undo(undoAdmissionIntents(party, operations, user.id), admitted))
      useAdmission.setState({ admission: undefined });
  };

  async function checkInAwaited(): Promise<void> {
    const more = await submit(checkInIntents(awaited));
    if (!more) return;
    buzz('accepted');
    admit({ partyId, soughtId, operations: [...operations, ...more] });
  }

  return (
    <View role="status" testID="place-card" style={styles.card}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <View style={styles.face}>
          <Fill>
            <Text variant="label" tone="good">
              {t('checkedIn', { count: admitted.length })}
            </Text>
            <Text variant="name" numberOfLines={2}>
              {first.name ?? t('companionOf', { name: party.name })}
            </Text>
            {otherTables.map((other) => (
              <Text key={other ?? ''} variant="small">
                {`${wordNames(seatedAt(other), language)}: `}
                <Text variant="small" strong>
                  {other ? words('tableNumber', { table: other }) : words('noTable')}
                </Text>
              </Text>
            ))}
            <View style={styles.undo}>
              <Button kind="plain" label={common('undo')} onPress={takeBack} />
              <ShowTable table={table} />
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
        <TellHost party={party} arrival={first} />
        {awaited.length > 0 && (
          <View style={styles.awaited}>
            <Button
              kind="plain"
              icon="add"
              label={t('checkInToo', { names: wordNames(awaited, language) })}
              onPress={checkInAwaited}
            />
          </View>
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  card: {
    flexShrink: 1,
    marginHorizontal: space.lg,
    marginVertical: space.sm,
    backgroundColor: colours.sheet,
    borderWidth: 2,
    borderColor: colours.ink,
  },
  face: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg, paddingTop: space.sm },
  undo: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, marginLeft: -space.sm },
  table: { alignItems: 'center', maxWidth: '55%' },
  awaited: { borderTopWidth: 1, borderColor: colours.rule },
}));
