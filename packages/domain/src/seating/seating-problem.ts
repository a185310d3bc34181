export interface PartyToSeat {
  id: string;
  size: number;
  /** Where they already sit, and stay. */
  table?: string;
  /** What they share with others who should sit near them, such as a group or a host. */
  circles: readonly string[];
}

export type PartyPair = readonly [string, string];

export interface SeatingProblem {
  tables: readonly { id: string; free: number }[];
  parties: readonly PartyToSeat[];
  together: readonly PartyPair[];
  apart: readonly PartyPair[];
}

/** `together` and `apart`: a table has room for the party, but such a pair rules it out. */
export type UnplacedReason = 'no_room' | 'together' | 'apart';

export interface Placement {
  partyId: string;
  /** One, unless the party is larger than any table. */
  shares: { table: string; size: number }[];
}

export interface SeatingProposal {
  placed: Placement[];
  unplaced: { partyId: string; reason: UnplacedReason }[];
}
