import { expect, test } from 'vitest';
import { ListBench, receptionist } from '../testing';
import { findGuests, groupsInUse, hasNamesake, highlightParts, lettersInUse, similarNames } from '.';

function benchOf(...guests) {
  const bench = new ListBench();
  for (const name of guests) bench.add(name);
  return bench;
}
const names = ({ list }, search) =>
  findGuests(list, search)
    .parties()
    .map(({ name }) => name);
const marked = ({ list }, query) =>
  findGuests(list, { query })
    .rowAt(0)
    ?.matches.map(({ field, text, ranges }) => {
      return `${field}: ${highlightParts(text, ranges)
        .map((part) => (part.matched ? `[${part.text}]` : part.text))
        .join('')}`;
    });

test('with no query everyone is listed A to Z, accents aside', () => {
  const bench = benchOf('Zé', '3 Marias', 'Érica', 'Ana', 'Álvaro');
  expect(names(bench, { query: 'z' })).toEqual(['Álvaro', 'Ana', 'Érica', 'Zé', '3 Marias']);
  expect(lettersInUse(bench.list)).toEqual(['A', 'E', 'Z', '#']);
  expect(names(bench, { letter: 'E' })).toEqual(['Érica']);
});

test('whole words come before starts, sound-alikes, insides, slips, fields and staff', () => {
  const bench = benchOf('Amarita Luz', 'Ritta Melo', 'Rina Dias', 'Ritamar Reis', 'Zilda Rita', 'Rita Zanin', 'Otto');
  bench.add('Bento', { notes: 'Comes with Rita' });
  bench.apply([{ kind: 'attendance', personId: bench.add('Abel').id, action: 'in' }], receptionist);
  const order = ['Rita Zanin', 'Zilda Rita', 'Ritamar Reis', 'Ritta Melo', 'Amarita Luz', 'Rina Dias', 'Bento', 'Abel'];
  expect(names(bench, { query: 'rita' })).toEqual(order);
  const { sections } = findGuests(bench.list, { query: 'rita' });
  expect(sections.map(({ section, start }) => `${section} ${start}`).join(', ')).toBe(
    'name 0, similar 3, name 4, similar 5, field 6, staff 7',
  );
});

test.each([
  ['a sound-alike beats a name with the word inside it', 'ane silva', 'Anne Silva', 'Adriane Silva'],
  ['a sound-alike beats a longer name, once the word is finished', 'deni prado', 'Denny Prado', 'Denilson Prado'],
  ['a start beats a slip', 'mari prado', 'Mariana Prado', 'Mara Prado'],
  ['the nearer of two sound-alikes is first', 'tiago prado', 'Tyago Prado', 'Thiaggo Prado'],
  ['another vowel is likelier than another consonant', 'gerson prado', 'Girson Prado', 'Derson Prado'],
  ['a last "a" tells names apart', 'renato prado', 'Rinato Prado', 'Renata Prado'],
  ['a slip beats a name two changes away', 'osvaldo prado', 'Osvaldi Prado', 'Orivaldo Prado'],
])('%s', (_, query, first, second) => {
  expect(names(benchOf(second, first, 'Otto Prado'), { query })).toEqual([first, second]);
});

test('a loose guess needs the rest of the name, and is not made once the name is found', () => {
  const bench = benchOf('Orivaldo Prado', 'Orivaldo Reis');
  expect(names(bench, { query: 'osvaldo' })).toEqual([]);
  expect(names(bench, { query: 'osvaldo prado' })).toEqual(['Orivaldo Prado']);
  bench.add('Osvaldo Prado');
  expect(names(bench, { query: 'osvaldo prado' })).toEqual(['Osvaldo Prado']);
});

test('"acm" lists only the guest from Acme', () => {
  const bench = benchOf('Ana Campos', 'Ahmed Cam', 'Alma Macedo', 'Achmed Acácio');
  const field = { id: bench.newId(), label: 'Company', kind: 'text', options: [] };
  bench.apply([{ kind: 'field.add', field }]);
  bench.add('Otto', { values: { [field.id]: 'Acme' } });
  expect(names(bench, { query: 'acm' })).toEqual(['Otto']);
  expect(marked(bench, 'otto acm')).toEqual(['custom: [Acm]e', 'name: [Otto]']);
});

