import { useTexts } from '@guestlist/client/react';
import type { Doubt } from '@guestlist/domain';
import { importPageTexts } from '@guestlist/messages/import-page';
import type { ReactElement } from 'react';
import { PersonSketch } from '../absentees';
import { sheetToName, withChoices, type Reviewing } from '../draft';
import { LongList, Section } from '../section';
import { Answers, either } from './question';
import styles from './questions.module.css';

function Pair({ doubt, review, draft, onChange }: Reviewing & { doubt: Doubt }): ReactElement {
  const t = useTexts(importPageTexts);
  const { id, sheet, row, inFile, onList, reason, same } = doubt;
  const { matches } = draft.choices;
  const answer = (isSame: boolean): void => onChange(withChoices(draft, { matches: { ...matches, [id]: isSame } }));
  return (
    <div className={styles.pair}>
      <div>
        <p className="caps">
          {t('doubts.inFile', { row })} {sheetToName(review, sheet) && t('ofSheet', { sheet })}
        </p>
        <PersonSketch {...inFile} />
      </div>
      <div>
        <p className="caps">{t('doubts.onList')}</p>
        <PersonSketch {...onList} />
      </div>
      <div>
        <small>{t(`reason.${reason}`)}</small>
        <Answers
          question={`${inFile.name}, ${onList.name}: ${t('doubts.title')}`}
          answers={either([t('doubts.same'), t('doubts.different')], matches?.[id] ?? same, answer)}
        />
      </div>
    </div>
  );
}

export function Doubts(reviewing: Reviewing): ReactElement | null {
  const t = useTexts(importPageTexts);
  const { doubts, counts } = reviewing.review;
  if (doubts.length === 0) return null;
  return (
    <Section title={t('doubts.title')} count={counts.doubts}>
      <LongList items={doubts}>{(doubt) => <Pair {...reviewing} doubt={doubt} />}</LongList>
    </Section>
  );
}
