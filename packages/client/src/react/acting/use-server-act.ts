import { editingTexts } from '@guestlist/messages/editing';
import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { ApiError } from '../../api/api-error';
import { useTexts } from '../language';
import { useFeedback } from './feedback';

export interface ServerAction<Result> {
  run: () => Promise<Result>;
  /** What was done, and to whom. */
  done: string;
  /** Null only for what cannot be taken back, which must ask first. */
  undo: ((result: Result) => Promise<unknown>) | null;
}

export interface ServerActing {
  /** It resolves to whether the action was done. While one is on its way, another is ignored. */
  act: <Result>(action: ServerAction<Result>) => Promise<boolean>;
  isBusy: boolean;
  /** Why the last one failed, for a dialog that would cover the toast. */
  problem?: string;
}

/** `useAct` for a call to the server. Whatever `useEndpoint` has on screen is read again afterwards. */
export function useServerAct(): ServerActing {
  const t = useTexts(editingTexts);
  const feedback = useFeedback();
  const queries = useQueryClient();
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const isRunning = useRef(false);

  async function carryOut<Result>({ run, done, undo }: ServerAction<Result>): Promise<boolean> {
    setProblem(undefined);
    try {
      const result = await run();
      const undoing = undo && { run: () => undo(result), done: t('undone', { what: done }), undo: null };
      feedback.done(done, undoing ? { label: t('undo'), run: () => void carryOut(undoing) } : undefined);
      return true;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      setProblem(error.message);
      feedback.failed(error.message);
      return false;
    } finally {
      void queries.invalidateQueries();
    }
  }

  function setRunning(is: boolean): void {
    isRunning.current = is;
    setBusy(is);
  }

  async function act<Result>(action: ServerAction<Result>): Promise<boolean> {
    if (isRunning.current) return false;
    setRunning(true);
    return carryOut(action).finally(() => setRunning(false));
  }
  return { act, isBusy, problem };
}
