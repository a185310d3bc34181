import { expect, test } from 'vitest';
import { cellsIn } from './clipboard-cells';

test.each([
  ['', [['']]],
  [
    '5\t\r\n\t7\r\n',
    [
      ['5', ''],
      ['', '7'],
    ],
  ],
  ['"Tia" Maria\nJoão "Jão"\n', [['"Tia" Maria'], ['João "Jão"']]],
  ['"Zé\nAna', [['"Zé'], ['Ana']]],
  [
    '"Tia" Maria\t"sem glúten\nsem ""leite"""\nAna\t',
    [
      ['"Tia" Maria', 'sem glúten\nsem "leite"'],
      ['Ana', ''],
    ],
  ],
])('%j is read cell by cell', (copied, cells) => {
  expect(cellsIn(copied)).toEqual(cells);
});
