import { readYesNo } from '../cells/answers';
import { readCount, type Count } from '../cells/counts';
import { MAX_SEATS } from '../cells/seats';
import type { Column } from '../columns/column';
import { keepInNotes, type Entry, type RowReader } from './entry';

export const MAX_HEAD_COUNT = MAX_SEATS + 1;

interface RowCounts {
  size?: Count;
  adults?: Count;
  children?: Count;
}

/** What the companion columns say besides names. */
export interface ExtraSeats {
  count?: Count;
  /** Companions whom the row's other counts include. */
  atLeast: number;
  yes: boolean;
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
  extra: ExtraSeats,
  inNameCell: number,
): void {
  entry.children = children?.people ?? stated?.children ?? 0;
  if (adults && !(stated && stated.people >= adults.people + entry.children)) {
    entry.size = adults.people + entry.children + (extra.count?.people ?? 0);
    entry.children += adults.children;
  } else if (stated) {
    const guest = stated.includesGuest === false ? 1 : 0;
    // Children are part of a total, unless that would leave no room for the guest.
    const apart = children && children.people >= stated.people + guest && stated.people + children.people > 2;
    entry.size = stated.people + guest + (apart ? entry.children : 0);
  } else if (extra.count || extra.yes || children) {
    const named = entry.people.filter(({ vague }) => !vague);
    const namedChildren = named.filter(({ slot }) => slot?.startsWith('child')).length;
    const guest = extra.count?.includesGuest ? 0 : 1;
    const grown = Math.max(
      guest + (extra.count?.people ?? Number(extra.yes)),
      extra.count ? inNameCell : named.length - namedChildren,
    );
    entry.size = extra.count ? grown + entry.children : Math.max(grown + Math.max(entry.children, namedChildren), 1);
    entry.children ||= extra.count?.children ?? 0;
    // With only a count of children, the names in the row may be theirs.
    if (!extra.count && children && named.length > 2) entry.size = Math.max(named.length, 1 + entry.children);
  }
  if (extra.atLeast > 0) entry.size = Math.max(entry.size ?? 0, 1 + extra.atLeast);
}

/** "Yes - 3 people", or a 3 under "Confirmados", where the row has no other count. */
export function countInAnswer(entry: Entry, reader: RowReader): number | undefined {
  const answer = reader.text(entry.source, 'rsvp');
  const count = answer && readCount(answer.replace(/^(?:sim|s[ií]|yes|ok|confirm\p{L}+)[\s,:(–-]+|\)$/giu, ''));
  const size = count ? count.people + Number(count.includesGuest === false) : 0;
  return size > entry.people.length && size <= 20 && !entry.dependent ? size : undefined;
}

function sumOf(entry: Entry, reader: RowReader, meaning: 'partySize' | 'adults' | 'children'): Count | undefined {
  let sum: Count | undefined;
  for (const { column, text } of reader.cells(entry.source, meaning)) {
    const answer = readYesNo(text);
    const explained = /^\d+(?= ?\([^\d+]*\)$)/.exec(text)?.[0];
    if (explained) keepInNotes(entry, column, text);
    const count =
      readCount(explained ?? text) ?? (answer === undefined ? undefined : { people: Number(answer), children: 0 });
    if (!count || count.people > MAX_HEAD_COUNT) {
      refuseCount(entry, reader, column, text);
      continue;
    }
    entry.sizeColumn ??= column;
    sum = sum ? { people: sum.people + count.people, children: sum.children + count.children } : count;
  }
  return sum;
}

export function refuseCount(entry: Entry, reader: RowReader, column: Column, text: string): void {
  reader.log.warn('bad_count', entry.source.number, text, column);
  keepInNotes(entry, column, text);
}
