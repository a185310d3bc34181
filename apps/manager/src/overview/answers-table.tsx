import { useLanguage, useTexts } from '@guestlist/client/react';
import { answerCountNames, type AnswerCounts } from '@guestlist/domain';
import { occasionWords } from '@guestlist/messages/occasion-words';
import type { ReactElement } from 'react';
import { Section } from '../kit/page';
import { BigFigures } from '../report/big-figures';
import { SectionTable } from '../report/section-table';

export function AnswerFigures({ counts }: { counts: AnswerCounts }): ReactElement {
  const t = useTexts(occasionWords);
  const language = useLanguage();
  const figures = answerCountNames.map((name) => ({
    label: t(`answers.${name}`),
    value: counts[name].toLocaleString(language),
  }));
  return <BigFigures figures={figures} />;
}

interface Props {
  title: string;
  /** What each row is: a group, or an occasion. */
  heading: string;
  rows: (AnswerCounts & { name: string })[];
}

export function AnswersTable({ title, heading, rows }: Props): ReactElement {
  const t = useTexts(occasionWords);
  const counted = answerCountNames.map((name) => ({ label: t(`answers.${name}`), weight: 1, numeric: true }));
  const section = {
    key: title,
    title,
    columns: [{ label: heading, weight: 2 }, ...counted],
    chief: 1,
    rows: () => rows.map((row) => ({ cells: [row.name, ...answerCountNames.map((name) => row[name])] })),
  };
  return (
    <Section title={title}>
      <SectionTable section={section} />
    </Section>
  );
}
