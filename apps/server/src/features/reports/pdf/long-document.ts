import PDFDocument from 'pdfkit';

/**
 * pdfkit keeps a buffer for each drawing instruction until the file ends, and sets a colour again for each stroke and
 * word. Over thousands of pages that was most of the work. This keeps a buffer for each page, and skips the repeats.
 */
export class LongDocument extends PDFDocument {
  private pen?: { page: PDFKit.PDFPage; instructions: string[]; fill?: string; stroke?: string; width?: number };

  override addContent(instruction: string): this {
    this.currentPen().instructions.push(instruction);
    return this;
  }

  fillWith(colour: string): this {
    const pen = this.currentPen();
    if (pen.fill !== colour) this.fillColor((pen.fill = colour));
    return this;
  }

  strokeWith(colour: string, width: number): this {
    const pen = this.currentPen();
    if (pen.stroke !== colour) this.strokeColor((pen.stroke = colour));
    if (pen.width !== width) this.lineWidth((pen.width = width));
    return this;
  }

  /** It brings back earlier colours, so the next ones must be set again. */
  override restore(): this {
    Object.assign(this.currentPen(), { fill: undefined, stroke: undefined, width: undefined });
    return super.restore();
  }

  override end(): void {
    this.finishPage();
    super.end();
  }

  private currentPen(): NonNullable<LongDocument['pen']> {
    if (this.pen?.page === this.page) return this.pen;
    this.finishPage();
    return (this.pen = { page: this.page, instructions: [] });
  }

  private finishPage(): void {
    this.pen?.page.write(Buffer.from(`${this.pen.instructions.join('\n')}\n`, 'latin1'));
  }
}
