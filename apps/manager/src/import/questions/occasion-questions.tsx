import { useTexts } from '@guestlist/client/react';
import { occasionTexts } from '@guestlist/messages/occasions';
import type { ReactElement } from 'react';
import { Help } from '../../kit/lines';
import { withChoices, type Reviewing } from '../draft';
import { Section } from '../section';
import { either, Question } from './question';

export function OccasionQuestions({ review, draft, onChange }: Reviewing): ReactElement | null {
  const t = useTexts(occasionTexts);
  const { occasions: chosen = [] } = draft.choices;
  if (review.occasions.length === 0) return null;
  return (
    <Section title={t('title')}>
      {review.occasions.map(({ column, name, isNew, used }) => (
        <Question
          key={column}
          question={t('import.question', { column })}
          answers={either(
            [t(isNew ? 'import.make' : 'import.fill', { name }), t('import.field')],
            chosen.find((each) => each.column === column)?.used ?? used,
            (yes) => {
              const occasions = [...chosen.filter((each) => each.column !== column), { column, used: yes }];
              onChange(withChoices(draft, { occasions }));
            },
          )}
        />
      ))}
      {review.occasions.some(({ isNew, used }) => isNew && used) && <Help>{t('import.times')}</Help>}
    </Section>
  );
}
