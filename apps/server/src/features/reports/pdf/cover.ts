import { joined } from '@guestlist/messages/documents';
import { bannerOf, paletteOf } from '@guestlist/theme/event-palette';
import type { ComposedDocument } from '../compose-document';
import { page, type Canvas } from './canvas';
import { band, fitText } from './fit-text';

export interface CoverPictures {
  cover?: Uint8Array;
  logo?: Uint8Array;
}

/** A first page in the event's look, signed by its producer. */
export function drawCover(canvas: Canvas, document: ComposedDocument, { cover, logo }: CoverPictures): void {
  const { say, title, facts, caveats } = document;
  const { pdf } = canvas;
  const { look = {}, name } = say.setup;
  const colours = paletteOf(look.colour);
  const { width, height } = pdf.page;
  const top = height * (cover ? 0.46 : 0.3);
  if (cover) {
    pdf.save().rect(0, 0, width, top).clip();
    pdf.image(Buffer.from(cover), 0, 0, { cover: [width, top], align: 'center', valign: 'center' }).restore();
  }
  pdf.fillWith(bannerOf(look.colour).banner);
  pdf.rect(0, cover ? top : 0, width, cover ? 6 : top).fill();

  const words = { x: page.left, y: top + 40, width: page.width, height: 220 };
  const kicker = joined(title, caveats.length > 0 && say.t('provisional')).toUpperCase();
  fitText(canvas, kicker, { face: 'bold', size: 10, colour: colours.accent }, band(words, 0, 0.15));
  fitText(canvas, name, { face: 'serif', size: 36, colour: colours.ink }, band(words, 0.15, 0.7));
  fitText(canvas, facts[0] ?? '', { face: 'regular', size: 12, colour: colours.faded }, band(words, 0.7, 0.9));

  if (logo) {
    pdf.image(Buffer.from(logo), width / 2 - 70, height - 150, { fit: [140, 54], align: 'center', valign: 'bottom' });
  }
  const signature = { ...words, y: height - 90, height: 30 };
  fitText(canvas, joined(look.producer, look.contact), { face: 'regular', size: 10, colour: colours.faded }, signature);
  pdf.addPage();
}
