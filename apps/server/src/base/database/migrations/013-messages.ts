export const messages = [
  `create table rsvp_pauses (
    event_id uuid not null references events on delete cascade,
    channel text not null,
    problem text not null,
    detail text,
    primary key (event_id, channel)
  )`,
  `insert into rsvp_pauses select event_id, 'cloud', paused_for from rsvp_campaigns where paused_for is not null`,
  `alter table rsvp_campaigns drop column paused_for`,
  `alter table rsvp_messages add column detail text`,
  `create index on rsvp_messages (sent_at) where channel = 'email' and sent_at is not null`,
  `alter table rsvp_replies add column audio_id text`,
  `alter table rsvp_stops add column at timestamptz`,
];
