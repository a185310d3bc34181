import { answerCountsOf, dayStartOf, type Counts, type EventList } from '@guestlist/domain';
import { occasionWords } from '@guestlist/messages/occasion-words';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { useCallback, useMemo } from 'react';
import { useEventState, useFromList } from './event-context';
import { useTexts } from './language';
import { useHasPassed } from './reports/use-has-passed';

type AnswerCounter = 'confirmed' | 'declined' | 'awaited';
type ArrivalCounter = Exclude<keyof Counts, 'declined' | 'parties'>;

export interface Counter {
  name: ArrivalCounter | AnswerCounter;
  label: string;
  count: number;
}

/** A list's counters: the `early` ones until the day of the occasion shown, or its first check-in. */
export function useCounters(names: { early: Counter['name'][]; onTheDay: ArrivalCounter[] }): Counter[] {
  const word = useTexts(vocabulary);
  const t = useTexts(occasionWords);
  const setup = useEventState((state) => state.setup);
  const counts = useEventState((state) => state.counts);
  const dayStart = useMemo(() => (setup ? dayStartOf(setup.startsAt, setup.timeZone) : 0), [setup]);
  const isEarly = !useHasPassed(dayStart) && counts.present + counts.left === 0;
  const answers = useFromList(useCallback((list: EventList) => isEarly && answerCountsOf(list), [isEarly]));
  return (answers ? names.early : names.onTheDay).map((name) =>
    name === 'confirmed' || name === 'declined' || name === 'awaited'
      ? { name, label: t(`answers.${name}`), count: answers ? answers[name] : 0 }
      : { name, label: word(`counts.${name}`), count: counts[name] },
  );
}
