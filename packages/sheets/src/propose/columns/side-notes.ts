import { startsLikeAPerson } from '../../words/people-words';
import { wordsOf } from '../../words/words';
import { NOT_GUESTS } from '../headers/header-words';
import type { Profile } from './profile';

const SUMS = /\b(?:total|totais|totals|resumo|resumen|summary|legenda|confirmados|pendentes)\b/;

/** A few cells past an empty column are a summary beside the list: their "Total" is nobody's head count. */
export function findSideNotes(columns: Profile[]): Profile[] {
  const gap = columns.findIndex((column, place) => place > 0 && column.index > (columns[place - 1]?.index ?? 0) + 1);
  const beside = gap < 0 ? [] : columns.slice(gap);
  const isSummary = beside.some(
    ({ header, clue, values }) =>
      NOT_GUESTS.test(clue.words) || [header, ...values.slice(0, 5)].some((text) => SUMS.test(wordsOf(text))),
  );
  const isList =
    beside.length === 1
      ? beside.every(({ fill }) => fill >= 0.8)
      : beside.every(({ clue }) => clue.kind !== 'unknown' && clue.kind !== 'none') &&
        beside.some(({ fill }) => fill === 1);
  return isSummary &&
    !isList &&
    !beside.some(
      (column) => ['phone', 'name', 'firstName'].includes(column.clue.kind) || column.share(startsLikeAPerson) > 0.25,
    )
    ? beside
    : [];
}
