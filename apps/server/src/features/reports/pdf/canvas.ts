import { palettes } from '@guestlist/theme';
import { fontOf, runsOf, type Face, type Run } from './fonts';
import { LongDocument } from './long-document';

export const ink = palettes.light;
export const page = { left: 42, top: 46, width: 511, bottom: 788 };

/** A joiner before a picture is not among them: it makes several emoji into one. */
const INVISIBLES = /(?!\u200d\p{Extended_Pictographic})\p{Default_Ignorable_Code_Point}/gu;
const graphemes = new Intl.Segmenter();

export interface TextStyle {
  face: Face;
  size: number;
  colour: string;
}

export function lineHeight({ size }: TextStyle): number {
  return size * 1.35;
}

/** Pages, A4 by default, with a cursor. It sets text itself, because pdfkit cannot fall back from one font to another. */
export class Canvas {
  readonly pdf: LongDocument;
  y = page.top;
  private readonly registered = new Set<Face>();

  constructor(title: string, lang: string, paper: Pick<PDFKit.PDFDocumentOptions, 'size' | 'layout'> = { size: 'A4' }) {
    this.pdf = new LongDocument({
      ...paper,
      margin: 0,
      autoFirstPage: false,
      bufferPages: true,
      lang,
      info: { Title: title },
    });
    this.pdf.addPage();
  }

  /** Turns the page unless this much height is left, and says whether it did. */
  makeRoom(height: number): boolean {
    if (this.y + height <= page.bottom) return false;
    this.pdf.addPage();
    this.y = page.top;
    return true;
  }

  widthOf(text: string, style: TextStyle): number {
    return runsOf(text, style.face).reduce((sum, run) => sum + this.use(run, style).widthOfString(run.text), 0);
  }

  /** Lines that fit the width, ready for `write`. Nothing is cut off: a word that is too long is broken. */
  wrap(raw: string, style: TextStyle, width: number): string[] {
    const visible = raw.normalize('NFC').replace(INVISIBLES, '');
    const text = visible.replace(/[\p{Cc} ]+/gu, ' ').trim();
    const fits = (line: string): boolean => this.widthOf(line, style) <= width;
    if (text === '' || fits(text)) return [text];
    const lines: string[] = [];
    let line = '';
    for (const word of text.split(' ')) {
      const pieces = fits(word) ? [word] : Array.from(graphemes.segment(word), ({ segment }) => segment);
      for (const [index, piece] of pieces.entries()) {
        const longer = line + (index === 0 && line ? ' ' : '') + piece;
        const isFull = line !== '' && !fits(longer);
        if (isFull) lines.push(line);
        line = isFull ? piece : longer;
      }
    }
    return [...lines, line];
  }

  /** One line, with its top at `y`. `x` is its left edge, or its right edge or middle. */
  write(text: string, style: TextStyle, x: number, y: number, anchor: 'left' | 'middle' | 'right' = 'left'): void {
    if (text === '') return;
    let left = anchor === 'left' ? x : x - this.widthOf(text, style) / (anchor === 'middle' ? 2 : 1);
    const runs = runsOf(text, style.face);
    for (const run of runs) {
      // Given features, pdfkit shapes a run whole and not word by word, which right-to-left text needs.
      const features = run.face === 'universal' ? [] : undefined;
      const pdf = this.use(run, style).fillWith(style.colour);
      pdf.text(run.text, left, y + style.size, { lineBreak: false, baseline: 'alphabetic', features });
      if (run !== runs.at(-1)) left += pdf.widthOfString(run.text);
    }
  }

  paragraph(text: string, style: TextStyle): void {
    for (const line of this.wrap(text, style, page.width)) {
      this.makeRoom(lineHeight(style));
      this.write(line, style, page.left, this.y);
      this.y += lineHeight(style);
    }
  }

  rule(colour = ink.rule, y = this.y): void {
    this.pdf
      .strokeWith(colour, 0.5)
      .moveTo(page.left, y)
      .lineTo(page.left + page.width, y)
      .stroke();
  }

  doubleRule(): void {
    this.rule(ink.ink);
    this.rule(ink.ink, this.y + 2);
  }

  private use({ face }: Run, { size }: TextStyle): LongDocument {
    if (!this.registered.has(face)) this.pdf.registerFont(face, fontOf(face).bytes);
    this.registered.add(face);
    return this.pdf.font(face).fontSize(size);
  }
}
