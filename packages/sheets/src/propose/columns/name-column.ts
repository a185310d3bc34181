import { startsWithGivenName } from '../../words/known-names';
import { isListHeading, isNamedFamily, startsLikeAPerson, surnameOf } from '../../words/people-words';
import { shareOf } from '../../words/words';
import type { CorrectionOf, Decider, Option } from '../decider';
import { HALF_OF_A_COUPLE, NAME } from '../headers/header-words';
import { headerWords } from '../headers/read-header';
import { besideNames } from './beside-names';
import type { Profile } from './profile';
import { hasKnownName, hasShapeOfFullName, isPacked, mayBeName } from './shapes';

/** How much a column's values alone look like the names of different people: up to about 4. */
export function looksLikePeople(column: Profile): number {
  const known = Math.min(1, 2 * column.share(startsLikeAPerson)) + Math.min(1, 2 * column.share(hasKnownName));
  // First names repeat in a long list, but not as often as a host's or a town's.
  const variety = Math.min(1, column.variety / (column.values.length > 60 ? 0.6 : 0.9));
  return (
    known +
    column.share(hasShapeOfFullName) / 2 +
    3 * variety -
    1.5 -
    8 * Math.max(0, 0.85 - column.share(mayBeName)) -
    column.share(isNamedFamily)
  );
}

function headerPoints(column: Profile, halves: Profile[]): number {
  const { clue } = column;
  if (HALF_OF_A_COUPLE.test(clue.words)) return column === halves[0] && halves.length > 1 ? 5 : -2;
  if (clue.standIn) return 0.5;
  if (clue.slot) return -3;
  const name = clue.rank < 2 ? 1.5 : 4 + clue.rank / 4;
  const otherwise = NAME.test(clue.words) ? -1.5 : -3;
  return column.hint(
    {
      name,
      firstName: 4.4 + clue.rank / 4,
      none: 0,
      unknown: 0,
      maybePhone: 0,
      label: 0.5,
      invitation: 0,
      family: 0,
      partySize: 0,
      adults: 0.5,
      lastName: -0.5,
      group: -1,
      rsvp: -1,
    },
    otherwise,
  );
}

export function nameScores(columns: Profile[]): Map<Profile, number> {
  const fullest = Math.max(0.01, ...columns.filter((column) => column.share(mayBeName) > 0.5).map(({ fill }) => fill));
  const halves = columns.filter(({ clue }) => HALF_OF_A_COUPLE.test(clue.words));
  const hasRows = columns.some(({ values }) => values.length > 0);
  const scores = new Map(
    columns.map((column, place): [Profile, number] => {
      const values = hasRows ? looksLikePeople(column) - 4 * Math.max(0, 1 - column.fill / fullest) : 0;
      return [column, headerPoints(column, halves) + values - Math.min(place, 5) / 10];
    }),
  );
  const likely = columns.filter((column) => (scores.get(column) ?? 0) > 0).slice(0, 6);
  for (const [place, left] of likely.entries()) {
    for (const right of likely.slice(place + 1)) {
      const lower = (loser: Profile, winner: Profile): unknown =>
        scores.set(loser, Math.min(scores.get(loser) ?? 0, (scores.get(winner) ?? 0) - 3));
      const leftScore = scores.get(left) ?? 0;
      // The lead guest's name on each member's row is a key.
      if (besideNames(left, right.cells).namesTheLead) lower(left, right);
      else if (besideNames(right, left.cells).namesTheLead) lower(right, left);
      else if (besideNames(right, left.cells).again > 0.9 && leftScore > 6 && (scores.get(right) ?? 0) > 6) {
        // Two columns that name the same people are no rivals.
        if (leftScore >= (scores.get(right) ?? 0)) lower(right, left);
        else lower(left, right);
      }
      // Of two people on a row, the first is the guest.
      else if (
        left.variety > 0.6 &&
        left.fill >= right.fill &&
        !left.clue.standIn &&
        (left.clue.kind === right.clue.kind || leftScore > 6)
      ) {
        const isSurname =
          left.share(startsWithGivenName) < right.share(startsWithGivenName) / 2 &&
          left.share(hasShapeOfFullName) < 0.5;
        if (
          leftScore > 6 ||
          (!isSurname &&
            leftScore >
              (scores.get(right) ?? 0) - (left.share(hasShapeOfFullName) < right.share(hasShapeOfFullName) / 2 ? 0 : 2))
        )
          lower(right, left);
      }
    }
  }
  return scores;
}

