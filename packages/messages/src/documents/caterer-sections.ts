import {
  catererSheetOf,
  charges,
  equivalentHeads,
  type EventList,
  type FieldShare,
  type PeopleByCharge,
} from '@guestlist/domain';
import { figure, words, type Row, type Section } from './section';
import type { Wording } from './wording';

export function catererSections(list: EventList, fieldIds: readonly string[], say: Wording): Section[] {
  const { t, term } = say;
  const { confirmed, pending, fields } = catererSheetOf(list, fieldIds);
  const counts = [figure(t('column.confirmed'), 1.3), figure(t('column.pending'), 1.3)];
  const across = (label: string, count: (people: PeopleByCharge) => number, style?: 'total'): Row => ({
    cells: [label, count(confirmed), count(pending), count(confirmed) + count(pending)],
    style,
  });
  const valueOf = ({ value }: FieldShare): string => value ?? t('unstated');
  const who = (share: FieldShare): string =>
    [
      ...share.confirmed.map((line) => say.name(line)),
      ...share.pending.map((line) => t('pendingName', { name: say.name(line) })),
    ].join(', ');
  const expected: Section = {
    key: 'expected',
    title: t('section.expected'),
    note: t('pendingMeans'),
    columns: [words(term('property.charge'), 3), ...counts, figure(term('counts.total'), 1.3)],
    rows: () => [
      ...charges.map((charge) => across(term(`charge.${charge}`), (people) => people[charge])),
      across(t('column.people'), ({ full, half, free, staff }) => full + half + free + staff),
      across(t('bill.equivalent'), equivalentHeads, 'total'),
    ],
  };
  const byField = fields.flatMap(({ label, totals, tables }): Section[] => [
    {
      key: `totals ${label}`,
      title: label,
      columns: [words(label, 4.3), ...counts],
      rows: () => totals.map((share) => ({ cells: [valueOf(share), share.confirmed.length, share.pending.length] })),
    },
    {
      key: `tables ${label}`,
      title: t('section.fieldByTable', { field: label }),
      columns: [words(term('property.table'), 1), words(label), words(t('column.who'), 4), ...counts],
      rows: () =>
        tables.flatMap(({ table = term('noTable'), shares }) =>
          shares.map((share) => ({
            cells: [table, valueOf(share), who(share), share.confirmed.length, share.pending.length],
          })),
        ),
    },
  ]);
  return [expected, ...byField];
}
