import { tableLabel } from '@guestlist/domain';
import type { Section } from '../rows/source-rows';
import { isCircle, isListHeading } from '../words/people-words';
import { withMeaning, type Column } from './column';

export interface Block {
  columns: Column[];
  section: Section;
}

/** Several name columns are several lists side by side, each with the columns around it. */
export function splitBlocks(columns: Column[]): Block[] {
  const names = withMeaning(columns, 'name');
  const [first] = names;
  if (!first || names.length === 1) return [{ columns, section: {} }];
  const before = columns.indexOf(first);
  const starts = names.map((name) => columns.indexOf(name) - before);
  return names.map((name, place) => ({
    columns: columns
      .slice(starts[place], starts[place + 1])
      .filter((column) => column === name || column.meaning !== 'name'),
    section: sectionNamed(/\((.+)\)$/.exec(name.header)?.[1] ?? name.header),
  }));
}

/** What a column's heading or a sheet's name says of everyone under it. */
export function sectionNamed(text: string): Section {
  if (!isListHeading(text) || /^(?:convidados|invitados|guests|lista.*|guest list)$/i.test(text)) return {};
  return isCircle(text) ? { group: text } : { table: tableLabel(text) };
}