test.each([
  ['lia', ['name: [Lia]']],
  ['lia davila', ['name: [Lia]', "name: José [D'Ávila] Gonçalves"]],
  ['gonsalves ze', ["name: [José] D'Ávila [Gonçalves]"]],
  ['seu jose avi', ["name: [José] D'[Ávi]la Gonçalves"]],
  ['josegoncalves', ["name: [José] D'Ávila [Gonçalves]"]],
  ['jose maria goncalves', ["name: [José] D'Ávila [Gonçalves]"]],
  ['(051) 99180-4057', ['phone: +55[51991804057]']],
  ['mesa 04', ['table: [4]']],
  ['??', ['notes: Vegan[??]']],
])('a row shows what "%s" matched', (query, expected) => {
  const bench = new ListBench();
  bench.add("José D'Ávila Gonçalves", { phone: '+5551991804057', table: '4', notes: 'Vegan??' }, [{ name: 'Lia' }]);
  expect(marked(bench, query)).toEqual(expected);
});

test('a table filter shows only those who sit there, and counts the matches it hides', () => {
  const bench = new ListBench();
  bench.add('Paulo Reis', { table: '5', group: 'Noivo' }, [{ name: 'Lia Reis', table: '3' }]);
  bench.add('Otto Reis', { table: '5', group: 'Amigos' });
  const found = findGuests(bench.list, { query: 'reis', table: 'Mesa 03' });
  expect([found.length, found.hiddenByFilters]).toEqual([1, 1]);
  expect(found.rowAt(0).people.map(({ name }) => name)).toEqual(['Lia Reis']);
  expect(groupsInUse(bench.list)).toEqual(['Amigos', 'Noivo']);
  expect(names(bench, { group: 'Noivo' })).toEqual(['Paulo Reis']);
});

test.each([
  [{ query: 'eduardo silva', status: 'present' }, 'hidden'],
  [{ query: 'eduardo silva', status: 'not_arrived' }, 'Eduardo Silva'],
  [{ query: 'silva', status: 'present' }, 'Lia Silva'],
  [{ query: 'silva' }, 'nobody singled out'],
  [{ query: 'gloria neves', table: '23' }, 'hidden'],
  [{ query: 'gloria neves', table: '43' }, 'Glória Neves'],
  [{ query: 'rui silva', status: 'present' }, 'hidden'],
  [{ query: 'rui silva', rsvp: 'declined' }, 'Rui'],
  [{ query: 'mesa 43', status: 'present' }, 'hidden'],
  [{ query: 'mesa 23', status: 'present' }, 'Lia Silva'],
  [{ query: 'vegan', status: 'present' }, 'Lia Silva'],
  [{ query: 'eduardo vegan', status: 'present' }, 'hidden'],
  [{ query: 'helena' }, 'Glória Neves'],
  [{ query: 'rita', status: 'not_arrived' }, 'hidden'],
  [{ query: 'silva', status: 'present', rsvp: 'declined' }, 'hidden'],
  [{ rsvp: 'declined' }, 'Rui'],
])('one person meets the search and the filters together: %o gives %s', (search, expected) => {
  const bench = new ListBench();
  const { companions } = bench.add('Eduardo Silva', { table: '23', notes: 'Vegan' }, [
    { name: 'Lia Silva' },
    { name: 'Glória Neves', table: '43', authorisedBy: 'Helena' },
    { name: 'Rui', rsvp: 'declined' },
  ]);
  bench.apply([{ kind: 'attendance', personId: companions[0].id, action: 'in' }], receptionist);
  const found = findGuests(bench.list, search);
  const shown = found.hiddenByFilters ? 'hidden' : (found.rowAt(0).sought?.name ?? 'nobody singled out');
  expect(shown).toBe(expected);
});

test('namesakes and similar names are known before a walk-in is saved', () => {
  const bench = benchOf('Tiago Sousa');
  const [thiago, otto] = [bench.add('Thiago Souza'), bench.add('Otto', { notes: 'Tiago Sousa' })];
  bench.add('ÓTTO');
  expect([thiago, otto].map((party) => hasNamesake(bench.list, party))).toEqual([false, true]);
  expect(similarNames(bench.list, 'Tiago Sousa').map(({ person }) => person.name)).toEqual([
    'Tiago Sousa',
    'Thiago Souza',
  ]);
});
