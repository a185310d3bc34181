import { read as readBook } from '@e965/xlsx';
import { bands, charges, fold, HostFinder, languages, propertyNames, rsvps, tableLabel } from '@guestlist/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { outline, read } from '../lists/outline';
import { exportList, exportTemplate } from './export-list';

const TRAPS = [
  `=1+1|+5551999990000|-2|@SUM(A1)|'=x|''|'tis|007|1/2|1E5|-|n/a|null|"|a"b|a,"b|sep=;|__proto__`,
  'Lia e Rui|Carla +2|TOTAL|Nome|Name|Mesa 3:|Person ID|Phone|Lista de espera|Acompanhante|x\n[01/02/2027, 10:00] Lia: oi',
  'a;b,c\td|a\r\nb|a\rb|a\n\nb|a\r\r\nb|a  b|_x000D_|<b>&amp;</b>|a\u0001b|Conceição 🎉',
].flatMap((traps) => traps.split('|'));
const text = (length) =>
  fc
    .oneof(fc.constantFrom(...TRAPS), fc.string({ unit: 'binary', maxLength: 12 }), fc.string({ maxLength: 12 }))
    .map((value) => value.replaceAll('\0', '').trim())
    .filter((value) => value !== '' && value.length <= length);
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined });
const person = {
  table: maybe(text(40).map(tableLabel)),
  rsvp: fc.constantFrom(...rsvps),
  band: fc.constantFrom(...bands),
  charge: maybe(fc.constantFrom(...charges)),
  authorisedBy: maybe(text(120)),
  cells: fc.array(maybe(text(2000)), { minLength: 3, maxLength: 3 }),
};
const hosts = ['=1+1', 'Ana Lima', 'ana lima'].map((name, index) => ({ id: `host ${index}`, name }));
const guest = {
  ...person,
  name: text(120),
  email: fc.option(fc.constantFrom('lia@example.com', "+o'neil@mail.example.org"), { nil: undefined }),
  phone: maybe(fc.constantFrom('+5551999990000', '+12015550123', '+51912345678', '+555133334444')),
  notes: maybe(text(5000)),
  label: maybe(text(120)),
  group: maybe(text(120)),
  hostId: maybe(fc.constantFrom(...hosts.map(({ id }) => id))),
  vip: maybe(fc.constant(true)),
  waiting: maybe(fc.constant(true)),
};
const party = fc.record({
  ...guest,
  companions: fc.array(fc.record({ ...person, name: maybe(text(120)) }), { maxLength: 3 }),
});
const field = fc.record({ label: text(40), private: maybe(fc.constant(true)) });
const fields = fc.uniqueArray(field, { maxLength: 3, selector: ({ label }) => fold(label) });

const idOf = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const valuesOf = (cells, keys) =>
  Object.fromEntries(keys.flatMap((key, index) => (cells[index] ? [[key, cells[index]]] : [])));

test('the round trip covers every property', () => {
  expect(Object.keys(guest)).toEqual(expect.arrayContaining(propertyNames));
});

describe.each(['xlsx', 'csv'])('.%s', (format) => {
  test('importing an export gives the same list', async () => {
    const lists = [fc.array(party, { minLength: 1, maxLength: 5 }), fields, fc.constantFrom(...languages)];
    const property = fc.asyncProperty(...lists, async (drafts, labels, language) => {
      const ids = labels.map((_, index) => idOf(900 + index));
      let next = 0;
      const stored = ({ cells, ...rest }) => ({ ...rest, id: idOf(next++), values: valuesOf(cells, ids) });
      const parties = drafts.map((draft) => ({ ...stored(draft), companions: draft.companions.map(stored) }));
      const file = await exportList(parties, {
        format,
        language,
        hosts,
        fields: labels.map((each, index) => ({ ...each, id: ids[index] })),
      });

      const reading = await read(file);
      expect(reading.fields.map(({ label, private: hidden }) => ({ label, private: hidden }))).toEqual(labels);
      const back = ({ personId, values = {}, row: _row, sheet: _sheet, partyId: _partyId, hostName, ...rest }) => ({
        ...rest,
        hostId: hostName && new HostFinder({ hosts }).find(hostName),
        id: personId,
        values: valuesOf(
          reading.fields.map(({ key }) => values[key]),
          ids,
        ),
      });
      expect(reading.parties.map((each) => ({ ...back(each), companions: each.companions.map(back) }))).toEqual(
        parties,
      );
      expect(reading.warnings).toEqual([]);
    });
    await fc.assert(property, { seed: 5, numRuns: 150 });
  });

  const adult = { rsvp: 'none', band: 'adult', values: {} };
  const lia = {
    ...adult,
    id: idOf(1),
    name: '=1+1',
    phone: '+5551999990000',
    companions: [
      { ...adult, id: idOf(2), name: 'Inês' },
      { ...adult, id: idOf(3) },
      { ...adult, id: idOf(4), name: 'Gone', deletedAt: 1 },
    ],
  };
  const options = { format, language: 'pt-BR', fields: [] };

  test('a spreadsheet program finds accents, text and no formula', async () => {
    const sheet = Object.values(readBook(await exportList([lia], options)).Sheets)[0];
    const guard = format === 'csv' ? "'" : '';
    expect([sheet.A2, sheet.C2, sheet.A3].map(({ t, v, f }) => [t, v, f])).toEqual([
      ['s', `${guard}=1+1`, undefined],
      ['s', `${guard}+5551999990000`, undefined],
      ['s', 'Inês', undefined],
    ]);
    expect(sheet.A5).toBeUndefined();
  });

  test('a filter that leaves the guest out still gives one party', async () => {
    const reading = await read(await exportList([lia], { ...options, personIds: new Set([idOf(2), idOf(3)]) }));
    expect(outline(reading)).toEqual(['Inês +5551999990000 none / ?']);
    expect(reading.parties[0]).toMatchObject({ partyId: idOf(1), personId: idOf(2) });
  });

  test('every column of the template is understood', async () => {
    const { sheets } = await read(await exportTemplate(options));
    expect(sheets[0].columns.map(({ meaning }) => meaning)).toEqual([
      'name',
      'companions',
      'phone',
      'table',
      'group',
      'notes',
    ]);
  });
});

test('rows added to an export by hand are read as any other list', async () => {
  const guest = { id: idOf(1), name: 'Lia Prado', rsvp: 'confirmed', band: 'adult', values: {}, companions: [] };
  const file = await exportList([guest], { format: 'csv', language: 'en', fields: [] });
  const reading = await read(Buffer.concat([file, Buffer.from('Davi Luz +1\r\nRui Vale,Lia Prado\r\n')]));
  expect(outline(reading)).toEqual(['Lia Prado confirmed / Rui Vale none', 'Davi Luz / ?']);
});
