import { expect, test } from 'vitest';
import { EventList, fold, isListed, listedIn, presenceOf } from '..';
import { generateGuests, ListBench, producer, receptionist, seededRandom } from '../testing';
import { findGuests, lettersInUse, warmSearch } from '.';

const AWKWARD = [
  "D'Ávila",
  'Côrte-Real',
  'ana',
  'Ana',
  'an',
  'J.',
  'e',
  '(VIP)',
  '--',
  '12',
  'Straße',
  '李明',
  '🎉',
  'a/b',
  'Ørn',
];

function texts({ setup }, party) {
  const own = listedIn(party).flatMap((person) => [
    person.name,
    person.table,
    ...setup.fields.map(({ id }) => person.values[id]),
    ...[person.createdBy, ...presenceOf(person).standing.map(({ by }) => by)].map((id) => setup.staffNames[id]),
  ]);
  return [party.phone, party.notes, ...own].filter(Boolean);
}

test.each([1, 2, 3])('a changing list misses no substring, and answers as a fresh one does (seed %i)', (seed) => {
  const random = seededRandom(seed);
  const pick = (items) => items[Math.floor(random() * items.length)];
  const phrase = () => Array.from({ length: pick([1, 2, 3]) }, () => pick(AWKWARD)).join(pick([' ', ' ', ', ', '']));
  const bench = new ListBench();
  const { list } = bench;
  const field = { id: bench.newId(), label: 'Company', kind: 'text', options: [] };
  bench.apply([{ kind: 'field.add', field }]);
  bench.addAll(generateGuests(320, seed));
  expect(warmSearch(list)).toBe(false);

  const anyone = () => pick([...list.parties()].flatMap((party) => [party, ...party.companions])).id;
  const edit = (changes) => ({ kind: 'people.edit', personIds: [anyone()], changes, seenVersion: bench.version });
  const changes = [
    () => edit({ name: phrase() }),
    () => edit({ notes: phrase() }),
    () => edit({ table: phrase() }),
    () => edit({ values: { [field.id]: phrase() } }),
    () => ({ kind: 'people.delete', personIds: [anyone()] }),
    () => ({ kind: 'people.restore', personIds: [anyone()] }),
    () => ({ kind: 'people.merge', keptId: anyone(), mergedId: anyone() }),
    () => ({ kind: 'party.add', origin: 'list', party: { id: bench.newId(), name: phrase(), companions: [] } }),
  ];

  for (let round = 0; round < 15; round++) {
    bench.apply(
      Array.from({ length: 12 }, () => pick(changes)()),
      producer,
    );
    bench.apply(
      [1, 2, 3].map(() => ({ kind: 'attendance', personId: anyone(), action: 'in' })),
      receptionist,
    );
    const fresh = new EventList(list.setup);
    fresh.put(new Map([...list.parties()].map((party) => [party.id, party])));
    for (const search of [{}, { status: 'present' }, { table: '3' }]) {
      expect(findGuests(list, search).parties()).toEqual(findGuests(fresh, search).parties());
    }
    expect(lettersInUse(list)).toEqual(lettersInUse(fresh));

    const listed = [...list.parties()].filter(isListed).map((party) => ({ party, texts: texts(list, party) }));
    for (let asked = 0; asked < 30; asked++) {
      const letters = [...(asked % 2 ? phrase() : pick(pick(listed).texts))];
      const start = Math.floor(random() * letters.length);
      const query = letters
        .slice(start, start + 2 + Math.floor(random() * 12))
        .join('')
        .trim();
      if (query.length < 2) continue;
      const found = findGuests(list, { query });
      const ids = new Set(found.partyIds());
      const missing = listed.filter(
        (each) => !ids.has(each.party.id) && each.texts.some((text) => fold(text).includes(fold(query))),
      );
      expect(missing, query).toEqual([]);
      expect(found.partyIds(), query).toEqual(findGuests(fresh, { query }).partyIds());
      expect(found.rowAt(0)?.matches, query).not.toEqual([]);
    }
  }
});
