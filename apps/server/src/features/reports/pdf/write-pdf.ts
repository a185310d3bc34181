import { buffer } from 'node:stream/consumers';
import { translator } from '@guestlist/messages';
import { joined, type Section } from '@guestlist/messages/documents';
import { printTexts } from '@guestlist/messages/print';
import type { ComposedDocument } from '../compose-document';
import { Canvas, ink, page, type TextStyle } from './canvas';
import { drawCover, type CoverPictures } from './cover';
import { drawTable } from './draw-table';
import { drawBars, drawFigures } from './drawings';

const KICKER: TextStyle = { face: 'bold', size: 9, colour: ink.accent };
const TITLE: TextStyle = { face: 'serif', size: 24, colour: ink.ink };
const SECTION: TextStyle = { face: 'serif', size: 14, colour: ink.ink };
const NOTE: TextStyle = { face: 'regular', size: 9, colour: ink.faded };
const FOOT: TextStyle = { face: 'regular', size: 7.5, colour: ink.faded };

function drawMasthead(canvas: Canvas, { say, title, facts, caveats }: ComposedDocument): void {
  canvas.paragraph(title.toUpperCase(), KICKER);
  canvas.paragraph(say.setup.name, TITLE);
  for (const fact of facts) canvas.paragraph(fact, NOTE);
  canvas.y += 8;
  canvas.doubleRule();
  if (caveats.length === 0) return;
  canvas.y += 12;
  canvas.paragraph(say.t('provisional').toUpperCase(), { ...KICKER, colour: ink.caution });
  for (const caveat of caveats) canvas.paragraph(caveat, { ...NOTE, colour: ink.caution });
}

function drawSection(canvas: Canvas, section: Section, { say, title }: ComposedDocument): void {
  const rows = section.rows();
  canvas.y += 18;
  canvas.makeRoom(section.drawing === 'bars' ? 180 : 90);
  if (section.title !== title) {
    canvas.pdf.outline.addItem(section.title);
    canvas.paragraph(section.title, SECTION);
  }
  if (section.note) canvas.paragraph(section.note, NOTE);
  if (rows.length === 0) canvas.paragraph(say.t('nothing'), NOTE);
  else if (section.drawing === 'figures') drawFigures(canvas, rows, say.language);
  else if (section.drawing === 'bars') drawBars(canvas, rows, say.language);
  else drawTable(canvas, section.columns, rows, say.language);
}

function drawSignatures(canvas: Canvas, { say }: ComposedDocument): void {
  const t = translator(printTexts, say.language);
  const signers = ['producer', 'caterer', 'client'] as const;
  const step = page.width / signers.length;
  canvas.makeRoom(100);
  const y = canvas.y + 70;
  signers.forEach((signer, at) => {
    const left = page.left + at * step;
    canvas.pdf.strokeWith(ink.ink, 0.5).moveTo(left, y);
    canvas.pdf.lineTo(left + step - 18, y).stroke();
    canvas.write(t(`signature.${signer}`), { ...KICKER, colour: ink.ink }, left, y + 3);
    canvas.write(t('signatureHint'), FOOT, left, y + 16);
  });
}

function drawFooters(canvas: Canvas, { name, say, title, caveats }: ComposedDocument): void {
  const { count } = canvas.pdf.bufferedPageRange();
  const running = joined(caveats.length > 0 && say.t('provisional').toUpperCase(), title, say.setup.name);
  const lines = canvas.wrap(running, FOOT, page.width - 100);
  for (let index = name === 'report' ? 1 : 0; index < count; index++) {
    canvas.pdf.switchToPage(index);
    lines.forEach((line, row) => canvas.write(line, FOOT, page.left, page.bottom + 12 + row * 10));
    const number = say.t('page', { page: index + 1, pages: count });
    canvas.write(number, FOOT, page.left + page.width, page.bottom + 12, 'right');
  }
}

export function writePdf(document: ComposedDocument, pictures: CoverPictures = {}): Promise<Uint8Array> {
  const { name, say, title, sections } = document;
  const canvas = new Canvas(joined(title, say.setup.name), say.language);
  if (name === 'report') drawCover(canvas, document, pictures);
  drawMasthead(canvas, document);
  for (const section of sections) drawSection(canvas, section, document);
  if (name === 'statement') drawSignatures(canvas, document);
  drawFooters(canvas, document);
  canvas.pdf.end();
  return buffer(canvas.pdf);
}
