import { useLanguage, useTexts } from '@guestlist/client/react';
import { highlightParts, listedIn, type GuestRow, type SearchMatch, type Setup } from '@guestlist/domain';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { fieldLabel } from '@guestlist/messages/refusals';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { createContext, memo, useContext, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { TableNumeral } from '../check-in/table-numeral';
import { useStanding } from '../check-in/use-standing';
import { Icon, space, Text, themedStyles, Touchable } from '../kit';

interface Props extends GuestRow {
  setup: Setup;
  isPending: boolean;
  isNamesake: boolean;
  height: number;
  onOpen: (partyId: string) => void;
}

/** Most keystrokes only lengthen the marks. These reach `Marked` past the rest of the row, which is not drawn again. */
const MatchesContext = createContext<readonly SearchMatch[]>([]);

function Marked({ index }: { index: number }): ReactNode {
  const styles = useStyles();
  const match = useContext(MatchesContext)[index];
  if (!match) return null;
  return highlightParts(match.text, match.ranges).map(({ text, matched }, at) =>
    matched ? (
      <NativeText key={at} testID="match" style={styles.match}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}

function Line({ party, people, matches, setup, isPending, isNamesake, height, onOpen }: Props): ReactElement {
  const t = useTexts(phoneDoor);
  const words = useTexts(vocabulary);
  const language = useLanguage();
  const styles = useStyles();
  const standing = useStanding(people, setup.timeZone);
  const inName = matches.find(({ field, personId }) => field === 'name' && personId === party.id);
  const elsewhere = matches.find((match) => match !== inName);
  const companions = people.filter(({ id }) => id !== party.id);
  const isPartOfParty = people.length < listedIn(party).length;
  const matchLabel =
    elsewhere && elsewhere.field !== 'name' && fieldLabel(elsewhere.fieldId ?? elsewhere.field, setup, language);
  const details = [
    isNamesake && party.phone && `…${party.phone.slice(-4)}`,
    isNamesake && (party.label ?? party.group),
    !elsewhere && (isPartOfParty ? people : companions).flatMap(({ name }) => name ?? []).join(', '),
  ].filter(Boolean);

  return (
    <Touchable testID="guest-row" onPress={() => onOpen(party.id)} style={[styles.line, { height }]}>
      <Icon name={standing.icon} tone={standing.tone} size={20} />
      <View style={styles.words}>
        <View style={styles.title}>
          <Text variant="name" numberOfLines={1} style={styles.name}>
            {inName ? <Marked index={matches.indexOf(inName)} /> : party.name}
          </Text>
          {companions.length > 0 && (
            <Text variant="small" tone="faded" strong style={styles.tag}>{` +${companions.length} `}</Text>
          )}
          {party.vip && <Text variant="label" tone="caution" style={styles.tag}>{` ${words('property.vip')} `}</Text>}
        </View>
        <Text variant="small" tone="faded" numberOfLines={1}>
          <Text variant="small" tone={standing.tone}>
            {standing.text}
          </Text>
          {isPending && <Text variant="small" tone="caution">{` · ${t('pendingSync')}`}</Text>}
          {elsewhere && (matchLabel ? ` · ${matchLabel}: ` : ' · ')}
          {elsewhere && <Marked index={matches.indexOf(elsewhere)} />}
          {details.map((detail) => ` · ${detail}`).join('')}
        </Text>
      </View>
      <TableNumeral table={(people.find(({ id }) => id === matches[0]?.personId) ?? people[0])?.table} />
    </Touchable>
  );
}

/** Results are built afresh on each change, so rows are compared by what they hold. */
function isSameLine(
  { people, matches, ...before }: Props,
  { people: nextPeople, matches: nextMatches, ...after }: Props,
): boolean {
  const places = ({ personId, field, fieldId }: SearchMatch): string => `${personId} ${field} ${fieldId}`;
  return shallow(before, after) && shallow(people, nextPeople) && shallow(matches.map(places), nextMatches.map(places));
}

const StableLine = memo(Line, isSameLine);

export function GuestLine(props: Props): ReactElement {
  return (
    <MatchesContext value={props.matches}>
      <StableLine {...props} />
    </MatchesContext>
  );
}

const useStyles = themedStyles((colours) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
  words: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
  name: { flexShrink: 1 },
  tag: { flexShrink: 0 },
  match: { color: colours.accent, textDecorationLine: 'underline' },
}));
