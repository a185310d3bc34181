import { Radio } from '@mantine/core';
import { useId, type ReactElement, type ReactNode } from 'react';
import styles from './questions.module.css';

interface AnswersProps {
  question: string;
  answers: { label: ReactNode; description?: string; chosen: boolean; choose: () => void }[];
}

/** The two answers of a question whose answer is true or false. */
export function either(
  labels: [yes: string, no: string],
  answer: boolean,
  onAnswer: (answer: boolean) => void,
): AnswersProps['answers'] {
  return labels.map((label, at) => ({ label, chosen: answer === (at === 0), choose: () => onAnswer(at === 0) }));
}

export function Answers({ question, answers }: AnswersProps): ReactElement {
  const name = useId();
  return (
    <div role="radiogroup" aria-label={question} className={styles.answers}>
      {answers.map(({ label, description, chosen, choose }, at) => (
        <Radio
          key={at}
          name={name}
          checked={chosen}
          onChange={choose}
          label={
            <>
              {label} {description && <small>{description}</small>}
            </>
          }
        />
      ))}
    </div>
  );
}

export function Question({ question, answers, children }: AnswersProps & { children?: ReactNode }): ReactElement {
  return (
    <div className={styles.question} data-open={!answers.some(({ chosen }) => chosen) || undefined}>
      <p>
        {question} {children}
      </p>
      <Answers question={question} answers={answers} />
    </div>
  );
}
