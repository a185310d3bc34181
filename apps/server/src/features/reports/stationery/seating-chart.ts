import { initialOf, printedPeopleOf } from '@guestlist/domain';
import { translator } from '@guestlist/messages';
import { printTexts } from '@guestlist/messages/print';
import { Canvas, lineHeight, page, type TextStyle } from '../pdf/canvas';
import { band, fitText } from '../pdf/fit-text';
import type { PrintJob } from './print-job';

const [COLUMNS, GUTTER, HEAD_HEIGHT, PADDING] = [2, 28, 76, 3];
const WIDTH = (page.width - (COLUMNS - 1) * GUTTER) / COLUMNS;

/** Every name from A to Z with its table, for guests to read at the entrance. */
export function drawSeatingChart({ list, order, say, title, colours }: PrintJob): Canvas {
  const canvas = new Canvas(title, say.language);
  const name: TextStyle = { face: 'regular', size: 11, colour: colours.ink };
  const table: TextStyle = { face: 'bold', size: 11, colour: colours.accent };
  const initial: TextStyle = { face: 'serif', size: 20, colour: colours.accent };
  const invitation = translator(printTexts, say.language)('findYourTable').toUpperCase();
  let [column, x, y] = [-1, 0, Infinity];
  let letter: string | undefined;

  function startColumn(): void {
    column += 1;
    [x, y, letter] = [page.left + (column % COLUMNS) * (WIDTH + GUTTER), page.top + HEAD_HEIGHT, undefined];
    if (column % COLUMNS > 0) return;
    if (column > 0) canvas.pdf.addPage();
    const head = { x: page.left, y: page.top - 10, width: page.width, height: HEAD_HEIGHT };
    fitText(canvas, say.setup.name, { face: 'serif', size: 28, colour: colours.ink }, band(head, 0, 0.65));
    fitText(canvas, invitation, { ...table, size: 10 }, band(head, 0.65, 0.9));
  }

  for (const person of printedPeopleOf(list, order)) {
    if (person.name === undefined) continue;
    const tableLines = canvas.wrap(person.table ?? '—', table, WIDTH * 0.4);
    const tableWidth = Math.max(...tableLines.map((line) => canvas.widthOf(line, table)));
    const nameLines = canvas.wrap(person.name, name, WIDTH - tableWidth - 10);
    const height = Math.max(nameLines.length, tableLines.length) * lineHeight(name) + 2 * PADDING;
    const own = initialOf(person.name);
    if (y + height + (own === letter ? 0 : 2 * initial.size) > page.bottom) startColumn();
    if (own !== letter) {
      canvas.write((letter = own), initial, x, y + initial.size / 2);
      y += 2 * initial.size;
    }
    const top = (line: number): number => y + PADDING + line * lineHeight(name);
    nameLines.forEach((text, line) => canvas.write(text, name, x, top(line)));
    tableLines.forEach((text, line) => canvas.write(text, table, x + WIDTH, top(line), 'right'));
    y += height;
    canvas.pdf.strokeWith(colours.rule, 0.4).moveTo(x, y);
    canvas.pdf.lineTo(x + WIDTH, y).stroke();
  }
  return canvas;
}
