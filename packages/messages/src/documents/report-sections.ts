import { QUARTER_MS, type Figures, type LogLine, type PersonLine, type Report, type Share } from '@guestlist/domain';
import { figure, words, type Section } from './section';
import { joined, type Wording } from './wording';

export function totalsSection(figures: Figures, { t }: Wording): Section {
  const rare = (['deleted', 'onPaper'] as const).filter((total) => figures[total] > 0);
  const totals = ['attended', 'walkIns', 'noShows', 'cameAfterDeclining', ...rare] as const;
  return {
    key: 'totals',
    title: t('section.totals'),
    drawing: 'figures',
    columns: [words(t('column.item')), figure(t('column.people'))],
    rows: () => totals.map((total) => ({ cells: [t(`total.${total}`), figures[total]] })),
  };
}

export function curveSection({ curve, onPaper }: Figures, say: Wording): Section {
  const { t } = say;
  return {
    key: 'curve',
    title: t('section.curve'),
    note: onPaper > 0 ? t('paperLeftOut', { count: onPaper }) : undefined,
    drawing: 'bars',
    columns: [words(t('column.time')), figure(t('column.arrivals'))],
    rows: () =>
      curve.map(({ start, arrivals }, index) => {
        const isLull = (curve[index + 1]?.start ?? 0) > start + QUARTER_MS;
        return { cells: [isLull ? '…' : say.time(start), arrivals] };
      }),
  };
}

export function curveBars(curve: Section): { time: string; arrivals: number }[] {
  return curve.rows().map(({ cells: [time, arrivals] }) => ({ time: time as string, arrivals: arrivals as number }));
}

function attendeeSection(key: 'people' | 'declined', lines: PersonLine[], say: Wording): Section {
  const { t, term } = say;
  const notes = (line: PersonLine): string =>
    joined(
      line.deleted && t('mark.deleted'),
      line.origin === 'walk_in' && term('origin.walk_in'),
      say.company(line),
      line.leftAt !== undefined && t('mark.left', { time: say.time(line.leftAt) }),
    );
  return {
    key,
    title: t(`section.${key}`),
    columns: [
      words(term('property.name'), 3.6),
      words(term('property.table'), 0.9),
      words(t('column.arrived'), 1.3),
      words(t('column.servedBy')),
      words(t('column.registeredBy'), 2.4),
      words(t('column.notes'), 3),
    ],
    rows: () =>
      lines.map((line) => ({
        cells: [
          say.name(line),
          line.table ?? '',
          say.arrival(line),
          line.servedBy ?? '',
          line.registeredBy,
          notes(line),
        ],
      })),
  };
}

function missingSection(lines: PersonLine[], say: Wording): Section {
  const { t, term } = say;
  return {
    key: 'missing',
    title: t('section.missing'),
    columns: [
      words(term('property.name'), 3),
      words(term('property.table'), 1),
      words(term('property.group')),
      words(t('column.notes'), 3),
    ],
    rows: () =>
      lines.map((line) => ({ cells: [say.name(line), line.table ?? '', line.group ?? '', say.company(line)] })),
  };
}

export function logSection(key: 'log' | 'fallen', log: LogLine[], say: Wording): Section {
  const { t, term } = say;
  const lines = key === 'log' ? log : log.filter(({ effect }) => effect === 'undone' || effect === 'duplicate');
  return {
    key,
    title: t(`section.${key}`),
    columns: [
      words(t('column.time')),
      words(term('property.name'), 4),
      words(t('column.action')),
      words(t('column.by')),
      words(t('column.effect')),
    ],
    rows: () =>
      lines.map((line) => ({
        cells: [
          say.time(line.at),
          say.name(line),
          t(`action.${line.action}`),
          line.by,
          line.effect ? t(`effect.${line.effect}`) : '',
        ],
      })),
  };
}

export function breakdownSections(report: Report, say: Wording): Section[] {
  const { t, term } = say;
  const unstated = t('unstated');
  const counts = [t('column.people'), t('column.attended'), term('counts.walkIns'), t('column.noShows')];
  const shares = (key: string, title: string, heading: string, lines: Share[], blank: string): Section[] => {
    const columns = [words(heading, 3), ...counts.map((label) => figure(label))];
    const rows: Section['rows'] = () =>
      lines.map(({ label = blank, people, attended, walkIns, noShows }) => ({
        cells: [label, people, attended, walkIns, noShows],
      }));
    // Where nobody has a value, the one row would only repeat the totals.
    return lines.some(({ label }) => label !== undefined) ? [{ key, title, columns, rows }] : [];
  };
  return [
    {
      key: 'byStaff',
      title: t('section.byStaff'),
      columns: [words(t('column.staff'), 3), figure(t('column.served'), 2), figure(t('total.walkIns'), 2)],
      rows: () => report.byStaff.map(({ name, served, registered }) => ({ cells: [name, served, registered] })),
    },
    ...shares('byGroup', t('section.byGroup'), term('property.group'), report.byGroup, unstated),
    ...report.byField.flatMap(({ id, label, shares: lines }) =>
      shares(id, t('section.byField', { field: label }), label, lines, unstated),
    ),
    ...shares('byTable', t('section.byTable'), term('property.table'), report.byTable, term('noTable')),
  ];
}

export function peopleSections({ people, missing }: Report, say: Wording): Section[] {
  const declined = people.filter(({ rsvp }) => rsvp === 'declined');
  return [
    attendeeSection('people', people, say),
    missingSection(missing, say),
    attendeeSection('declined', declined, say),
  ];
}
