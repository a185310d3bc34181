// All three leave attendance out, so that a check-in writes to none of them.
export const history = [
  `create index on operations using gin (person_ids) where operation->>'kind' <> 'attendance'`,
  `create index on operations (event_id, version, position) where operation->>'kind' <> 'attendance'`,
  `create index on operations (event_id, version, position) where operation->>'kind' = 'people.delete'`,
];
