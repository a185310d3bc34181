import type { GuestSearch, Operation } from '@guestlist/domain';
import { create } from 'zustand';

/** Those just let in, kept in view until the next name is typed. */
export interface Admission {
  partyId: string;
  operations: Operation[];
}

export const useSearch = create<GuestSearch>(() => ({}));
export const useAdmission = create<{ admission?: Admission }>(() => ({}));

export function setQuery(query: string): void {
  useSearch.setState({ query });
  if (useAdmission.getState().admission) useAdmission.setState({ admission: undefined });
}

export function clearFilters(): void {
  useSearch.setState(({ query }) => ({ query }), true);
}

/** Readies the list for the next name. A table, status or group filter is the receptionist's post, and stays. */
export function admit(admission: Admission): void {
  useSearch.setState({ query: '', letter: undefined });
  useAdmission.setState({ admission });
}

export function resetDoor(): void {
  useSearch.setState({}, true);
  useAdmission.setState({}, true);
}
