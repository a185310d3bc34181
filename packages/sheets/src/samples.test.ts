import { readFileSync } from 'node:fs';
import { readingSchema } from '@guestlist/domain';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { readGuestList } from './read-guest-list';

const fixture = (name) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url));
const withDefaults = (person) => ({ ...person, phone: person.phone ?? null, rsvp: person.rsvp ?? 'none' });
const withoutOpenName = ({ name, ...rest }) => (name === null ? rest : { name, ...rest });

test.each(JSON.parse(fixture('expected.json').toString()))('reads $file', async (sample) => {
  const { reading } = await readGuestList(fixture(sample.file), { country: sample.country });
  const parties = reading.parties.map((party) => ({
    ...withDefaults(party),
    companions: party.companions.map(withDefaults),
  }));
  expect(parties).toMatchObject(
    sample.parties.map((party) => ({ ...party, companions: party.companions.map(withoutOpenName) })),
  );
  expect(reading.people).toBe(sample.people);
  expect(v.parse(readingSchema, reading)).toEqual(reading);
  if (sample.warns) expect(reading.warnings).not.toEqual([]);
});
