import type { Correction, ReadingWarning, RowSize } from '@guestlist/domain';
import type { Applied } from '../apply/apply-layout';
import { sizeDoubtCodes, type DoubtfulSize } from '../apply/sheet-log';
import type { Proposal } from '../propose/propose-layout';
import { firstWord } from '../words/words';
import { doubtOf, type Doubt } from './doubt';

/** More rows without a name than this share suggest that the names are somewhere else. */
const FEW_NAMELESS = 0.1;

/** Rows whose head count rests on a guess, or disagrees with what else they say. One doubt for each cause. */
export function doubtsOfRows({ sheets, parties }: Applied): Doubt[] {
  let firstNames: Set<string> | undefined;
  const isListed = (name: string): boolean => {
    firstNames ??= new Set(
      parties.flatMap((party) => [party, ...party.companions].map((each) => firstWord(each.name ?? ''))),
    );
    return firstNames.has(firstWord(name));
  };
  const withoutListed = (doubt: DoubtfulSize): DoubtfulSize[] => {
    const listed = doubt.names?.filter(isListed).length;
    if (!listed) return [doubt];
    const more = doubt.more.map((each) => each - listed).filter((each) => each > 0);
    return more.length > 0 ? [{ ...doubt, more }] : [];
  };
  return sheets.flatMap(({ log: { sheet, doubtfulSizes } }) =>
    sizeDoubtCodes.flatMap((code) => {
      const found = doubtfulSizes.filter((each) => each.code === code).flatMap(withoutListed);
      const [first] = found;
      if (!first) return [];
      const said = (choice?: number): Correction => ({
        kind: 'sizes',
        sheet,
        sizes: found.map(({ row, nameColumn, people, more }): RowSize => ({
          row,
          nameColumn,
          people: choice === undefined ? undefined : Math.max(1, people + (more[choice] ?? 0)),
        })),
      });
      const topic = { code, column: first.column?.header, value: first.text, rows: found.map(({ row }) => row) };
      return { ...doubtOf(sheet, topic, said(), ...first.more.map((_, choice) => said(choice))), insists: true };
    }),
  );
}

/** Signs that a whole sheet was misread: its own total differs, or its names are missing or are not people's. */
export function doubtsOfSheets(
  proposal: Proposal,
  applied: Applied,
  warnings: ReadingWarning[],
  corrections: Correction[],
): Doubt[] {
  return applied.sheets.flatMap(({ log: { sheet } }, place) => {
    const own = corrections.filter((each) => 'sheet' in each && each.sheet === sheet);
    const settled = new Set(own.flatMap((each) => (each.kind === 'accept' ? each.doubt : [])));
    const warned = (code: ReadingWarning['code']): ReadingWarning[] =>
      warnings.filter((each) => each.code === code && each.sheet === sheet);
    const otherNames = (proposal.sheets[place]?.draft.decisions ?? [])
      .flatMap(({ topic, rivals }) => (topic.code === 'name_column' ? rivals : []))
      .sort((a, b) => b.score - a.score)
      .map(({ correction }) => correction);
    const totals = warned('total_differs');
    const nameless = warned('no_name').filter(({ value = '' }) => /\p{Ll}{3}|\p{L} \p{L}/u.test(value));
    const signs = [
      ['total_differs', totals, totals.map(({ row = 0 }): Correction => ({ kind: 'lastRow', sheet, row }))],
      ['names_doubtful', warned('names_doubtful'), otherNames],
      ['no_name', nameless.length > applied.people * FEW_NAMELESS ? nameless : [], otherNames],
    ] as const;
    return signs.flatMap(([code, found, rivals]) => {
      const [first] = found;
      if (!first || settled.has(code)) return [];
      const topic = { code, column: first.column, value: first.value, rows: found.flatMap(({ row }) => row ?? []) };
      return { ...doubtOf(sheet, topic, { kind: 'accept', sheet, doubt: code }, ...rivals), insists: true };
    });
  });
}
