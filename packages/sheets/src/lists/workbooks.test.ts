import { expect, test } from 'vitest';
import { outline, read, workbook } from './outline';

const guests = { rows: [['Nome', 'Celular'], ['Iara Melo', 85988880001], ['Davi Luz']] };

test.each(['xlsx', 'xls'])('leaves out hidden sheets, copies and other matters in .%s', async (type) => {
  const reading = await read(
    workbook(
      {
        Instruções: { rows: [['Como usar'], ['Preencha a aba ao lado']] },
        Lista: guests,
        'Por mesa': {
          rows: [
            ['Mesa', 'Nome'],
            [1, 'Davi Luz'],
          ],
        },
        Fornecedores: {
          rows: [
            ['Nome', 'Telefone'],
            ['Otto Weiss', 85988880003],
          ],
        },
        Cortes: { rows: [['Nome'], ['Nair Pontes']], hidden: true },
      },
      type,
    ),
  );
  expect(outline(reading)).toEqual(['Iara Melo +5585988880001', 'Davi Luz']);
  expect(reading.warnings.map(({ code }) => code)).toEqual([
    'sheet_skipped',
    'sheet_skipped',
    'sheet_skipped',
    'sheet_hidden',
  ]);
});

test('takes tables from the names of sheets', async () => {
  const file = workbook({ 'Mesa 1': { rows: [['Iara Melo'], ['Otto Weiss']] }, 'Mesa 2': { rows: [['Zuleica Luz']] } });
  expect(outline(await read(file))).toEqual(['Iara Melo #1', 'Otto Weiss #1', 'Zuleica Luz #2']);
});

test.each(['xlsx', 'xls', 'ods'])('a merged phone makes a party and a merged table does not, in .%s', async (type) => {
  const rows = [
    ['Mesa', 'Nome', 'Telefone'],
    [7, 'Iara Melo', 85988880001],
    [null, 'Ciro Melo'],
    [null, 'Davi Luz'],
  ];
  const file = workbook({ Lista: { rows, merges: ['A2:A4', 'C2:C3'] } }, type);
  expect(outline(await read(file))).toEqual(['Iara Melo +5585988880001 #7 / Ciro Melo', 'Davi Luz #7']);
});

test('reads a header of two rows, away from the corner', async () => {
  const rows = [
    [],
    [null, 'Convidado', null, 'Acompanhante'],
    [null, 'Nome', 'Celular', 'Nome', 'Idade'],
    [null, 'Iara Melo', 85988880001, 'Nina Melo', 6],
  ];
  const reading = await read(workbook({ Lista: { rows, merges: ['B2:C2', 'D2:E2'] } }));
  expect(outline(reading)).toEqual(['Iara Melo +5585988880001 / Nina Melo child']);
  expect(reading.parties[0].row).toBe(4);
});

test('reads a guest merged beside their companions, under a merged heading', async () => {
  const rows = [
    ['Convidado', 'Acompanhante'],
    ['Turma do Pedal'],
    ['Iara Melo', 'Ciro Melo'],
    [null, 'Nina Melo'],
    ['Davi Luz'],
  ];
  const reading = await read(workbook({ Lista: { rows, merges: ['A2:B2', 'A3:A4'] } }));
  expect(outline(reading)).toEqual(['Iara Melo / Ciro Melo / Nina Melo', 'Davi Luz']);
  expect(reading.parties[1].group).toBe('Turma do Pedal');
});

test.each(['xlsx', 'xls', 'ods'])('keeps dates and the zeros of a format in .%s', async (type) => {
  const rows = [
    ['Nome', 'Nascimento', 'Crachá nº'],
    ['Iara Melo', new Date('1990-03-04T00:00Z'), { t: 'n', v: 42, z: '00000' }],
  ];
  const { parties } = await read(workbook({ Lista: { rows } }, type));
  expect(Object.values(parties[0].values)).toEqual(['1990-03-04', '00042']);
});

test('reads a web page saved as a workbook', async () => {
  const page =
    '<html><table><tr><th>Nome</th><th>Fone</th></tr><tr><td>Inês Sá</td><td>085988880001</td></tr></table></html>';
  expect(outline(await read(page))).toEqual(['Inês Sá +5585988880001']);
});

test('leaves out a shopping list that has the same headers as the guests', async () => {
  const header = ['Nome', 'Qtd'];
  const book = workbook({ Festa: { rows: [header, ['Tainá Urso', 2]] }, Bar: { rows: [header, ['Cerveja', 120]] } });
  expect(outline(await read(book))).toEqual(['Tainá Urso / ?']);
});
