import {
  QUARTER_MS,
  type Figures,
  type LogLine,
  type PersonLine,
  type Report,
  type Share,
  type Totals,
} from '@guestlist/domain';
import { entranceTexts } from '../texts/entrances';
import { translator } from '../translator';
import { figure, times, words, type Row, type Section } from './section';
import { joined, type Wording } from './wording';

const ANSWER_GROUPS = ['confirmed', 'unanswered', 'declined'] as const;
type AnswerGroup = (typeof ANSWER_GROUPS)[number];

/** How many of the absent gave each answer. */
function absentByAnswer({ absent, noShows, absentAfterDeclining }: Totals): Record<AnswerGroup, number> {
  return { confirmed: noShows, unanswered: absent - noShows - absentAfterDeclining, declined: absentAfterDeclining };
}

function absenceRows(totals: Totals, { t }: Wording): Row[] {
  const { started, absent } = totals;
  if (!started) return absent > 0 ? [{ cells: [t('total.awaited'), absent] }] : [];
  const counts = absentByAnswer(totals);
  // On a list with no RSVP, the split would only repeat the total.
  const split = counts.unanswered === absent ? [] : ANSWER_GROUPS;
  return [
    { cells: [t('total.absent'), absent] },
    ...split.map((group) => ({ cells: [t(`absentTotal.${group}`), counts[group]] })),
  ];
}

export function totalsSection(totals: Totals, say: Wording): Section {
  const { t } = say;
  const rare = (['cameAfterDeclining', 'deleted', 'onPaper'] as const).filter((total) => totals[total] > 0);
  const row = (total: 'attended' | 'walkIns' | (typeof rare)[number]): Row => ({
    cells: [t(`total.${total}`), totals[total]],
  });
  return {
    key: 'totals',
    title: t('section.totals'),
    drawing: 'figures',
    columns: [words(t('column.item')), figure(t('column.people'))],
    rows: () => [row('attended'), row('walkIns'), ...absenceRows(totals, say), ...rare.map(row)],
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
    chief: 2,
    columns: [
      words(term('property.name'), 3.6),
      words(term('property.table'), 0.9),
      times(t('column.arrived')),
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

function absentSection(report: Report, say: Wording): Section {
  const { t, term } = say;
  const groupOf = ({ rsvp }: PersonLine): AnswerGroup => (rsvp === 'none' || rsvp === 'sent' ? 'unanswered' : rsvp);
  const split = report.absent > 0 ? t('absentSplit', absentByAnswer(report)) : undefined;
  return {
    key: 'absent',
    title: absentTitle(report, say),
    note: report.started ? split : t('notStarted'),
    chief: 1,
    columns: [
      words(term('property.name'), 3),
      words(t('column.answer'), 1.5),
      words(term('property.table'), 1),
      words(term('property.group')),
      words(t('column.notes'), 3),
    ],
    rows: () =>
      ANSWER_GROUPS.flatMap((group) => {
        const answer = t(`answer.${group}`);
        return report.absentees
          .filter((line) => groupOf(line) === group)
          .map((line) => ({ cells: [say.name(line), answer, line.table ?? '', line.group ?? '', say.company(line)] }));
      }),
  };
}

function absentTitle({ started, absent }: Totals, { t }: Wording): string {
  return t(!started && absent > 0 ? 'total.awaited' : 'total.absent');
}

export function logSection(key: 'log' | 'fallen', log: LogLine[], say: Wording): Section {
  const { t, term } = say;
  const lines = key === 'log' ? log : log.filter(({ effect }) => effect === 'undone' || effect === 'duplicate');
  return {
    key,
    title: t(`section.${key}`),
    chief: 2,
    columns: [
      times(t('column.time'), 2),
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

/** None for an event with a single entrance. */
export function entranceSections({ byEntrance }: Figures, say: Wording): Section[] {
  if (byEntrance.length === 0) return [];
  const t = translator(entranceTexts, say.language);
  const columns = [words(t('entrance'), 3), figure(say.t('column.arrivals'))];
  const rows: Section['rows'] = () =>
    byEntrance.map(({ name = say.t('unstated'), arrivals }) => ({ cells: [name, arrivals] }));
  return [{ key: 'byEntrance', title: t('totals'), columns, rows }];
}

export function breakdownSections(report: Report, say: Wording): Section[] {
  const { t, term } = say;
  const unstated = t('unstated');
  const counts = [t('column.people'), t('column.attended'), term('counts.walkIns'), absentTitle(report, say)];
  const shares = (key: string, title: string, heading: string, lines: Share[], blank: string): Section[] => {
    const columns = [words(heading, 3), ...counts.map((label) => figure(label))];
    const rows: Section['rows'] = () =>
      lines.map(({ label = blank, people, attended, walkIns, absent }) => ({
        cells: [label, people, attended, walkIns, absent],
      }));
    // Where nobody has a value, the one row would only repeat the totals.
    return lines.some(({ label }) => label !== undefined) ? [{ key, title, columns, rows, chief: 2 }] : [];
  };
  return [
    {
      key: 'byStaff',
      title: t('section.byStaff'),
      chief: 1,
      columns: [words(t('column.staff'), 3), figure(t('column.served'), 2), figure(t('total.walkIns'), 2)],
      rows: () => report.byStaff.map(({ name, served, registered }) => ({ cells: [name, served, registered] })),
    },
    ...entranceSections(report, say),
    ...shares('byHost', t('section.byHost'), term('property.hostId'), report.byHost, term('noHost')),
    ...shares('byGroup', t('section.byGroup'), term('property.group'), report.byGroup, unstated),
    ...report.byField.flatMap(({ id, label, shares: lines }) =>
      shares(id, t('section.byField', { field: label }), label, lines, unstated),
    ),
    ...shares('byTable', t('section.byTable'), term('property.table'), report.byTable, term('noTable')),
  ];
}

export function peopleSections(report: Report, say: Wording): Section[] {
  const { people } = report;
  const declined = people.filter(({ rsvp }) => rsvp === 'declined');
  return [
    attendeeSection('people', people, say),
    absentSection(report, say),
    attendeeSection('declined', declined, say),
  ];
}
