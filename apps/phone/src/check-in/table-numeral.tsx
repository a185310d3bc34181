import { useTexts } from '@guestlist/client/react';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../kit';

const LONGEST_NUMERAL = 4;

/** A table called "Varanda" does not fit at a numeral's size. */
export function isNumeral(table: string): boolean {
  return table.length <= LONGEST_NUMERAL;
}

interface Props {
  table: string | undefined;
  /** For a row of fixed height. Elsewhere a long label is shown whole. */
  numberOfLines?: 2;
}

export const TableNumeral = memo(function TableNumeral({ table, numberOfLines }: Props): ReactElement {
  const words = useTexts(vocabulary);
  return (
    <Text
      role="img"
      aria-label={table ? words('tableNumber', { table }) : words('noTable')}
      variant={table && isNumeral(table) ? 'title' : 'small'}
      tone={table ? 'ink' : 'faded'}
      numberOfLines={numberOfLines}
      style={styles.numeral}
    >
      {table ?? '–'}
    </Text>
  );
});

const styles = StyleSheet.create({ numeral: { maxWidth: '28%', textAlign: 'right' } });
