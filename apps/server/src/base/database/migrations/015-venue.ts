export const venue = [
  // At home.
  `create unique index on links (event_id) where kind = 'venue'`,
  `alter table hand_ins add column role text`,
  `create table venue_laptops (
    event_id uuid not null references events on delete cascade,
    id uuid not null,
    release text not null,
    primary key (event_id, id)
  )`,
  `create table venue_commits (
    event_id uuid not null references events on delete cascade,
    version integer not null,
    authors json not null,
    primary key (event_id, version)
  )`,
  // On both sides.
  `create table venue_setbacks (
    event_id uuid not null references events on delete cascade,
    id uuid not null,
    display_name text not null,
    outcome json not null,
    dismissed boolean not null default false,
    primary key (event_id, id)
  )`,
  // On a laptop.
  `create table carried_events (
    event_id uuid primary key references events on delete cascade,
    laptop_id uuid not null,
    home text not null,
    secret text not null,
    receipt text not null,
    stage text not null,
    clock_offset double precision not null,
    caught_up_at timestamptz not null,
    seen json,
    pulled json,
    home_setup json,
    settled_version integer not null
  )`,
  `create table home_parties (
    event_id uuid not null references events on delete cascade,
    id uuid not null,
    doc json,
    primary key (event_id, id)
  )`,
  `create table home_pulls (
    event_id uuid not null references events on delete cascade,
    version integer not null,
    home_version integer not null,
    primary key (event_id, version)
  )`,
  `create table venue_outbox (
    event_id uuid not null references events on delete cascade,
    id uuid not null,
    version integer not null,
    position integer not null,
    author json not null,
    at double precision not null,
    progress text not null,
    home_version integer,
    primary key (event_id, id)
  )`,
  `create index on venue_outbox (event_id, version)`,
  `create index on venue_outbox (event_id, progress, version, position)`,
];
