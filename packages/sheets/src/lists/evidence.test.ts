import { expect, test } from 'vitest';
import { outline, read } from './outline';

test.each([
  [
    'a family beside its members',
    'nombre;personas;integrantes\nFamilia Olmo;2;Ana Olmo, Iker Olmo\nEva Sol y Tito;2;Eva Sol, Tito\nChon;1;Chon',
    ['Ana Olmo / Iker Olmo', 'Eva Sol / Tito', 'Chon'],
  ],
  [
    'a column that was copied',
    'full name,Group,full name\nAna Olmo,VIP,Ana Olmo\nRui Sol,VIP,Rui Sol',
    ['Ana Olmo', 'Rui Sol'],
  ],
  [
    'spare codes under the list',
    'party code,name\nVLAAB,Ana Olmo\nVLAAB,Rui Olmo\nVLKQC,Eva Sol\nVLTDP,\nVLKDH,',
    ['Ana Olmo / Rui Olmo', 'Eva Sol'],
  ],
  [
    'a companion with a namesake among the guests',
    'Name,People,Companions\nAna Olmo,2,Eva Sol\nEva Sol,1,\nRui Paz,2,Bia Paz\nIvo Luz,2,Lia Luz',
    ['Ana Olmo / Eva Sol', 'Eva Sol', 'Rui Paz / Bia Paz', 'Ivo Luz / Lia Luz'],
  ],
  [
    'a companion who has a row too',
    'Name,Plus one\nAna Olmo,Rui Olmo\nRui Olmo,Ana Olmo\nEva Sol,Bia Paz',
    ['Ana Olmo / Rui Olmo', 'Eva Sol / Bia Paz'],
  ],
  [
    'numbered couples',
    'Quién,Relación\nEva,\nAna,Pareja 1\nIker,Pareja 1\nPilar,Pareja 2\nBlas,Pareja 2',
    ['Eva', 'Ana / Iker', 'Pilar / Blas'],
  ],
  [
    'a comment under the header',
    'household,party_size\n# NOTE: some use nicknames (Mom,Dad,Uncle)\nAna Sol,2',
    ['Ana Sol / ?'],
  ],
  ['a plus one on a row further down', 'Name\nAna Sol\nRui Paz\nAna Sol Plus 1', ['Ana Sol / ?', 'Rui Paz']],
  ['a firm', 'Convidado\nMOINHOS AURORA S/A\nEva Sol', ['MOINHOS AURORA S/A', 'Eva Sol']],
  [
    "the party's size on each member's row",
    'Name,Party size\nAna,2\nRui,2\nEva,1\nIvo,3\nLia,3\nBia,3\nAda,2\nNino,2',
    ['Ana', 'Rui', 'Eva', 'Ivo', 'Lia', 'Bia', 'Ada', 'Nino'],
  ],
  [
    'a count above the rows that it counts',
    'Nome,Qtd\nAna,2\nRui,\nEva,1\nIvo,3\nLia,\nBia,',
    ['Ana / Rui', 'Eva', 'Ivo / Lia / Bia'],
  ],
  [
    'a remark among counts',
    'Nome,Acompanhantes\nAna,uns 2\nRui,0\nEva,0\nIvo,0\nLia,1E+00\nAda,0\nBia,0\nLeo,0\nTom,0\nSam,0',
    ['Ana', 'Rui', 'Eva', 'Ivo', 'Lia / ?', 'Ada', 'Bia', 'Leo', 'Tom', 'Sam'],
  ],
])('reads %s', async (_, list, parties) => {
  expect(outline(await read(list))).toEqual(parties);
});

test('many bare numbers that are spread like the sizes of parties are counts, and are asked about', async () => {
  const listOf = (numbers) =>
    Array.from({ length: 32 }, (_, row) => `Ana ${'Sol'.padEnd(row + 3, 'a')};${numbers[row % 8]}`).join('\n');
  expect(await read(listOf([2, 1, 2, 3, 1, 2, 4, 2]))).toMatchObject({ people: 68, sure: false });
  expect(await read(listOf([2, 1, 4, 3, 1, 2, 4, 3]))).toMatchObject({ people: 32, sure: false });
});
