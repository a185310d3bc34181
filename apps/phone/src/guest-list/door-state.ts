import type { GuestSearch, Operation } from '@guestlist/domain';
import { create } from 'zustand';

/** A party, and the one in it whom the search singled out. */
export interface Found {
  partyId: string;
  soughtId?: string;
}

/** What a row stands for. Its control acts on `personId`: the one sought, or else the guest. */
export interface RowTarget extends Found {
  personId: string;
}

/** Those just let in, kept in view until the next name is typed. */
export interface Admission extends Found {
  operations: Operation[];
}

export const useSearch = create<GuestSearch>(() => ({}));
export const useAdmission = create<{ admission?: Admission }>(() => ({}));
/** The row that the arrow keys have reached. A new search has none. */
export const useMarkedRow = create<{ marked?: RowTarget & { place: number } }>(() => ({}));
/** The party that lies beside the list, on a tablet. */
export const useChosen = create<{ chosen?: Found }>(() => ({}));

export function choose(chosen: Found | undefined): void {
  useChosen.setState({ chosen });
}

function unmark(): void {
  if (useMarkedRow.getState().marked) useMarkedRow.setState({ marked: undefined });
}
useSearch.subscribe(unmark);

export function setQuery(query: string): void {
  useSearch.setState({ query });
  if (useAdmission.getState().admission) useAdmission.setState({ admission: undefined });
}

export function clearFilters(): void {
  useSearch.setState(({ query }) => ({ query }), true);
}

/**
 * Readies the list for the next name. Filters other than the letter are the receptionist's post, and stay. With nothing
 * to clear, the list keeps its place, for someone who is ticking her way down it.
 */
export function admit(admission: Admission): void {
  const { query, letter } = useSearch.getState();
  if (query || letter) useSearch.setState({ query: '', letter: undefined });
  unmark();
  useAdmission.setState({ admission });
}

export function resetDoor(): void {
  useSearch.setState({}, true);
  useAdmission.setState({}, true);
  choose(undefined);
}
