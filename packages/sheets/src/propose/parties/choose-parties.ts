import type { ColumnLayout, PartyRule, RowLayout, SeatRule } from '@guestlist/domain';
import { isSide } from '../../words/people-words';
import { shareOf } from '../../words/words';
import { countIn } from '../columns/shapes';
import type { CorrectionOf, Decider, Option } from '../decider';
import { HALF_OF_A_COUPLE, SURELY_COMPANION } from '../headers/header-words';
import type { Survey } from '../survey';
import { partyRulesFor, type ScoredRule } from './party-rules';

/** A column with one of these meanings may make parties as well. */
const MAY_JOIN = /^(?:field|ignore|group|label|household|companionOf|companions|name|lastName|standInName)$/;

/** Settles how rows make parties, and marks the column that says so. */
export function chooseParties(table: Survey, columns: ColumnLayout[], decider: Decider): PartyRule {
  const pins = new Map(decider.pinned('column').map((pin) => [pin.column, pin.meaning]));
  const layoutOf = (rule: PartyRule): ColumnLayout | undefined => columns.find(({ index }) => index === rule.column);
  const found = table.once(partyRulesFor, () => partyRulesFor(table));
  const said = columns.find(
    ({ index, meaning }) => pins.has(index) && (meaning === 'household' || meaning === 'companionOf'),
  );
  const plain: ScoredRule = {
    rule: said ? { by: said.meaning === 'household' ? 'key' : 'link', column: said.index } : { by: 'row' },
    score: 0,
  };
  const rules = found.filter(({ rule }) => {
    if (said) return rule.column === said.index;
    const meaning = layoutOf(rule)?.meaning ?? 'field';
    if (pins.has(rule.column ?? -1) && /^(?:field|ignore|group)$/.test(meaning)) return false;
    return MAY_JOIN.test(meaning) || rule.ids !== undefined || (rule.by === 'opener' && meaning === 'partySize');
  });
  const option = ({ rule, score }: ScoredRule): Option<CorrectionOf<'parties'>> => ({
    correction: { kind: 'parties', sheet: decider.sheet, rule },
    score,
  });
  const top = rules.toSorted((a, b) => b.score - a.score)[0];
  const { rule } = decider.choose(
    { code: 'parties', column: top && layoutOf(top.rule)?.header },
    option(plain),
    ...rules.map(option),
  );
  const column = layoutOf(rule);
  const profile = table.at(rule.column ?? -1);
  const namesOnlyRows =
    rule.by === 'link' && profile && table.beside(profile).listed === 1 && profile.clue.kind !== 'companions';
  if (
    column &&
    !pins.has(column.index) &&
    (/^(?:field|ignore|group)$/.test(column.meaning) ||
      rule.ids !== undefined ||
      (column.meaning === 'companions' && (rule.by !== 'link' || namesOnlyRows)))
  ) {
    column.meaning =
      rule.by === 'link' ||
      rule.by === 'follower' ||
      /^(?:sim|s[ií]|yes|true|[xys])$/i.test(table.at(column.index)?.values[0] ?? '')
        ? 'companionOf'
        : 'household';
    delete column.person;
    if (rule.by === 'link') decider.overrule(column.index);
  }
  return rule;
}

/** Rows that start a party although the rule, or their lack of a guest, would join them to another. */
export function loneRows(table: Survey, columns: ColumnLayout[], { by, column = -1 }: PartyRule): RowLayout[] {
  // Among families, "Amigos" is nobody's household.
  const sides = by === 'key' ? (table.at(column)?.share(isSide) ?? 0) : 0;
  const isMixed = sides >= 0.25 && sides <= 0.75;
  const partner = columns.find(({ meaning }) => meaning === 'companions');
  const mayComeAlone = partner && !SURELY_COMPANION.test(table.at(partner.index)?.clue.words ?? '');
  if (!isMixed && !mayComeAlone) return [];
  const phoneAt = columns.find(({ meaning }) => meaning === 'phone')?.index ?? -1;
  const isHalf = HALF_OF_A_COUPLE.test(table.name?.clue.words ?? '');
  return table.sorted.guests
    .filter(({ cells }, place, rows) => {
      if (isMixed && isSide(cells[column] ?? '')) return true;
      // Beside an empty name, one half of a couple, or someone with a phone of their own, is a guest.
      const hasOwnPhone = Boolean(cells[phoneAt]) && cells[phoneAt] !== rows[place - 1]?.cells[phoneAt];
      return mayComeAlone && !cells[table.name?.index ?? -1] && cells[partner.index] && (isHalf || hasOwnPhone);
    })
    .map(({ number }) => ({ row: number, role: 'guest' }));
}

export function chooseSeats(table: Survey, columns: ColumnLayout[], parties: PartyRule, decider: Decider): SeatRule {
  const count =
    columns.find(({ meaning }) => meaning === 'partySize') ??
    columns.find(({ meaning }) => /^(?:adults|companionCount|children)$/.test(meaning));
  const option = (rule: SeatRule, score: number): Option<CorrectionOf<'seats'>> => ({
    correction: { kind: 'seats', sheet: decider.sheet, rule },
    score,
  });
  const others = [];
  if (count && (parties.by !== 'row' || table.rows.some(({ merged }) => merged)))
    others.push(option('party', count.meaning === 'companionCount' ? -0.5 : 1));
  else if (count?.meaning === 'partySize' && repeatsOnEachMember(table.at(count.index)?.cells ?? []))
    others.push(option('names', 1));
  return decider.choose({ code: 'seats', column: count?.header }, option('row', 0), ...others).rule;
}

/** A 3 on three rows running, then a 2 on two: everyone has a row, and each row has the size of its party. */
function repeatsOnEachMember(cells: string[]): boolean {
  const runs: { size: number; rows: number }[] = [];
  for (const [place, cell] of cells.entries()) {
    const run = runs.at(-1);
    if (run && cell === cells[place - 1]) run.rows += 1;
    else runs.push({ size: countIn(cell) ?? 0, rows: 1 });
  }
  const several = runs.filter(({ size }) => size > 1);
  return several.length > 2 && shareOf(several, ({ size, rows }) => rows % size === 0) >= 0.8;
}
