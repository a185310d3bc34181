// `host_ids` holds every host that a party has had, so that each can be told when it leaves them.
export const hosts = [
  `alter table parties add column host_ids uuid[]`,
  `create index on parties using gin (host_ids) with (fastupdate = off) where host_ids is not null`,
  `alter table memberships add column host_id uuid`,
  `alter table links add column host_id uuid`,
  `create unique index on links (event_id, host_id) where host_id is not null`,
];
