import { useFromList } from '@guestlist/client/react';
import type { EventList } from '@guestlist/domain';
import { seatingProblemOf, type SeatingProposal } from '@guestlist/domain/room';
import { useEffect, useState } from 'react';

const startWorker = (): Worker => new Worker(new URL('./worker.ts', import.meta.url));

/** Has the browser fetch and keep the worker's code, in time for a connection that drops later. */
export function useWorkerAtHand(): void {
  useEffect(() => {
    const worker = startWorker();
    return () => worker.terminate();
  }, []);
}

/** As text, so that a change which does not bear on seating, such as a check-in, does not start the work again. */
const problemIn = (list: EventList): string => JSON.stringify(seatingProblemOf(list));

/** Undefined while it is being worked out. It is always for the list as it is now. */
export function useProposal(): SeatingProposal | 'failed' | undefined {
  const problem = useFromList(problemIn);
  const [answer, setAnswer] = useState<{ problem: string; proposal: SeatingProposal | 'failed' }>();
  useEffect(() => {
    const worker = startWorker();
    worker.addEventListener('message', ({ data }: MessageEvent<SeatingProposal>) =>
      setAnswer({ problem, proposal: data }),
    );
    worker.addEventListener('error', () => setAnswer({ problem, proposal: 'failed' }));
    worker.postMessage(problem, []);
    return () => worker.terminate();
  }, [problem]);
  return answer?.problem === problem ? answer.proposal : undefined;
}
