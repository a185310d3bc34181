import { useTexts } from '@guestlist/client/react';
import type { RowFilter } from '@guestlist/domain';
import { importPageTexts } from '@guestlist/messages/import-page';
import type { ReactElement } from 'react';
import { withRemoval } from '../absentees';
import { withChoices, type ImportDraft, type Reviewing } from '../draft';
import { Section, SeeRows } from '../section';
import { either, Question } from './question';

/** Where the file and the list disagree. Until the producer says otherwise, the list is left as it is. */
export function ListQuestions({ review, draft, onChange, onView }: Reviewing): ReactElement | null {
  const t = useTexts(importPageTexts);
  const { conflicts, tally, dropped } = review;
  const { preferFile = false, addDeleted } = draft.choices;
  const removed = new Set(draft.choices.remove);
  const ask = (
    question: string,
    show: RowFilter,
    answer: boolean,
    answering: (yes: boolean) => ImportDraft,
  ): ReactElement => (
    <Question
      key={show}
      question={question}
      answers={either([t('yes'), t('no')], answer, (yes) => onChange(answering(yes)))}
    >
      <SeeRows of={question} onClick={() => onView({ show })} />
    </Question>
  );
  const questions = [
    conflicts > 0 &&
      ask(t('preferFile', { count: conflicts }), 'conflicts', preferFile, (yes) =>
        withChoices(draft, { preferFile: yes }),
      ),
    (tally.deleted > 0 || addDeleted !== undefined) &&
      ask(t('addDeleted'), 'deleted', addDeleted ?? false, (yes) => withChoices(draft, { addDeleted: yes })),
    dropped.length > 0 &&
      ask(
        t('removeDropped', { count: dropped.length }),
        'changes',
        dropped.every((id) => removed.has(id)),
        (yes) => withRemoval(draft, dropped, yes),
      ),
  ].filter(Boolean);
  return questions.length > 0 ? <Section title={t('differences')}>{questions}</Section> : null;
}
