import { answerCountsOf, dayStartOf, type Counts, type EventList } from '@guestlist/domain';
import { occasionWords } from '@guestlist/messages/occasion-words';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { useCallback, useMemo } from 'react';
import { useEventState, useFromList } from './event-context';
import { useTexts } from './language';
import { useHasPassed } from './reports/use-has-passed';

const ANSWERS = ['confirmed', 'declined', 'awaited'] as const;
type ArrivalCounter = Exclude<keyof Counts, 'declined' | 'parties'>;

export interface Counter {
  name: ArrivalCounter | (typeof ANSWERS)[number];
  label: string;
  count: number;
}

/** A list's counters. Until the day of the occasion shown, or its first check-in, answers take the place of arrivals. */
export function useCounters(names: readonly ArrivalCounter[]): Counter[] {
  const word = useTexts(vocabulary);
  const t = useTexts(occasionWords);
  const setup = useEventState((state) => state.setup);
  const counts = useEventState((state) => state.counts);
  const dayStart = useMemo(() => (setup ? dayStartOf(setup.startsAt, setup.timeZone) : 0), [setup]);
  const isEarly = !useHasPassed(dayStart) && counts.present + counts.left === 0;
  const answers = useFromList(useCallback((list: EventList) => isEarly && answerCountsOf(list), [isEarly]));
  const arrivals = names.map((name) => ({ name, label: word(`counts.${name}`), count: counts[name] }));
  if (!answers) return arrivals;
  return [
    ...arrivals.filter(({ name }) => name === 'total'),
    ...ANSWERS.map((name) => ({ name, label: t(`answers.${name}`), count: answers[name] })),
  ];
}
