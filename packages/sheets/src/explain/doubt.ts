import type { Correction } from '@guestlist/domain';
import type { Decision } from '../propose/decider';

export const MOST_QUESTIONS = 3;

export interface Doubt extends Decision {
  sheet: string;
  /** The file itself shows that something is amiss, so it is asked about even if no rival gives another list. */
  insists?: boolean;
}

/** A doubt whose rivals are as likely as what was chosen. */
export function doubtOf(sheet: string, topic: Doubt['topic'], chosen: Correction, ...rivals: Correction[]): Doubt {
  return { sheet, topic, chosen, rivals: rivals.map((correction) => ({ correction, score: 0 })) };
}
