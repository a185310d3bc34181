// Only ids are kept, and for good: a device may come back after any length of time.
export const endedAccess = [
  `create table revoked_sessions (id uuid primary key)`,
  `create table deleted_events (id uuid primary key)`,
];
