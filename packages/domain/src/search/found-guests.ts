import type { Status } from '../attendance/presence';
import type { Party, Person, Rsvp } from '../model/party';
import type { OWN_FIELDS } from './searched-texts';

/** Filters combine, and one that is undefined or empty lets everyone through. */
export interface GuestFilter {
  /** "A" to "Z" or "#": the guest's initial. */
  letter?: string;
  /** A table's label, however it is written. */
  table?: string;
  status?: Status;
  rsvp?: Rsvp;
  group?: string;
  /** Leaves out the parties in which nobody is invited, or has come. */
  onlyCounted?: boolean;
}

export interface GuestSearch extends GuestFilter {
  /** One of under two characters is no query. */
  query?: string;
}

/** Why rows are listed. `name` and `similar` may each come twice. `all` is the only section when there is no query. */
export type SearchSection = 'all' | 'name' | 'similar' | 'field' | 'staff';

/** From `start` up to, but not including, `end`. */
export type TextRange = readonly [start: number, end: number];

export type MatchedField = 'name' | (typeof OWN_FIELDS)[number] | 'hostId' | 'custom' | 'staff';

export interface SearchMatch {
  personId: string;
  field: MatchedField;
  /** Which custom field. */
  fieldId?: string;
  /** The whole text that matched, as it is to be shown. */
  text: string;
  /** Parts of `text`, in order and apart. */
  ranges: TextRange[];
}

export interface GuestRow {
  party: Party;
  /** The listed people who fit the table, status and RSVP filters, the guest first. */
  people: Person[];
  /** The one whom the search singles out. A surname that the guest shares with companions singles out nobody. */
  sought: Person | undefined;
  section: SearchSection;
  /** The best first. Empty with no query. */
  matches: SearchMatch[];
}

export interface SectionSpan {
  section: SearchSection;
  start: number;
  length: number;
}

/** Rows in the order to show them. Each is worked out when asked for, so ask only for those on screen. */
export interface FoundGuests {
  length: number;
  rowAt(index: number): GuestRow | undefined;
  /** Every row's party, in order, without the cost of highlights. */
  parties(): readonly Party[];
  partyIds(): readonly string[];
  /** Those that have rows. */
  sections: SectionSpan[];
  /** Parties that match the query and that the filters leave out. Zero with no query. */
  hiddenByFilters: number;
}

export interface NamedPerson {
  party: Party;
  person: Person;
}
