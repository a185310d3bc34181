import { useWording } from '@guestlist/client/react/reports';
import { cellText, joined, type Row as WordedRow, type Section as WordedSection } from '@guestlist/messages/documents';
import type { ReactElement, ReactNode } from 'react';
import { DoubleRule, Fill, Row, Section, space, Text, themedStyles, View } from '../kit';
import { useShowMore } from '../live/use-show-more';

interface Props {
  label: string;
  value?: string;
  detail?: string;
  /** A total, closed by a double rule. */
  large?: boolean;
  /** The label is a person's name. */
  named?: boolean;
  children?: ReactNode;
}

/** A ruled line with its figure at the right edge. */
export function Ledger({ label, value, detail, large, named, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={[label, value].filter(Boolean).join(': ')}>
      <View style={[styles.line, !large && styles.ruled]}>
        <Row>
          <Fill>
            <Text variant={named ? 'name' : 'body'} strong={large}>
              {label}
            </Text>
            {detail ? (
              <Text variant="small" tone="faded">
                {detail}
              </Text>
            ) : null}
            {children}
          </Fill>
          {value !== undefined && <Text variant={large ? 'title' : 'name'}>{value}</Text>}
        </Row>
      </View>
      {large && <DoubleRule />}
    </View>
  );
}

/** A table folded to a phone's width: one column is the figure, and the others go under the label. */
export function LedgerSection({ section }: { section: WordedSection }): ReactElement {
  const { t, language } = useWording();
  const { columns, chief = columns.length - 1 } = section;
  const rows = section.rows();
  const { shown, more } = useShowMore(rows.length);
  function line({ cells, style }: WordedRow, key: number): ReactElement {
    const texts = cells.map((cell) => cellText(cell, language));
    const rest = texts.map((text, at) => at > 0 && at !== chief && text && `${columns[at]?.label}: ${text}`);
    return (
      <Ledger
        key={key}
        label={texts[0] ?? ''}
        value={texts[chief]}
        detail={joined(...rest)}
        large={style === 'total'}
      />
    );
  }
  const note = rows.length === 0 ? t('nothing') : section.note;
  // Only lists of people are cut short: a bill must show its total.
  const isWhole = rows.some(({ style }) => style === 'total');
  return (
    <Section title={section.title}>
      {note && <Text tone="faded">{note}</Text>}
      <View>{(isWhole ? rows : rows.slice(0, shown)).map(line)}</View>
      {!isWhole && more}
    </Section>
  );
}

const useStyles = themedStyles((colours) => ({
  line: { paddingVertical: space.sm },
  ruled: { borderBottomWidth: 1, borderColor: colours.rule },
}));
