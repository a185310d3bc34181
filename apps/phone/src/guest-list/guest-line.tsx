import { useTexts } from '@guestlist/client/react';
import type { TextPart } from '@guestlist/domain';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { memo, type ReactElement, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { TableNumeral } from '../check-in/table-numeral';
import { TickBox } from '../check-in/tick-box';
import { PlainText, space, Text, themedStyles, Touchable, View } from '../kit';
import { isDeliberateTap } from './deliberate-tap';
import type { RowTarget } from './door-state';
import type { RowWording } from './row-wording';

interface Props {
  row: RowWording;
  /** Its height, from a style sheet: a browser works an inline style out again at every keystroke. */
  size: ViewStyle;
  /** The arrow keys are on it. */
  isMarked: boolean;
  onOpen: (target: RowTarget) => void;
  onCheckIn: (target: RowTarget) => unknown;
}

function Line({ row, size, isMarked, onOpen, onCheckIn }: Props): ReactElement {
  const { target, control, status, companions, pending } = row;
  const styles = useStyles();
  const draw = ({ text, matched }: TextPart, at: number): ReactNode =>
    matched ? (
      <PlainText key={at} testID="match" style={styles.match}>
        {text}
      </PlainText>
    ) : (
      text
    );
  return (
    <View style={[styles.line, isMarked && styles.marked, size]}>
      <Touchable
        aria-label={control.label}
        onPress={() => isDeliberateTap() && onCheckIn(target)}
        style={styles.control}
      >
        <TickBox status={control.status} />
      </Touchable>
      <Touchable testID="guest-row" onPress={() => onOpen(target)} style={styles.party}>
        <View style={styles.words}>
          <View style={styles.title}>
            <Text variant="name" numberOfLines={1} style={styles.name}>
              {row.name.map(draw)}
            </Text>
            {companions > 0 && <Text variant="small" tone="faded" strong style={styles.tag}>{` +${companions} `}</Text>}
            {row.isVip && <Vip />}
          </View>
          <Text variant="small" tone="faded" numberOfLines={1}>
            {row.companion && (
              <Text variant="small" strong>
                {row.companion.map(draw)}
              </Text>
            )}
            {status.tone === 'faded' ? (
              status.text
            ) : (
              <Text variant="small" tone={status.tone}>
                {status.text}
              </Text>
            )}
            {pending && <Text variant="small" tone="caution">{` · ${pending}`}</Text>}
            {row.details.map(draw)}
          </Text>
        </View>
        <TableNumeral table={row.table} numberOfLines={2} />
      </Touchable>
    </View>
  );
}

function Vip(): ReactElement {
  const words = useTexts(vocabulary);
  return <Text variant="label" tone="caution" style={useStyles().tag}>{` ${words('property.vip')} `}</Text>;
}

/** Results are built afresh on each change, so rows are compared by what they say. */
export const GuestLine = memo(
  Line,
  (before, after) =>
    before.row.target.personId === after.row.target.personId &&
    before.size === after.size &&
    before.isMarked === after.isMarked &&
    before.onCheckIn === after.onCheckIn &&
    before.onOpen === after.onOpen &&
    JSON.stringify(before.row) === JSON.stringify(after.row),
);

const useStyles = themedStyles((colours) => ({
  line: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colours.rule },
  marked: {
    backgroundColor: colours.wash,
    outlineWidth: 2,
    outlineOffset: -2,
    outlineStyle: 'solid',
    outlineColor: colours.accent,
  },
  control: { paddingLeft: space.lg, paddingRight: space.md },
  party: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingRight: space.lg },
  words: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
  name: { flexShrink: 1 },
  tag: { flexShrink: 0 },
  match: { color: colours.accent, textDecorationLine: 'underline' },
}));
