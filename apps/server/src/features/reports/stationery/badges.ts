import { labelSheets, printedPeopleOf } from '@guestlist/domain';
import type { Canvas } from '../pdf/canvas';
import { band, fitText, inset } from '../pdf/fit-text';
import { detailOf, fillSheets, MM, type PrintJob } from './print-job';

/** Wide enough for a sheet that the printer feeds a little askew. */
const MARGIN = 5 * MM;

export function drawBadges(job: PrintJob): Canvas {
  const { list, order, say, colours } = job;
  const used = Array.from({ length: order.firstLabel - 1 }, () => undefined);
  const labels = [...used, ...printedPeopleOf(list, order)];
  return fillSheets(job, labelSheets[order.sheet], labels, (canvas, person, label) => {
    const inside = inset(label, MARGIN);
    const detail = detailOf(job, person);
    const nameBox = band(inside, 0.16, detail ? 0.76 : 1);
    fitText(canvas, say.setup.name, { face: 'bold', size: 8, colour: colours.accent }, band(inside, 0, 0.14));
    canvas.pdf.strokeWith(colours.accent, 0.5).moveTo(inside.x, nameBox.y);
    canvas.pdf.lineTo(inside.x + inside.width, nameBox.y).stroke();
    fitText(canvas, say.name(person), { face: 'serif', size: 26, colour: colours.ink }, nameBox);
    if (detail) fitText(canvas, detail, { face: 'regular', size: 13, colour: colours.ink }, band(inside, 0.76, 1));
  });
}
