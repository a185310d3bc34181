import { withMeaning } from './columns/column';
import { NOT_GUESTS } from './columns/header-words';
import { headCount, type SheetReading } from './read-sheet';
import { startsWithGivenName } from './words/known-names';
import { isListHeading } from './words/people-words';
import { containing, shareOf, wordsOf } from './words/words';

const SET_ASIDE = containing(`exemplo, example, ejemplo, sample, antig[ao], old, backup, rascunho, draft, removidos,
  excluidos, cortados, removed, espera, waitlist, config\\w*, dashboard, ajuda, help, readme, leia me,
  hotels?, hoteis, hoteles, hospedagem, cardapio, menu`);

const TRADE =
  containing(`buffet, bufe, cater\\w+, dj, banda?, foto\\w*, photo\\w*, video\\w*, filmagem, florist\\w*, flowers,
  floricultura, decor\\w+, cerimonial\\w*, planner, venue, salao, bolo, cake, baker\\w*, doces, maquiagem, makeup, bartender`);

function namesIn({ parties }: SheetReading): string[] {
  return parties.flatMap((party) => [party, ...party.companions].flatMap(({ name }) => (name ? wordsOf(name) : [])));
}

function namesPeople({ parties }: SheetReading): boolean {
  return shareOf(parties, ({ name }) => startsWithGivenName(name)) >= 0.25;
}

function hasNameHeader({ columns }: SheetReading): boolean {
  return withMeaning(columns, 'name', 'firstName').some(({ clue }) => clue.kind !== 'unknown' && clue.kind !== 'group');
}

/** A planner's workbook lists its suppliers with names and phones too. */
function listsTrades({ columns }: SheetReading): boolean {
  return withMeaning(columns, 'name', 'field', 'group').some(
    ({ values }) => shareOf(values, (value) => TRADE.test(wordsOf(value))) >= 0.5,
  );
}

/** The sheets that hold guests: not hidden, not about other things, and not the same people arranged another way. */
export function chooseSheets(sheets: SheetReading[]): Set<SheetReading> {
  const filled = sheets.filter(({ hidden, parties }) => !hidden && parties.length > 0);
  const visible = filled.filter(({ listsThings }) => !listsThings);
  // A column of gifts or a summary makes a guest list look like a list of things.
  if (visible.length === 0)
    return new Set(filled.filter((sheet) => namesPeople(sheet) && !listsTrades(sheet)).slice(0, 1));
  if (visible.length === 1) return new Set(visible);
  const likely = visible.filter((sheet) => {
    const title = wordsOf(sheet.name);
    if (NOT_GUESTS.test(title) || SET_ASIDE.test(title) || listsTrades(sheet)) return false;
    // "Nome" and "Qtd" also head a shopping list, whose counts are too large for parties.
    const countsParties = shareOf(sheet.parties, ({ companions }) => companions.length < 12) > 0.5;
    return (hasNameHeader(sheet) && countsParties) || namesPeople(sheet) || isListHeading(sheet.name);
  });
  const used = new Set<SheetReading>();
  const seen = new Set<string>();
  const largestFirst = (likely.length > 0 ? likely : visible.slice(0, 1)).toSorted(
    (a, b) => headCount(b.parties) - headCount(a.parties),
  );
  for (const sheet of largestFirst) {
    const names = namesIn(sheet);
    // Both families have an Ana, so first names must nearly all agree.
    const enough = shareOf(names, (name) => name.includes(' ')) > 0.5 ? 0.6 : 0.9;
    if (shareOf(names, (name) => seen.has(name)) >= enough) continue;
    used.add(sheet);
    for (const name of names) seen.add(name);
  }
  return used;
}
