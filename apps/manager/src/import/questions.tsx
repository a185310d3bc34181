import { useLanguage, useTexts } from '@guestlist/client/react';
import { importPageTexts } from '@guestlist/messages/import-page';
import { describeQuestion } from '@guestlist/messages/sheets';
import { Radio } from '@mantine/core';
import { useId, type ReactElement } from 'react';
import { hasSeveralSheets, withReading, type Editing } from './choices';
import { PersonSketch } from './findings';
import styles from './import.module.css';
import { LongTable, RowNumber, Section } from './section';

interface Asked {
  question: string;
  answer: boolean;
  onAnswer: (answer: boolean) => void;
}

function Either({ question, answer, onAnswer, labels }: Asked & { labels: [yes: string, no: string] }): ReactElement {
  const name = useId();
  return (
    <div role="radiogroup" aria-label={question} className={styles.choices}>
      {[true, false].map((value) => (
        <Radio
          key={String(value)}
          name={name}
          label={labels[value ? 0 : 1]}
          checked={answer === value}
          onChange={() => onAnswer(value)}
        />
      ))}
    </div>
  );
}

export function Questions({ preview, choices, onChange }: Editing): ReactElement | null {
  const t = useTexts(importPageTexts);
  const language = useLanguage();
  const asked: Asked[] = preview.questions.map((question) => ({
    question: (hasSeveralSheets(preview) ? `${question.sheet}: ` : '') + describeQuestion(question, language),
    answer: choices.answers?.[question.id] ?? question.answer,
    onAnswer: (answer) => onChange(withReading(choices, { answers: { ...choices.answers, [question.id]: answer } })),
  }));
  if (preview.conflicts > 0) {
    const onAnswer = (preferFile: boolean): void => onChange({ ...choices, preferFile });
    asked.push({
      question: t('preferFile', { count: preview.conflicts }),
      answer: choices.preferFile ?? false,
      onAnswer,
    });
  }
  if (preview.tally.deleted > 0 || choices.addDeleted !== undefined) {
    const onAnswer = (addDeleted: boolean): void => onChange({ ...choices, addDeleted });
    asked.push({ question: t('addDeleted'), answer: choices.addDeleted ?? false, onAnswer });
  }
  if (asked.length === 0) return null;
  return (
    <Section title={t('questions')}>
      {asked.map((each) => (
        <div key={each.question} className={styles.question}>
          <p>{each.question}</p>
          <Either {...each} labels={[t('yes'), t('no')]} />
        </div>
      ))}
    </Section>
  );
}

export function Doubts({ preview, choices, onChange }: Editing): ReactElement | null {
  const { doubts } = preview;
  const t = useTexts(importPageTexts);
  if (doubts.length === 0) return null;
  return (
    <Section title={t('doubts.title')} count={doubts.length}>
      <LongTable
        headers={[t('row'), t('doubts.inFile'), t('doubts.onList'), t('why'), t('doubts.title')]}
        items={doubts}
        rows={({ id, sheet, row, inFile, onList, reason, same }) => (
          <tr key={id}>
            <RowNumber preview={preview} sheet={sheet} row={row} />
            <td>
              <PersonSketch {...inFile} />
            </td>
            <td>
              <PersonSketch {...onList} />
            </td>
            <td>{t(`reason.${reason}`)}</td>
            <td>
              <Either
                question={`${inFile.name}, ${onList.name}: ${t('doubts.title')}`}
                labels={[t('doubts.same'), t('doubts.different')]}
                answer={choices.matches?.[id] ?? same}
                onAnswer={(answer) => onChange({ ...choices, matches: { ...choices.matches, [id]: answer } })}
              />
            </td>
          </tr>
        )}
      />
    </Section>
  );
}
