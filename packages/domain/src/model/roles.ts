/** A membership's role. The client (the couple) is a member through the share link. */
export const roles = ['producer', 'receptionist', 'client'] as const;
export type Role = (typeof roles)[number];

/** Who an operation is written as. An invited guest writes only through an RSVP answer. */
export interface Author {
  id: string;
  displayName: string;
  role: Role | 'guest';
}

export const producers = ['producer'] as const;
export const doorStaff = ['producer', 'receptionist'] as const;
export const listEditors = ['producer', 'client'] as const;
