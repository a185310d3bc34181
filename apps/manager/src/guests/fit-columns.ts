import { listedIn, type EventList, type NamedPerson } from '@guestlist/domain';
import { typeScale } from '@guestlist/theme';
import type { GuestColumn } from './columns';

const PEOPLE_SAMPLED = 300;
const WIDEST = 280;
const CELL_PADDING = 20;
/** Room for a tick before a text, or a sort arrow after a title. */
const MARK = 20;

function firstPeople(list: EventList): NamedPerson[] {
  const people: NamedPerson[] = [];
  for (const party of list.parties()) {
    if (people.push(...listedIn(party).map((person) => ({ party, person }))) >= PEOPLE_SAMPLED) break;
  }
  return people;
}

/**
 * Widens each column to what it holds, as measured in this system's font. The grid's own fitting sees only the rows
 * on screen, and not what a cell may say later.
 */
export function fitColumns(columns: GuestColumn[], list: EventList | undefined): GuestColumn[] {
  const pen = document.createElement('canvas').getContext('2d');
  if (!pen) return columns;
  const people = list ? firstPeople(list) : [];
  const widest = (texts: string[]): number =>
    Math.max(...[...new Set(texts)].map((text) => pen.measureText(text).width));

  pen.font = `600 ${typeScale.label.size}px system-ui, sans-serif`;
  // Small capitals are tracked by about a pixel a letter.
  const titles = columns.map(({ label }) => widest([label.toUpperCase()]) + label.length + MARK / 2);
  pen.font = `${typeScale.small.size}px system-ui, sans-serif`;
  return columns.map((column, place) => {
    const texts = [...(column.foreseen ?? []), ...people.map((row) => column.text(row))];
    const needed = Math.max(titles[place] ?? 0, widest(texts) + (column.key === 'presence' ? MARK : 0));
    return { ...column, width: Math.max(column.width, Math.min(Math.ceil(needed) + CELL_PADDING, WIDEST)) };
  });
}
