import { expect, test } from 'vitest';
import { outline, read } from './outline';

test.each([
  [
    'a table and its people on one line',
    'BR',
    `Mesa 1: Aldo Reis, Bete Reis, Ciro Vaz
    Mesa 2: Dora Paz e Enzo Luz`,
    ['Aldo Reis #1 / Bete Reis / Ciro Vaz', 'Dora Paz #2 / Enzo Luz'],
  ],
  [
    'recipients copied from an e-mail',
    'US',
    `Vic Alden <vic@x.com>; Wren Boyd <w@x.com>; Xan Cole <x@x.com>`,
    ['Vic Alden', 'Wren Boyd', 'Xan Cole'],
  ],
  [
    'a wife and a son marked under the guest',
    'BR',
    `Nome,Telefone,Mesa
    Aldo Reis,51988771001,1
      Bete Reis (esposa),,1
      Caio Reis (filho),,1
    Dora Paz,51988771002,2
    Acompanhante,,2`,
    ['Aldo Reis +5551988771001 #1 / Bete Reis / Caio Reis', 'Dora Paz +5551988771002 #2 / ?'],
  ],
  [
    'a legend under the list',
    'US',
    `Name,Phone
    Vic Alden,2015551001
    Wren Boyd,2015551002
    ,
    Still need addresses for:,
    Xan Cole,
    ,
    * = needs hotel,
    Updated 3/2 by Mom,`,
    ['Vic Alden +12015551001', 'Wren Boyd +12015551002', 'Xan Cole'],
  ],
])('reads %s', async (_, country, list, parties) => {
  expect(outline(await read(list, country))).toEqual(parties);
});
