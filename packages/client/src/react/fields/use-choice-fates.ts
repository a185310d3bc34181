import { strandedChoices, type ChoiceFates, type EventList, type Field } from '@guestlist/domain';
import { useState } from 'react';

/** What becomes of a removed choice that people hold. */
export interface Question {
  choice: string;
  count: number;
  /** Null clears the value. Undefined until it is answered. */
  fate?: string | null;
  /** Saving was tried again without an answer. */
  isOverdue: boolean;
}

export interface ChoiceQuestions {
  questions: Question[];
  answer: (choice: string, fate: Question['fate']) => void;
  /** Undefined when there are questions to answer first. */
  fatesOrAsk: (list: EventList, field: Field) => ChoiceFates | undefined;
}

export function useChoiceFates(options: readonly string[]): ChoiceQuestions {
  const [asked, setAsked] = useState<Question[]>([]);
  // Typing on can bring a choice back, or remove the one that was to replace it.
  const questions = asked
    .filter(({ choice }) => !options.includes(choice))
    .map((each) => (each.fate && !options.includes(each.fate) ? { ...each, fate: undefined } : each));

  /** A choice retyped on its own line was probably renamed. */
  function likelyFate(before: readonly string[], choice: string): string | undefined {
    const successor = options[before.indexOf(choice)];
    return successor === undefined || before.includes(successor) ? undefined : successor;
  }

  return {
    questions,
    answer: (choice, fate) => setAsked(asked.map((each) => (each.choice === choice ? { ...each, fate } : each))),
    fatesOrAsk(list, field) {
      const stranded = [...strandedChoices(list, field.id, options)];
      const known = new Map(questions.map(({ choice, fate }) => [choice, fate]));
      if (stranded.every(([choice]) => known.get(choice) !== undefined))
        return new Map(stranded.map(([choice]) => [choice, known.get(choice) ?? null]));
      setAsked(
        stranded.map(([choice, holders]) => ({
          choice,
          count: holders.length,
          fate: known.has(choice) ? known.get(choice) : likelyFate(field.options, choice),
          isOverdue: known.has(choice),
        })),
      );
      return undefined;
    },
  };
}
