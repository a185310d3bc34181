// Neither table refers to `users`: a restore may have lost the user whose device is handing work in.
export const doorDevices = [
  `create table devices (
    event_id uuid not null references events on delete cascade,
    user_id uuid not null,
    device_id uuid not null,
    display_name text not null,
    ready_offline boolean not null,
    waiting integer not null,
    state text not null,
    heard_at timestamptz not null,
    primary key (event_id, user_id, device_id)
  )`,
  `create table hand_ins (
    event_id uuid not null references events on delete cascade,
    id uuid not null,
    position integer generated always as identity,
    user_id uuid not null,
    display_name text not null,
    operation json not null,
    primary key (event_id, id)
  )`,
];
