import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { read, workbook } from './lists/outline';

// Known parties are written through random layouts, under headers in no language, and read back.

const GIVEN =
  'Ana Bruno Carla Diego Elena Felipe Grace Hugo Irene Jorge Laura Mario Nina Oscar Paula Zuleica Ilka Wendel Odair Tainá'.split(
    ' ',
  );
const syllables = (least) =>
  fc
    .array(fc.constantFrom(...'zu kra vel mok tir bly wex quo fen jad pru'.split(' ')), {
      minLength: least,
      maxLength: least + 1,
    })
    .map((parts) => parts.join('').replace(/^./, (letter) => letter.toUpperCase()));
const party = fc.record({
  surname: syllables(3),
  given: fc.shuffledSubarray(GIVEN, { minLength: 4, maxLength: 4 }),
  size: fc.constantFrom(1, 1, 2, 2, 2, 3, 4),
  comes: fc.boolean(),
});
const partiesOf = (drafts) =>
  drafts.map(({ surname, given, size, comes }, place) => ({
    surname,
    comes,
    place,
    // The first few make sure that every list has couples and people who come alone.
    names: given.slice(0, [2, 1, 3, 2, 1][place] ?? size).map((name) => `${name} ${surname}`),
  }));

const eachMember = (cells) => (each) => each.names.map((name, at) => cells(each, name, at));
/** The rows that each layout writes for a party. */
const LAYOUTS = {
  'a shared code': eachMember(({ place }, name) => [`K${700 + place}`, name]),
  'a shared number, and names in parts': eachMember(({ place }, name) => [...name.split(' '), place + 1]),
  'a family written once': eachMember(({ surname }, name, at) => [at === 0 ? `Família ${surname}` : '', name]),
  "the guest's name on each row": eachMember(({ names }, name) => [names[0], name]),
  "the guest's name beside companions": eachMember(({ names }, name, at) => [name, at === 0 ? '' : names[0]]),
  "a code, and the party's size on its first row": eachMember(({ place, names }, name, at) => [
    name,
    `K${700 + place}`,
    at === 0 ? names.length : '',
  ]),
  'everyone in one cell': ({ names }) => [[names.join(' & ')]],
  'everyone in one cell, and counted': ({ names }) => [[names.join(', '), names.length]],
  'companions in one column': ({ names }) => [[names[0], names.slice(1).join(', ')]],
  'a column for each companion': ({ names }) => [[0, 1, 2, 3].map((at) => names[at] ?? '')],
  'a count with the guest': ({ names }) => [[names[0], names.length]],
  'a count without the guest': ({ names }) => [[names[0], names.length - 1]],
};
const EXTRAS = {
  phone: (_, row) => `(51) 99999-${1000 + row}`,
  mail: (_, row) => `p${row}@example.com`,
  answer: ({ comes }) => (comes ? 'Confirmado' : 'Recusado'),
  town: ({ place }) => ['Canoas', 'Porto Alegre', 'Gramado'][place % 3],
  amount: (_, row) => 50 + ((row * 37) % 400),
};

const list = fc.record({
  parties: fc.uniqueArray(party, { minLength: 12, maxLength: 30, selector: ({ surname }) => surname }).map(partiesOf),
  layout: fc.constantFrom(...Object.keys(LAYOUTS)),
  extras: fc.shuffledSubarray(Object.keys(EXTRAS)),
  before: fc.nat(2),
  headers: fc.uniqueArray(syllables(2), { minLength: 9, maxLength: 9 }),
  titled: fc.boolean(),
  format: fc.constantFrom(',', ';', '\t', 'xlsx'),
});

function write({ parties, layout, extras, before, headers, titled, format }) {
  const body = [];
  for (const each of parties) {
    for (const cells of LAYOUTS[layout](each)) {
      const more = extras.map((extra) => EXTRAS[extra](each, body.length));
      body.push([...more.slice(0, before), ...cells, ...more.slice(before)]);
    }
  }
  const rows = [...(titled ? [['Baile 2027'], []] : []), headers.slice(0, body[0].length), ...body];
  return format === 'xlsx' ? workbook({ Folha: { rows } }) : Buffer.from(Papa.unparse(rows, { delimiter: format }));
}

test('under unknown headers, a list is read right, or the answers to its questions make it so', async () => {
  const lists = fc.sample(list, { seed: 14, numRuns: 240, unbiased: true });
  const failures = [];
  let unaided = 0;
  for (const each of lists) {
    const file = write(each);
    const expected = each.parties.map(({ names }) => `${names[0]} ${names.length}`).join();
    const people = each.parties.flatMap(({ names }) => names).length;
    const isRight = ({ parties }) =>
      parties.map(({ name, companions }) => `${name} ${companions.length + 1}`).join() === expected;
    const distance = (option) => Math.abs(option.people - people) + Math.abs(option.parties - each.parties.length);
    let reading = await read(file);
    if (isRight(reading)) unaided += 1;
    const answers = [];
    while (reading.questions.length > 0 && answers.length < 3) {
      answers.push(...reading.questions[0].options.toSorted((a, b) => distance(a) - distance(b))[0].corrections);
      reading = await read(file, 'BR', ...answers);
    }
    if (!isRight(reading))
      failures.push(
        `${each.layout}: ${write({ ...each, format: ';' })
          .toString()
          .slice(0, 300)}`,
      );
  }
  expect(failures).toEqual([]);
  // A bare count, in two layouts of the twelve, cannot be known without asking.
  expect(unaided / lists.length).toBeGreaterThan(0.75);
}, 60_000);
