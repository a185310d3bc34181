import { printedPeopleOf, tableKey } from '@guestlist/domain';
import { drawRoom, LINE_WIDTH, PICTURE_OPACITY, roomOf, type Figure } from '@guestlist/domain/room';
import { translator } from '@guestlist/messages';
import { joined } from '@guestlist/messages/documents';
import { roomTexts } from '@guestlist/messages/room';
import { Canvas, page } from '../pdf/canvas';
import { band, fitText } from '../pdf/fit-text';
import type { PrintJob } from './print-job';

const HEAD_HEIGHT = 60;

function drawFigure(canvas: Canvas, figure: Figure, { colours, planPicture }: PrintJob): void {
  const { pdf } = canvas;
  const { x, y, turn, width, height, shapes, caption } = figure;
  pdf.save().translate(x, y).rotate(turn);
  if (figure.pictureId && planPicture) {
    pdf.opacity(PICTURE_OPACITY).image(Buffer.from(planPicture), -width / 2, -height / 2, { width, height });
  }
  for (const { path, fill, stroke } of shapes) {
    pdf.strokeWith(colours[stroke], LINE_WIDTH);
    if (fill) pdf.fillWith(colours[fill]).path(path).fillAndStroke();
    else pdf.path(path).stroke();
  }
  pdf.rotate(caption.turn);
  const style = { face: 'serif', size: caption.size, colour: colours[caption.tone] } as const;
  for (const line of caption.lines) canvas.write(line.text, style, 0, line.y - caption.size, 'middle');
  pdf.restore();
}

/** A plan for only some of the guests points out their tables. */
function soughtTables({ list, order }: PrintJob): Set<string> | undefined {
  const chosen = printedPeopleOf(list, order);
  const isForAll = chosen.length === printedPeopleOf(list, {}).length;
  return isForAll ? undefined : new Set(chosen.map(({ table = '' }) => tableKey(table)));
}

/** One page, turned whichever way the room fits better. */
export function drawFloorPlan(job: PrintJob): Canvas {
  const { list, say, title, colours } = job;
  const t = translator(roomTexts, say.language);
  const { bounds, figures } = drawRoom(roomOf(list), {
    nameOf: (kind) => t(`fixture.${kind}`),
    sought: soughtTables(job),
  });
  const layout = bounds.width > bounds.height * 1.15 ? 'landscape' : 'portrait';
  const canvas = new Canvas(title, say.language, { size: 'A4', layout });
  const { pdf } = canvas;

  const head = { x: page.left, y: page.top - 16, width: pdf.page.width - 2 * page.left, height: HEAD_HEIGHT };
  fitText(canvas, say.setup.name, { face: 'serif', size: 26, colour: colours.ink }, band(head, 0, 0.7));
  const subtitle = joined(t('title'), say.setup.venue).toUpperCase();
  fitText(canvas, subtitle, { face: 'bold', size: 10, colour: colours.accent }, band(head, 0.7, 1));

  const top = head.y + head.height;
  const height = pdf.page.height - top - head.y;
  pdf.translate(pdf.page.width / 2, top + height / 2);
  pdf.scale(Math.min(head.width / bounds.width, height / bounds.height)).translate(-bounds.x, -bounds.y);
  for (const figure of figures) drawFigure(canvas, figure, job);
  return canvas;
}
