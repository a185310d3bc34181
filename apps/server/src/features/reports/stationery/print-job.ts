import type { EventList, PersonLine, PrintedSheet } from '@guestlist/domain';
import type { Wording } from '@guestlist/messages/documents';
import type { Palette } from '@guestlist/theme';
import type { DocumentOrder } from '../compose-document';
import { Canvas } from '../pdf/canvas';
import type { Box } from '../pdf/fit-text';

/** In a PDF's points. */
export const MM = 72 / 25.4;

export interface PrintJob {
  list: EventList;
  order: DocumentOrder;
  say: Wording;
  title: string;
  colours: Palette;
  planPicture?: Uint8Array;
}

/** What the producer chose to print under a name. */
export function detailOf({ list, order: { detail }, say }: PrintJob, person: PersonLine): string | undefined {
  if (detail === 'table') return person.table && say.table(person.table);
  if (detail === 'group' || detail === 'host') return person[detail];
  return detail && list.person(person.id)?.values[detail];
}

/** Draws each item on its own piece of a sheet, in reading order. An undefined item leaves its piece blank. */
export function fillSheets<Item>(
  { title, say }: PrintJob,
  sheet: PrintedSheet,
  items: readonly (Item | undefined)[],
  draw: (canvas: Canvas, item: Item, box: Box) => void,
): Canvas {
  const canvas = new Canvas(title, say.language, { size: sheet.paper });
  items.forEach((item, index) => {
    const place = index % (sheet.columns * sheet.rows);
    if (place === 0 && index > 0) canvas.pdf.addPage();
    const x = (sheet.left + (place % sheet.columns) * sheet.across) * MM;
    const y = (sheet.top + Math.floor(place / sheet.columns) * sheet.down) * MM;
    if (item !== undefined) draw(canvas, item, { x, y, width: sheet.width * MM, height: sheet.height * MM });
  });
  return canvas;
}
