import type { Client } from '@guestlist/client';
import { createEvent, type Intent, type Language } from '@guestlist/domain';
import { generateGuests } from '@guestlist/domain/testing';
import { translator } from '@guestlist/messages';
import { eventTexts } from '@guestlist/messages/manager-events';

const PEOPLE = 120;
const TABLES = 13;
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const RSVP_TURNS = ['confirmed', 'confirmed', 'none', 'confirmed', 'none', 'confirmed', 'declined'] as const;

/** Creates an ordinary event with made-up guests. They have no phones, so that nobody can be messaged by mistake. */
export async function createSampleEvent(client: Client, language: Language): Promise<string> {
  const t = translator(eventTexts, language);
  const startsAt = new Date(new Date(Date.now() + WEEK_MS).setHours(19, 0, 0, 0)).toISOString();
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const { id } = await client.call(createEvent, {
    body: { name: t('sample.name'), venue: t('sample.venue'), startsAt, timeZone, language },
  });
  const options = [t('sample.vegetarian'), t('sample.glutenFree')];
  const diet = { id: client.platform.newId(), label: t('sample.diet'), kind: 'choice' as const, options };
  const guests = generateGuests(PEOPLE, 1).map((party, place): Intent => {
    const rsvp = RSVP_TURNS[place % RSVP_TURNS.length];
    const choice = options[place % 9];
    const details = {
      rsvp,
      phone: undefined,
      group: t(place % 5 < 3 ? 'sample.bride' : 'sample.groom'),
      vip: place < 3 || undefined,
      values: choice === undefined ? {} : { [diet.id]: choice },
      companions: party.companions.map((companion) => ({ ...companion, rsvp })),
    };
    return { kind: 'party.add', origin: 'list', party: { ...party, ...details } };
  });
  const tables = Array.from({ length: TABLES }, (_, place) => ({ label: String(place + 1), capacity: 12 }));
  const event = client.event(id);
  await event.sync();
  await event.submit([{ kind: 'field.add', field: diet }, { kind: 'tables.edit', set: tables }, ...guests]);
  return id;
}
