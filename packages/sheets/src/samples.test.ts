import { readFileSync } from 'node:fs';
import { readingSchema } from '@guestlist/domain';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { read } from './lists/outline';

const fixture = (name) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url));
const samples = ['', 'real-lists/'].flatMap((folder) =>
  JSON.parse(fixture(`${folder}expected.json`).toString()).map((sample) => ({ ...sample, file: folder + sample.file })),
);
const withDefaults = (person) => ({ ...person, phone: person.phone ?? null, rsvp: person.rsvp ?? 'none' });
const withoutOpenName = ({ name, ...rest }) => (name === null ? rest : { name, ...rest });
const eachPerson = (parties, change) =>
  parties.map((party) => ({ ...change(party), companions: party.companions.map(change) }));

function expectRight(reading, sample) {
  expect(eachPerson(reading.parties, withDefaults)).toMatchObject(eachPerson(sample.parties, withoutOpenName));
  expect(reading.people).toBe(sample.people);
}

test.each(samples)('reads $file unaided, and has nothing left to ask after three answers', async (sample) => {
  const reading = await read(fixture(sample.file), sample.country);
  expectRight(reading, sample);
  expect(v.parse(readingSchema, reading)).toEqual(reading);
  expect(reading.account.reduce((sum, line) => sum + line.people, 0)).toBe(sample.people);
  if (sample.warns) expect([...reading.warnings, ...reading.questions]).not.toEqual([]);

  const answers = reading.questions.flatMap(({ options }) => options[0].corrections);
  const answered = await read(fixture(sample.file), sample.country, ...answers);
  expect(answers.length).toBeLessThanOrEqual(3);
  expectRight(answered, sample);
  expect(answered.questions).toEqual([]);
});

test.each(samples)(
  'each answer about $file gives the count that it promised, and each line can be switched off',
  async ({ file, country }) => {
    const { questions, account } = await read(fixture(file), country);
    for (const { corrections, people, parties } of questions.flatMap(({ options }) => options)) {
      expect(await read(fixture(file), country, ...corrections)).toMatchObject({
        people,
        parties: { length: parties },
      });
    }
    for (const { code, sheet, column, off } of account.filter((line) => line.off.length > 0)) {
      const after = await read(fixture(file), country, ...off);
      expect(after.account).not.toContainEqual(expect.objectContaining({ code, sheet, column }));
    }
  },
);

test('is sure of most lists, since a reader that always asks is ignored', async () => {
  const readings = await Promise.all(samples.map(({ file, country }) => read(fixture(file), country)));
  expect(readings.filter(({ sure }) => sure).length / samples.length).toBeGreaterThan(0.75);
});
