import { fromSearch } from './from-search';

test.each([
  ['joaquim de souza', 'Joaquim de Souza', ''],
  ['(21) 99876-5432', '', '(21) 99876-5432'],
  ['21998765432', '', '21998765432'],
  ['ana +55 21 99876-5432', 'Ana', '+55 21 99876-5432'],
  ['5432', '', ''],
  ['mesa 4', '', ''],
  ['3m do brasil', '3m do Brasil', ''],
])('a search for "%s" starts a walk-in named "%s" with the phone "%s"', (typed, name, phone) => {
  expect(fromSearch(typed)).toEqual({ name, phone });
});
