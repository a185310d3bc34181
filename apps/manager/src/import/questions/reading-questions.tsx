import { useLanguage, useTexts } from '@guestlist/client/react';
import type { QuestionOption, ReadingQuestion } from '@guestlist/domain';
import { importPageTexts } from '@guestlist/messages/import-page';
import { describeOption, describeQuestion } from '@guestlist/messages/sheets';
import { vocabulary } from '@guestlist/messages/vocabulary';
import type { ReactElement } from 'react';
import { sheetToName, withPlaced, withStep, type Reviewing } from '../draft';
import { Section, SeeRows } from '../section';
import { Question } from './question';
import styles from './questions.module.css';

const FIGURES = ['people', 'parties', 'confirmed', 'declined', 'seated'] as const;
const MOST_FIGURES = 2;

function Asked(props: Reviewing & { question: ReadingQuestion; at: number }): ReactElement {
  const { question, at, review, draft, onChange, onView } = props;
  const { id, sheet, options, rows } = question;
  const t = useTexts(importPageTexts);
  const word = useTexts(vocabulary);
  const language = useLanguage();
  const step = draft.steps.find(({ subject }) => subject === id);
  const taken = options[step?.question?.option ?? -1];
  // An answered question is not worked out again, so later corrections may outdate its figures.
  const isOutdated =
    taken &&
    step !== draft.steps[draft.steps.length - 1] &&
    (taken.people !== review.people || taken.parties !== review.counts.parties);
  const differing = FIGURES.filter((figure) =>
    options.length === 1 ? figure === 'people' : new Set(options.map((option) => option[figure])).size > 1,
  );
  const shown =
    differing[0] === 'people' ? differing.filter((figure) => figure === 'people' || figure === 'parties') : differing;
  const consequence = (option: QuestionOption): string[] =>
    shown.slice(0, MOST_FIGURES).map((figure) => {
      const count = option[figure];
      return figure === 'people' || figure === 'parties'
        ? word(figure, { count })
        : t(`figure.${figure}`, { total: count });
    });
  const answers = options.map((option, place) => ({
    ...(shown.length === 0 || isOutdated
      ? { label: describeOption(option, language) }
      : {
          label: <b className={styles.consequence}>{consequence(option).join(', ')}</b>,
          description: describeOption(option, language),
        }),
    chosen: step?.question?.option === place,
    choose(): void {
      const answered = { item: question, at, option: place };
      onChange(withStep(draft, { subject: id, corrections: option.corrections, question: answered }));
    },
  }));
  const namesSheet = question.code !== 'sheet' && sheetToName(review, sheet);
  const text = describeQuestion(question, language) + (namesSheet ? ` (${t('ofSheet', { sheet })})` : '');
  return (
    <Question question={text} answers={answers}>
      <SeeRows of={text} onClick={() => onView({ sheet, show: id, row: rows[0] })} />
    </Question>
  );
}

/** What the reader could not settle. No answer is chosen beforehand, and Import waits for each. */
export function ReadingQuestions(reviewing: Reviewing): ReactElement | null {
  const t = useTexts(importPageTexts);
  const { review, draft } = reviewing;
  const questions = withPlaced(
    review.questions,
    draft.steps.flatMap(({ question }) => question ?? []),
  );
  if (questions.length === 0) return null;
  return (
    <Section title={t('questions.title')} hint={t('questions.hint')}>
      {questions.map((question, at) => (
        <Asked key={question.id} {...reviewing} question={question} at={at} />
      ))}
    </Section>
  );
}
