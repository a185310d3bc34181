import { useLanguage, useTexts } from '@guestlist/client/react';
import type { ReviewedLine } from '@guestlist/domain';
import { importPageTexts } from '@guestlist/messages/import-page';
import { describeAccountLine } from '@guestlist/messages/sheets';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Checkbox } from '@mantine/core';
import type { ReactElement } from 'react';
import { sheetToName, withPlaced, withStep, withSteps, type Reviewing } from './draft';
import styles from './import.module.css';
import { Section, SeeRows } from './section';

function Line({
  line,
  at,
  review,
  draft,
  onChange,
  onView,
}: Reviewing & { line: ReviewedLine; at: number }): ReactElement {
  const t = useTexts(importPageTexts);
  const { id, sheet, people, off } = line;
  const what = describeAccountLine({ ...line, rows: [] }, useLanguage());
  const signed = at === 0 ? what : t(people < 0 ? 'account.less' : 'account.plus', { what });
  const label = sheetToName(review, sheet) ? `${signed} ${t('ofSheet', { sheet })}` : signed;
  const others = draft.steps.filter(({ subject }) => subject !== id);
  const isOn = others.length === draft.steps.length;
  const switchOff = { subject: id, corrections: off, line: { item: line, at } };
  return (
    <li>
      {off.length > 0 ? (
        <Checkbox
          label={isOn ? label : <s>{label}</s>}
          checked={isOn}
          onChange={() => onChange(isOn ? withStep(draft, switchOff) : withSteps(draft, others))}
        />
      ) : (
        <span className={styles.fixedLine}>{label}</span>
      )}
      {isOn && <SeeRows of={label} onClick={() => onView({ sheet, show: id })} />}
    </li>
  );
}

/** The head count as a sum, so that nobody is on the list without a line that says why. */
export function Account(reviewing: Reviewing): ReactElement | null {
  const t = useTexts(importPageTexts);
  const word = useTexts(vocabulary);
  const { review, draft } = reviewing;
  const lines = withPlaced(
    review.account,
    draft.steps.flatMap(({ line }) => line ?? []),
  );
  // One person to a row needs no sum: the sheet says so in a sentence.
  if (lines.length <= 1 && lines.length === review.account.length) return null;
  return (
    <Section title={t('account.title')} hint={lines.some(({ off }) => off.length > 0) ? t('account.hint') : undefined}>
      <ul className={styles.list}>
        {lines.map((line, at) => (
          <Line key={line.id} {...reviewing} line={line} at={at} />
        ))}
        <li className={styles.total}>{word('people', { count: review.people })}</li>
      </ul>
    </Section>
  );
}
