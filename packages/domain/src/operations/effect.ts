import type { Party } from '../model/party';
import type { Outcome } from './outcome';

/** What applying an operation came to. */
export interface Effect {
  outcome: Outcome;
  /** As they are shown at the operation's occasion. */
  parties: { before: Party | undefined; after: Party | undefined }[];
}
