import type { Band } from '@guestlist/domain';

/** Someone in a cell: named, or a seat. */
export interface Mention {
  name?: string;
  band?: Band;
  aside?: string;
  /** With the relation that was taken off the name: "esposa Maria". */
  typed?: string;
  /** A guess at "e família" or "and kids", which a stated head count replaces. */
  vague?: true;
}
