export const accounts = [
  `create table secrets (name text primary key, value text not null)`,
  `create table users (
    id uuid primary key,
    kind text not null,
    login text unique,
    password_hash text,
    display_name text not null,
    administrator boolean not null,
    created_at timestamptz not null
  )`,
  `create table sessions (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    generation integer not null,
    expires_at timestamptz not null
  )`,
  `create index on sessions (user_id)`,
];
