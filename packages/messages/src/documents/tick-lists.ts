import { doorListOf, findGuests, tableListOf, tickLinesOf, type EventList, type TickLine } from '@guestlist/domain';
import { reportScreens } from '../texts/report-screens';
import { translator } from '../translator';
import { words, type Row, type Section } from './section';
import { joined, type Wording } from './wording';

const WALK_IN_LINES = 15;

export const tickLists = ['door-list', 'table-list'] as const;
export type TickList = (typeof tickLists)[number];

export interface TickGroup {
  heading: string;
  lines: TickLine[];
  /** These only sound like the name that was sought. */
  isSimilar?: boolean;
}

/** What a paper list holds, in its order. The screen that takes its marks shows the same. */
export function tickGroups(name: TickList, list: EventList, say: Wording): TickGroup[] {
  if (name === 'door-list') return doorListOf(list).map(({ letter, lines }) => ({ heading: letter, lines }));
  return tableListOf(list).map(({ label, items, declined }) => {
    const people = say.term('people', { count: items.length - declined });
    return {
      heading: joined(say.table(label), people, declined > 0 && say.t('declined', { count: declined })),
      lines: items,
    };
  });
}

/** The parties that the door's search finds, set as on the door list. */
export function foundTickGroups(query: string, list: EventList, say: Wording): TickGroup[] {
  const t = translator(reportScreens, say.language);
  const found = findGuests(list, { query });
  const groups = [false, true].map((isSimilar) => ({
    isSimilar,
    heading: t(isSimilar ? 'paper.similar' : 'paper.found'),
    lines: found.sections
      .filter(({ section }) => section !== 'staff' && (section === 'similar') === isSimilar)
      .flatMap(({ start, length }) => found.parties().slice(start, start + length))
      .flatMap((party) => tickLinesOf(party, list.setup)),
  }));
  return groups.filter(({ lines }) => lines.length > 0);
}

export function tickName(line: TickLine, say: Wording): string {
  return line.under ? (line.name ?? say.term('unnamedSeat')) : say.name(line);
}

export function tickNotes(line: TickLine, say: Wording): string {
  const { term } = say;
  return joined(
    line.vip && term('property.vip'),
    !line.under && say.company(line),
    // Only their age tells a party's unnamed seats apart.
    (line.name === undefined || line.band !== 'adult') && term(`band.${line.band}`),
    line.charge !== 'full' && term(`charge.${line.charge}`),
    line.rsvp === 'declined' && term('rsvp.declined'),
    line.notes,
  );
}

/** Those already checked in are printed ticked. */
export function tickSection(name: TickList, list: EventList, say: Wording): Section {
  const { t, term } = say;
  const row = (line: TickLine): Row => ({
    cells: [line.attended, tickName(line, say), line.table ?? '', tickNotes(line, say)],
    style: line.under && 'under',
  });
  return {
    key: name,
    title: t(`document.${name}`),
    columns: [
      words(t('column.here'), 0.7),
      words(term('property.name'), 4.5),
      words(term('property.table'), 1.3),
      words(t('column.notes'), 4),
    ],
    rows: () =>
      tickGroups(name, list, say).flatMap(({ heading, lines }): Row[] => [
        { cells: [heading], style: 'heading' },
        ...lines.map(row),
      ]),
  };
}

/** Empty lines on which the door writes those who are not on the list. */
export function walkInLinesSection({ t, term }: Wording): Section {
  return {
    key: 'walkIns',
    title: t('section.walkIns'),
    note: t('writeWalkIns'),
    columns: [
      words(term('property.name'), 4),
      words(term('property.band')),
      words(term('property.table'), 1),
      words(term('property.authorisedBy'), 3),
    ],
    rows: () => Array.from({ length: WALK_IN_LINES }, () => ({ cells: ['', '', '', ''] })),
  };
}
