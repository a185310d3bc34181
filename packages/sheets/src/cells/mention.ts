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

/** A line of a party's notes about one of its people. A bare number, or a second colon, reads better in brackets. */
export function noteAbout(name: string | undefined, text: string): string {
  if (!name) return text;
  return /^\d+$|: /.test(text) ? `${name} (${text})` : `${name}: ${text}`;
}
