export const pictures = [
  `create table pictures (
    event_id uuid not null references events on delete cascade,
    id uuid not null,
    type text not null,
    width integer not null,
    height integer not null,
    bytes bytea not null,
    created_at timestamptz not null,
    primary key (event_id, id)
  )`,
  `create index on pictures (id)`,
  // They are compressed already.
  `alter table pictures alter bytes set storage external`,
];
