/** A membership's role. The client (the couple) is a member through the share link. A host is a client with a `hostId`. */
export const roles = ['producer', 'receptionist', 'client'] as const;
export type Role = (typeof roles)[number];

/** Whoever reads a list: all that decides what they may see of it. */
export interface Viewer {
  role: Role;
  /** Narrows a client to this host's parties. */
  hostId?: string;
  /** A receptionist who has no account. */
  byDoorLink?: boolean;
}

/** Equal for viewers who see the same. Cursors, cached views and stream frames are kept apart by it. */
export function viewerKey({ role, hostId, byDoorLink }: Viewer): string {
  return hostId ?? (byDoorLink ? 'door' : role);
}

/** Who an operation is written as. An invited guest writes only through an RSVP answer. */
export interface Author {
  id: string;
  displayName: string;
  role: Role | 'guest';
  /** Narrows a client to this host's parties. */
  hostId?: string;
}

export const producers = ['producer'] as const;
export const doorStaff = ['producer', 'receptionist'] as const;
export const listEditors = ['producer', 'client'] as const;
