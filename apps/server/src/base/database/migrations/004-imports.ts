export const imports = [
  `create table import_uploads (
    event_id uuid not null references events on delete cascade,
    id uuid not null,
    file_name text not null,
    bytes bytea,
    progress real not null,
    created_at timestamptz not null,
    primary key (event_id, id)
  )`,
  // Workbooks are compressed already, and compressing 20 MB would hold up the embedded database.
  `alter table import_uploads alter bytes set storage external`,
  `create table imports (
    event_id uuid not null references events on delete cascade,
    id uuid not null,
    placeholder integer not null,
    file_name text not null,
    author_id text not null,
    author_name text not null,
    created_at timestamptz not null,
    version integer not null,
    tally json not null,
    fields json not null,
    undone_at timestamptz,
    undone_by_id text,
    undone_by_name text,
    spared integer not null,
    unfinished boolean not null,
    primary key (event_id, id)
  )`,
  `create table import_records (
    event_id uuid not null,
    placeholder integer not null,
    position integer not null,
    records json not null,
    pending json,
    primary key (event_id, placeholder, position),
    foreign key (event_id, placeholder) references staged_batches on delete cascade
  )`,
  `create table list_exports (
    event_id uuid primary key references events on delete cascade,
    version integer not null
  )`,
];
