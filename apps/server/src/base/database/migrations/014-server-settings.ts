export const serverSettings = [`create table server_settings (name text primary key, value jsonb not null)`];
