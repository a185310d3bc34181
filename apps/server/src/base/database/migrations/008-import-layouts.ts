export const importLayouts = [
  `create table import_layouts (
    user_id uuid not null references users on delete cascade,
    headers text not null,
    corrections json not null,
    confirmed_at timestamptz not null,
    primary key (user_id, headers)
  )`,
];
