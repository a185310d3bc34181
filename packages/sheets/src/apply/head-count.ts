import type { ColumnLayout } from '@guestlist/domain';
import { readYesNo } from '../cells/answers';
import { readCount, type Count } from '../cells/counts';
import { MAX_SEATS } from '../cells/seats';
import { keepInNotes, type Entry, type RowReader, type StatedSize } from './entry';

export const MAX_HEAD_COUNT = MAX_SEATS + 1;
/** A larger number in a column of answers is more likely a date or a code. */
const MOST_IN_AN_ANSWER = 20;

type CountCell = Count & { column?: ColumnLayout };

interface RowCounts {
  size?: CountCell;
  adults?: CountCell;
  children?: CountCell;
}

/** What the companion columns say besides names. */
export interface ExtraSeats {
  count?: CountCell;
  /** A head count that the row's other counts break down. */
  atLeast?: StatedSize;
}

export function readCountCells(entry: Entry, reader: RowReader): RowCounts {
  return {
    size: sumOf(entry, reader, 'partySize'),
    adults: sumOf(entry, reader, 'adults'),
    children: sumOf(entry, reader, 'children'),
  };
}

/** Sets the row's head count from its counts and the people it names, `inNameCell` of them in the guest's own cell. */
export function settleSize(
  entry: Entry,
  { size: stated, adults, children }: RowCounts,
  { count, atLeast }: ExtraSeats,
  inNameCell: number,
): void {
  entry.children = children?.people ?? stated?.children ?? 0;
  if (adults && !(stated && stated.people >= adults.people + entry.children)) {
    entry.size = { people: adults.people + entry.children + (count?.people ?? 0), column: adults.column };
    entry.children += adults.children;
  } else if (stated) {
    const guest = stated.includesGuest === false ? 1 : 0;
    // Children are part of a total, unless that would leave no room for the guest.
    const apart = children && children.people >= stated.people + guest && stated.people + children.people > 2;
    entry.size = { people: stated.people + guest + (apart ? entry.children : 0), column: stated.column };
  } else if (count) {
    const grown = Math.max(count.people + (count.includesGuest ? 0 : 1), inNameCell);
    entry.size = { people: grown + entry.children, column: count.column };
    entry.children ||= count.children;
  } else if (children) {
    const named = entry.people.filter(({ vague }) => !vague);
    const grown = named.filter(({ column }) => column?.meaning !== 'childNames').length;
    // With only a count of children, a third name in the row may be a child's.
    const people = Math.max(named.length, (grown > 2 ? 1 : grown) + entry.children);
    entry.size = { people, column: children.column, partial: true };
  }
  if (atLeast && atLeast.people > (entry.size?.people ?? 0)) entry.size = atLeast;
}

/** "Yes - 3 people", or a 3 under "Confirmados". It is the row's head count too, where there is no other. */
export function readComing(entry: Entry, reader: RowReader): void {
  const cell = reader.cells(entry.source, 'confirmedCount')[0] ?? reader.cells(entry.source, 'rsvp')[0];
  if (!cell || !/\d/.test(cell.text)) return;
  const { column, text } = cell;
  const count = readCount(text.replace(/^(?:sim|s[ií]|yes|ok|confirm\p{L}+)[\s,:(–-]+|\)$/giu, ''));
  const people = count ? count.people + Number(count.includesGuest === false) : 0;
  if (people > MOST_IN_AN_ANSWER || entry.dependent) return;
  if (column.meaning === 'confirmedCount') entry.coming = people;
  if (people > entry.people.length && reader.table.seats !== 'names') entry.size ??= { people, column };
}

function sumOf(entry: Entry, reader: RowReader, meaning: 'partySize' | 'adults' | 'children'): CountCell | undefined {
  let sum: CountCell | undefined;
  let tick: CountCell | undefined;
  for (const { column, text } of reader.cells(entry.source, meaning)) {
    const explained = /^\d+(?= ?\([^\d+]*\)$)/.exec(text)?.[0];
    if (explained || reader.table.seats === 'names') keepInNotes(entry, column, text);
    if (reader.table.seats === 'names') continue;
    const count = readCount(explained ?? text);
    const answer = count
      ? undefined
      : (readYesNo(text) ?? (/^(?:no|n[aã]o|sem|sin) \D+$/i.test(text) ? false : undefined));
    if (answer !== undefined) tick = { people: Number(answer) + (tick?.people ?? 0), children: 0, column };
    else if (!count || count.people > MAX_HEAD_COUNT) reader.refuse(entry, 'bad_count', column, text);
    else if (!sum) sum = Object.assign(count, { column });
    else sum = { people: sum.people + count.people, children: sum.children + count.children, column: sum.column };
  }
  // A yes beside a number is one of those counted.
  return sum ?? tick;
}
