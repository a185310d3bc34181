export const signInSafety = [
  `alter table sessions add started_at timestamptz, add renewed_at timestamptz, add device text, add address text`,
  // When an existing session began is not known, so its life is counted from its last renewal.
  `update sessions set renewed_at = expires_at - interval '720 hours'`,
  `update sessions set started_at = renewed_at where user_id in (select id from users where kind = 'account')`,
  // A process of the release before may still be starting sessions.
  `alter table sessions alter renewed_at set not null, alter renewed_at set default now()`,
  `create table second_factors (
    user_id uuid primary key references users on delete cascade,
    secret text,
    offered_secret text,
    last_step integer not null,
    recovery_hashes text[] not null,
    failures integer not null,
    paused_until timestamptz
  )`,
  `create table sign_ins (
    id integer generated always as identity primary key,
    user_id uuid references users on delete cascade,
    at timestamptz not null,
    accepted boolean not null,
    way text not null,
    device text,
    address text
  )`,
  `create index on sign_ins (user_id, accepted, id)`,
];
