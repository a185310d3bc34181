// The tables written at every check-in have no foreign keys, which would cost a look-up for each row.
// Documents are `json`, not `jsonb`: they are only ever read whole.
export const lists = [
  `create table events (
    id uuid primary key,
    owner_id uuid not null references users,
    version integer not null,
    setup json not null,
    setup_version integer not null,
    counts json not null,
    ends_at timestamptz not null,
    created_at timestamptz not null
  )`,
  `create table memberships (
    event_id uuid not null references events on delete cascade,
    user_id uuid not null references users on delete cascade,
    role text not null,
    ended_at timestamptz,
    primary key (event_id, user_id)
  )`,
  `create index on memberships (user_id)`,
  `create table links (
    secret text primary key,
    kind text not null,
    event_id uuid references events on delete cascade,
    role text,
    user_id uuid references users on delete cascade,
    expires_at timestamptz
  )`,
  `create unique index on links (event_id, kind) where kind in ('door', 'client')`,
  `create table event_versions (
    event_id uuid not null,
    version integer not null,
    mark text not null,
    primary key (event_id, version)
  )`,
  `create table parties (
    event_id uuid not null,
    id uuid not null,
    version integer not null,
    doc json,
    primary key (event_id, id)
  )`,
  `create index on parties (event_id, version, id)`,
  `create table people (
    event_id uuid not null,
    id uuid not null,
    party_id uuid not null,
    primary key (event_id, id)
  )`,
  `create table staged_batches (
    event_id uuid not null references events on delete cascade,
    placeholder integer not null,
    version integer,
    created_at timestamptz not null,
    primary key (event_id, placeholder)
  )`,
  `create table operations (
    event_id uuid not null,
    id uuid not null,
    version integer not null,
    position integer not null,
    author_id text not null,
    person_ids uuid[] not null,
    operation json not null,
    outcome json not null,
    replaced json not null,
    received_at timestamptz not null,
    primary key (event_id, id)
  )`,
  `create index on operations (event_id, version, position)`,
];
