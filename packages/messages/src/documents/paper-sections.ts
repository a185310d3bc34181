import {
  catererSheetOf,
  charges,
  doorListOf,
  equivalentHeads,
  tableListOf,
  type EventList,
  type FieldShare,
  type PeopleByCharge,
  type PersonLine,
} from '@guestlist/domain';
import { figure, words, type Row, type Section } from './section';
import { joined, type Wording } from './wording';

/** Those already checked in are printed ticked. */
function tickRow(line: PersonLine, say: Wording, style?: 'under'): Row {
  const { term } = say;
  const notes = joined(
    line.vip && term('property.vip'),
    !style && say.company(line),
    line.charge !== 'full' && term(`charge.${line.charge}`),
    line.rsvp === 'declined' && term('rsvp.declined'),
  );
  const name = style ? (line.name ?? term('unnamedSeat')) : say.name(line);
  return { cells: [line.attended, name, line.table ?? '', notes], style };
}

function tickSection(key: 'door-list' | 'table-list', { t, term }: Wording, rows: Section['rows']): Section {
  const columns = [
    words(t('column.here'), 0.7),
    words(term('property.name'), 4.5),
    words(term('property.table'), 1.3),
    words(t('column.notes'), 4),
  ];
  return { key, title: t(`document.${key}`), columns, rows };
}

export function doorListSection(list: EventList, say: Wording): Section {
  return tickSection('door-list', say, () =>
    doorListOf(list).flatMap(({ letter, entries }): Row[] => [
      { cells: [letter], style: 'heading' },
      ...entries.flatMap(({ line, companions }) => [
        tickRow(line, say),
        ...companions.map((companion) => tickRow(companion, say, 'under')),
      ]),
    ]),
  );
}

export function tableListSection(list: EventList, say: Wording): Section {
  return tickSection('table-list', say, () =>
    tableListOf(list).flatMap(({ label, items, declined }): Row[] => {
      const people = say.term('people', { count: items.length - declined });
      const heading = joined(say.table(label), people, declined > 0 && say.t('declined', { count: declined }));
      return [{ cells: [heading], style: 'heading' }, ...items.map((line) => tickRow(line, say))];
    }),
  );
}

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
