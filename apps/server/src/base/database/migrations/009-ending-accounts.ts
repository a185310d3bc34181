export const endingAccounts = [
  `alter table users add disabled_at timestamptz`,
  // To name an invitation without telling its secret.
  `alter table links add id uuid not null default gen_random_uuid()`,
];
