import { byTable, printedPeopleOf, printedTablesOf, type PrintedSheet } from '@guestlist/domain';
import { joined } from '@guestlist/messages/documents';
import type { Canvas } from '../pdf/canvas';
import { band, fitText, inset, type Box } from '../pdf/fit-text';
import { detailOf, fillSheets, MM, type PrintJob } from './print-job';

// prettier-ignore
const PLACE_CARDS: PrintedSheet = { paper: 'A4', columns: 2, rows: 3, width: 90, height: 90, left: 15, top: 13.5, across: 90, down: 90 };
// prettier-ignore
const TABLE_CARDS: PrintedSheet = { paper: 'A4', columns: 1, rows: 1, width: 210, height: 297, left: 0, top: 0, across: 0, down: 0 };
const GUIDE = '#c8c8c8';

/** A card that stands folded in half: the same face twice, the upper one upside down. */
function drawTent(canvas: Canvas, card: Box, drawFace: (face: Box) => void): void {
  const { pdf } = canvas;
  const front = band(card, 0.5, 1);
  const origin = [card.x + card.width / 2, front.y];
  for (let side = 0; side < 2; side++) {
    drawFace(front);
    pdf.strokeWith(GUIDE, 0.3).moveTo(card.x, front.y);
    pdf.lineTo(card.x + card.width / 25, front.y).stroke();
    pdf.rotate(180, { origin });
  }
}

function frame({ pdf }: Canvas, { x, y, width, height }: Box, colour: string, weight: number): void {
  pdf.strokeWith(colour, weight).rect(x, y, width, height).stroke();
}

/** In table order, which is how they are laid out in the room. */
export function drawPlaceCards(job: PrintJob): Canvas {
  const { list, order, say, colours } = job;
  const people = byTable(printedPeopleOf(list, order)).flatMap(({ items }) => items);
  return fillSheets(job, PLACE_CARDS, people, (canvas, person, card) => {
    const line = joined(person.table && say.table(person.table), detailOf(job, person));
    frame(canvas, card, GUIDE, 0.3);
    drawTent(canvas, card, (face) => {
      const inside = inset(face, 7 * MM);
      frame(canvas, inset(face, 4 * MM), colours.accent, 0.5);
      const nameBox = line ? band(inside, 0, 0.8) : inside;
      fitText(canvas, say.name(person), { face: 'serif', size: 20, colour: colours.ink }, nameBox);
      if (line) fitText(canvas, line, { face: 'regular', size: 9, colour: colours.accent }, band(inside, 0.8, 1));
    });
  });
}

export function drawTableCards(job: PrintJob): Canvas {
  const { list, order, say, colours } = job;
  return fillSheets(job, TABLE_CARDS, printedTablesOf(list, order), (canvas, { label, items }, card) => {
    const names = joined(...items.map(({ name = '' }) => onOneLine(name)));
    drawTent(canvas, card, (face) => {
      const inside = inset(face, 18 * MM);
      frame(canvas, inset(face, 10 * MM), colours.accent, 1.2);
      frame(canvas, inset(face, 11.5 * MM), colours.accent, 0.4);
      fitText(canvas, say.setup.name, { face: 'serif', size: 15, colour: colours.faded }, band(inside, 0, 0.12));
      fitText(canvas, say.table(label), { face: 'serif', size: 96, colour: colours.accent }, band(inside, 0.12, 0.7));
      fitText(canvas, names, { face: 'regular', size: 12, colour: colours.ink }, band(inside, 0.7, 1));
    });
  });
}

const LONGEST_UNBROKEN_NAME = 40;

/** A longer name may not fit on a line, and must then break between its words. */
function onOneLine(name: string): string {
  return name.length > LONGEST_UNBROKEN_NAME ? name : name.replaceAll(' ', '\u00a0');
}