/** The column that names the guests; several where lists stand side by side; none where nothing could. */
export function chooseNameColumns(scores: Map<Profile, number>, decider: Decider): Profile[] {
  const columns = [...scores.keys()];
  const pins = new Map(decider.pinned('column').map((pin) => [pin.column, pin]));
  const pinnedAs = (meaning: string): Profile[] =>
    columns.filter(({ index }) => pins.get(index)?.meaning === meaning && (pins.get(index)?.person ?? 1) === 1);
  const free = columns.filter(({ index }) => !pins.has(index));
  let chosen = pinnedAs('name').length > 0 ? pinnedAs('name') : pinnedAs('firstName').slice(0, 1);
  if (chosen.length === 0) {
    const [first, ...others] = free
      .filter((column) => (scores.get(column) ?? 0) > (columns.length === 1 ? -9 : -4))
      .map((column): Option<CorrectionOf<'column'>> => ({
        correction: { kind: 'column', sheet: decider.sheet, column: column.index, meaning: nameMeaning(column) },
        score: scores.get(column) ?? 0,
      }));
    const said = first && decider.choose({ code: 'name_column' }, first, ...others);
    chosen = columns.filter(({ index }) => index === said?.column);
  }
  const [lead] = chosen;
  return columns.filter(
    (column) => chosen.includes(column) || (lead && free.includes(column) && isSecondList(column, lead)),
  );
}

export function nameMeaning({ clue }: Profile): 'name' | 'firstName' {
  return clue.kind === 'firstName' ? 'firstName' : 'name';
}

function isSecondList(column: Profile, first: Profile): boolean {
  if (column.clue.slot || column.share(mayBeName) < 0.6 || nameMeaning(first) !== 'name') return false;
  if (besideNames(column, first.cells).again > 0.5) return false;
  const bare = ({ header }: Profile): string => headerWords(header.replace(/\(.{4,}\)$/, ''));
  if (column.header !== '' && bare(column) === bare(first)) return true;
  if (column.variety < 0.6) return false;
  if (
    isListHeading(column.header) &&
    isListHeading(first.header) &&
    (first.clue.kind !== 'name' || first.header.includes(' '))
  )
    return true;
  // Under headers that do not say "name", long lists of people who have nothing to do with those beside them.
  const areKin = (place: number): boolean =>
    surnameOf(column.cells[place]) !== undefined && surnameOf(column.cells[place]) === surnameOf(first.cells[place]);
  return (
    [column, first].every(
      (each) => !/name/i.test(each.clue.kind) && each.header && isPacked(each) && each.share(startsLikeAPerson) > 0.25,
    ) &&
    column.values.length !== first.values.length &&
    column.values.length > 3 &&
    shareOf([...column.values.keys()], areKin) < 0.15
  );
}

/** Each list's columns: as many before its names as the first list has, and the rest after them. */
export function splitLists(columns: Profile[], names: Profile[]): Profile[][] {
  const [first] = names;
  if (!first || names.length === 1) return [columns];
  const before = columns.indexOf(first);
  const starts = names.map((name, place) =>
    place === 0 ? 0 : Math.max(columns.indexOf(name) - before, columns.indexOf(names[place - 1] ?? first) + 1),
  );
  return starts.map((start, place) => columns.slice(start, starts[place + 1]));
}
