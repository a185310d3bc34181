import { useTexts } from '@guestlist/client/react';
import { answerMeanings } from '@guestlist/domain';
import { importPageTexts } from '@guestlist/messages/import-page';
import { sheetTexts } from '@guestlist/messages/sheets';
import type { ReactElement } from 'react';
import { Choice } from './choice';
import { lastSaid, withCorrection, type Reviewing } from './draft';
import styles from './import.module.css';
import { LongList, Section } from './section';

/** Each way in which the file words an answer, once, with what it is taken to mean. */
export function Wordings(reviewing: Reviewing): ReactElement | null {
  const t = useTexts(importPageTexts);
  const sheetText = useTexts(sheetTexts);
  const { review, draft, onChange } = reviewing;
  if (review.wordings.length === 0) return null;
  return (
    <Section title={t('wordings.title')} hint={t('wordings.hint')}>
      <LongList items={review.wordings} first={6}>
        {({ wording, meaning, known, count }) => (
          <>
            <span className={styles.grows}>
              “{wording}” <small>{t('wordings.times', { count })}</small>{' '}
              {!known && <span className={styles.caution}>{t('wordings.unknown')}</span>}
            </span>
            <Choice
              aria-label={t('meaningOf', { subject: wording })}
              options={answerMeanings}
              describe={(each) => sheetText(`option.${each}`)}
              value={lastSaid(reviewing, 'answer', { wording })?.meaning ?? meaning}
              onChange={(chosen) => onChange(withCorrection(draft, { kind: 'answer', wording, meaning: chosen }))}
            />
          </>
        )}
      </LongList>
    </Section>
  );
}
