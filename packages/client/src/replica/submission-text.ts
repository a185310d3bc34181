import type { Language } from '@guestlist/domain';
import { refusals, refusalText } from '@guestlist/messages/refusals';
import type { Submission } from './replica';

/** Why a change was not made, or undefined if it was. */
export function submissionProblem(submission: Submission, language: Language): string | undefined {
  if (submission.status === 'saved') return undefined;
  return submission.status === 'refused' ? refusalText(submission.refusal, language) : refusals[language].notSaved;
}
