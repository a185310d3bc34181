import type { Correction } from '@guestlist/domain';
import { isListHeading, startsLikeAPerson } from '../words/people-words';
import { containing, shareOf, wordsOf } from '../words/words';
import { countIn, hasKnownName, mayBeName } from './columns/shapes';
import { Decider, type CorrectionOf, type Decision } from './decider';
import { scoreHeader } from './headers/header-row';
import { NOT_GUESTS } from './headers/header-words';
import type { Draft, SheetProposer } from './sheet-proposer';

const SET_ASIDE = containing(`exemplo, example, ejemplo, sample, antig[ao], old, backup, rascunho, draft, removidos,
  excluidos, cortados, removed, espera, waitlist, config\\w*, dashboard, ajuda, help, readme, leia me,
  hotels?, hoteis, hoteles, hospedagem, cardapio, menu`);

const TRADE =
  containing(`buffet, bufe, cater\\w+, dj, banda?, foto\\w*, photo\\w*, video\\w*, filmagem, florist\\w*, flowers,
  floricultura, decor\\w+, cerimonial\\w*, planner, venue, salao, bolo, cake, baker\\w*, doces, maquiagem, makeup, bartender`);

export interface ProposedSheet {
  proposer: SheetProposer;
  draft: Draft;
}

function hasNameHeader({ layout, surveys }: Draft): boolean {
  return layout.exported || surveys.some(({ name }) => name?.clue.kind === 'name' || name?.clue.kind === 'firstName');
}

/** Points for a sheet holding guests, whatever the other sheets hold. */
function guestPoints({ proposer: { grid }, draft }: ProposedSheet): number {
  const [table] = draft.surveys;
  if (!table) return grid.hidden ? -5 : 5;
  const { name, columns } = table;
  if (!name?.values.length) return -20;
  const title = wordsOf(grid.name);
  // A planner's workbook lists its suppliers with names and phones too.
  const listsTrades = columns.some((column) => column.share((value) => TRADE.test(wordsOf(value))) >= 0.5);
  // "Nome" and "Qtd" also head a shopping list, whose counts are too large for parties.
  const countsThings = columns.some(
    (column) => column.clue.kind === 'partySize' && column.share((value) => (countIn(value) ?? 0) > 12) >= 0.5,
  );
  const isOther = NOT_GUESTS.test(title) || SET_ASIDE.test(title) || listsTrades || countsThings;
  const people =
    Math.min(1, 2 * name.share(startsLikeAPerson) + name.share(hasKnownName)) * 3.5 - 4 * (1 - name.share(mayBeName));
  const things = scoreHeader(grid.rows[draft.layout.headerRow - 1] ?? []).listsThings;
  return (
    people -
    2 +
    (hasNameHeader(draft) ? 2.5 : 0) +
    (isListHeading(grid.name) ? 2.5 : 0) -
    (isOther ? 7 : 0) -
    (things ? 3 : 0) -
    (grid.hidden ? 12 : 0)
  );
}

function namesIn({ proposer, draft }: ProposedSheet): string[] {
  return proposer
    .tryOut(draft)
    .parties.flatMap((party) => [party, ...party.companions].flatMap(({ name }) => (name ? wordsOf(name) : [])));
}

/** The sheets that hold guests: not hidden, not about other things, and not the same people arranged another way. */
export function chooseSheets(
  sheets: ProposedSheet[],
  corrections: Correction[],
): Map<ProposedSheet, { used: boolean; decisions: Decision[] }> {
  const choices = new Map<ProposedSheet, { used: boolean; decisions: Decision[] }>();
  const seen = new Set<string>();
  const ranked = sheets
    .map((sheet) => {
      const points = sheets.length === 1 ? 9 : guestPoints(sheet);
      return {
        sheet,
        points,
        names: sheets.length > 1 && points > -9 ? namesIn(sheet) : [],
        tier: points > 0 ? 1 + Number(hasNameHeader(sheet.draft)) : points,
      };
    })
    .sort((a, b) => b.tier - a.tier || b.names.length - a.names.length);
  for (const [place, { sheet, points, names }] of ranked.entries()) {
    const { name, hidden } = sheet.proposer.grid;
    const known = names.filter((each) => seen.has(each)).length;
    // Both families have an Ana, so first names must nearly all agree.
    const enough = shareOf(names, (each) => each.includes(' ')) > 0.5 ? 0.5 : 0.8;
    let score = points;
    if (place === 0 && (sheets.length === 1 || (!hidden && points > -9))) score = 9;
    else if (known > 0 && known >= enough * Math.min(names.length, seen.size))
      score = Math.min(points, known < names.length * 0.8 ? -1 : -4);
    // More people on another sheet may be more guests, or last year's.
    else if (!isListHeading(name)) score = Math.min(points, 1);
    const decider = new Decider(name, corrections);
    const said = (used: boolean): CorrectionOf<'sheet'> => ({ kind: 'sheet', sheet: name, used });
    const { used } = decider.choose(
      { code: 'sheet', value: name },
      { correction: said(false), score: 0 },
      { correction: said(true), score },
    );
    if (used) for (const each of names) seen.add(each);
    choices.set(sheet, { used, decisions: decider.decisions });
  }
  return choices;
}
