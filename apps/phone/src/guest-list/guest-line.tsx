import { useTexts } from '@guestlist/client/react';
import type { TextPart } from '@guestlist/domain';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { memo, type ReactElement, type ReactNode } from 'react';
import { TableNumeral } from '../check-in/table-numeral';
import { Icon, PlainText, space, Text, themedStyles, Touchable, View } from '../kit';
import type { RowWording } from './row-wording';

interface Props {
  row: RowWording;
  height: number;
  onOpen: (partyId: string) => void;
}

function Line({ row, height, onOpen }: Props): ReactElement {
  const { standing, companions, pending } = row;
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
    <Touchable testID="guest-row" onPress={() => onOpen(row.partyId)} style={[styles.line, { height }]}>
      <Icon name={standing.icon} tone={standing.tone} size={20} />
      <View style={styles.words}>
        <View style={styles.title}>
          <Text variant="name" numberOfLines={1} style={styles.name}>
            {row.name.map(draw)}
          </Text>
          {companions > 0 && <Text variant="small" tone="faded" strong style={styles.tag}>{` +${companions} `}</Text>}
          {row.isVip && <Vip />}
        </View>
        <Text variant="small" tone="faded" numberOfLines={1}>
          {standing.tone === 'faded' ? (
            standing.text
          ) : (
            <Text variant="small" tone={standing.tone}>
              {standing.text}
            </Text>
          )}
          {pending && <Text variant="small" tone="caution">{` · ${pending}`}</Text>}
          {row.details.map(draw)}
        </Text>
      </View>
      <TableNumeral table={row.table} numberOfLines={2} />
    </Touchable>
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
    before.height === after.height &&
    before.onOpen === after.onOpen &&
    JSON.stringify(before.row) === JSON.stringify(after.row),
);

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
