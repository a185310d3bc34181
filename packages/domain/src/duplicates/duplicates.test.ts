import { expect, test } from 'vitest';
import { generateGuests, ListBench, receptionist } from '../testing';
import { likelyDuplicates, lookAlikeWalkIns } from '.';

const names = (people) => people.map(({ person }) => person.name);
const duplicatesIn = (bench) => likelyDuplicates(bench.list).map(({ reason, people }) => [reason, ...names(people)]);

function benchOf(...guests) {
  const bench = new ListBench();
  for (const name of guests) bench.add(name);
  return bench;
}

test('one phone comes first, then one name, then a similar name', () => {
  const bench = benchOf('Thiago Souza', 'Tiago Sousa', 'Marina Costa');
  bench.add('Paulo Reis', { phone: '+5551999990000' }, [{ name: 'marina da costa' }]);
  bench.add('Dr. Reis', { phone: '+5551999990000' });
  expect(duplicatesIn(bench)).toEqual([
    ['same_phone', 'Paulo Reis', 'Dr. Reis'],
    ['same_name', 'Marina Costa', 'marina da costa'],
    ['similar_name', 'Thiago Souza', 'Tiago Sousa'],
  ]);
});

test.each([
  ['José Prado', 'Zé Prado', 1],
  ['Helena Prado', 'Helena Maria Prado', 1],
  ['Helena Figueiredo', 'Helena Figueirdo', 1],
  ['Paulo Prado', 'Paula Prado', 0],
  ['João Prado', 'João Prado Filho', 0],
  ['Ana Maria Prado', 'Ana Clara Prado', 0],
  ['Convidado 1001', 'Convidado 1002', 0],
  ['Ana', 'Ana', 0],
])('%s and %s make %i duplicates', (first, second, count) => {
  expect(duplicatesIn(benchOf(first, second))).toHaveLength(count);
});

test('in one party, a name and its nickname are two relatives', () => {
  expect(duplicatesIn(benchOf('Elizabeth Wright', 'Lisa Wright'))).toHaveLength(1);
  const bench = new ListBench();
  bench.add('Elizabeth Wright', {}, [{ name: 'Lisa Wright' }]);
  bench.add('Marta Luz', { table: '2' }, [{ name: 'Zé Prado' }, { name: 'José Prado' }]);
  bench.add('Thiago Souza', {}, [{ name: 'Tiago Sousa' }]);
  expect(duplicatesIn(bench)).toEqual([expect.arrayContaining(['Thiago Souza', 'Tiago Sousa'])]);
});

test('a deleted guest duplicates nobody', () => {
  const bench = benchOf('Marina Costa');
  bench.apply([{ kind: 'people.delete', personIds: [bench.add('Marina Costa').id] }]);
  expect(duplicatesIn(bench)).toEqual([]);
});

test('chance namesakes in a long list do not bury a real duplicate', () => {
  const bench = benchOf('Ondina Wanderley', 'Ondina Vanderlei');
  bench.addAll(generateGuests(5000, 3));
  const found = duplicatesIn(bench);
  expect(found).toContainEqual(['similar_name', 'Ondina Wanderley', 'Ondina Vanderlei']);
  expect(found.length).toBeLessThan(150);
});

test('walk-ins are matched with invited people and with earlier walk-ins, once', () => {
  const bench = benchOf('Raphael Mattos', 'Ana Prado');
  for (const name of ['Rafael Matos', 'Bento Luz', 'Bento da Luz', 'Ana', 'Rafaela Nunes']) {
    bench.apply(
      [{ kind: 'party.add', origin: 'walk_in', party: { id: bench.newId(), name, companions: [] } }],
      receptionist,
    );
  }
  expect(lookAlikeWalkIns(bench.list).map(({ walkIn, resembles }) => names([walkIn, ...resembles]))).toEqual([
    ['Rafael Matos', 'Raphael Mattos'],
    ['Bento da Luz', 'Bento Luz'],
  ]);
});

test('rows that are the same in every cell are listed, however common the name', () => {
  const bench = new ListBench();
  bench.addAll(generateGuests(2000, 5));
  for (let count = 0; count < 40; count++) bench.add(`Ana ${count} Silva`);
  const copies = [{}, {}, { notes: 'Tia do noivo' }].map((details) => bench.add('Ana Silva', details).id);
  const groups = likelyDuplicates(bench.list).map(({ people }) => people.map(({ person }) => person.id));
  expect(groups).toContainEqual(copies.slice(0, 2));
});
