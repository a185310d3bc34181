import type { Language } from '@guestlist/domain';
import { cellText, type Column, type Row } from '@guestlist/messages/documents';
import { ink, lineHeight, page, type Canvas, type TextStyle } from './canvas';
import { columnWidths } from './column-widths';

const HEADER: TextStyle = { face: 'bold', size: 7, colour: ink.faded };
const HEADING: TextStyle = { face: 'serif', size: 13, colour: ink.accent };
const PLAIN: TextStyle = { face: 'regular', size: 9, colour: ink.ink };
const TOTAL: TextStyle = { face: 'bold', size: 10, colour: ink.ink };
const [GUTTER, PADDING, INDENT, BOX] = [8, 2.5, 14, 9];

/** Measuring is slow, so of a column's words only this many are measured: those with the most letters. */
const WORDS_MEASURED = 200;

/** The width at which no word of a column breaks. Figures and times stay on one line. */
function leastWidth(canvas: Canvas, column: Column, index: number, rows: Row[], language: Language): number {
  const styles = new Map<string, Row['style']>();
  for (const { cells, style } of rows) {
    const text = style === 'heading' ? '' : cellText(cells[index] ?? '', language);
    for (const word of column.numeric || column.time ? [text] : text.split(/\s/))
      styles.set(word, style ?? styles.get(word));
  }
  const longest = [...styles].sort(([a], [b]) => b.length - a.length).slice(0, WORDS_MEASURED);
  const widths = longest.map(
    ([word, style]) => canvas.widthOf(word, style === 'total' ? TOTAL : PLAIN) + indentOf(style, index),
  );
  const heading = column.label.toUpperCase().split(' ');
  return Math.ceil(Math.max(...widths, ...heading.map((word) => canvas.widthOf(word, HEADER)))) + 1;
}

function indentOf(style: Row['style'], column: number): number {
  return style === 'under' && column < 2 ? INDENT : 0;
}

/** A table that runs over as many pages as it needs, with its header and its current heading on each. */
export function drawTable(canvas: Canvas, columns: Column[], rows: Row[], language: Language): void {
  const needs = columns.map((column, index) => ({
    weight: column.weight,
    least: leastWidth(canvas, column, index, rows, language) + GUTTER,
  }));
  let edge = page.left;
  const places = columnWidths(needs, page.width + GUTTER).map((width, index) => {
    const place = { left: edge, width: width - GUTTER, numeric: columns[index]?.numeric };
    edge += width;
    return place;
  });
  let heading: string | undefined;

  function drawBox(ticked: boolean, left: number): void {
    const top = canvas.y + 1.5;
    const box = canvas.pdf.strokeWith(ink.ink, 0.7).rect(left, top, BOX, BOX);
    if (ticked)
      box
        .moveTo(left + 2, top + 4.5)
        .lineTo(left + 4, top + 7)
        .lineTo(left + 7.5, top + 2);
    box.stroke();
  }

  function drawCells({ cells, style }: Row, text: TextStyle): void {
    const set = places.map(({ left, width, numeric }, index) => {
      const cell = cells[index] ?? '';
      const indent = indentOf(style, index);
      const lines = typeof cell === 'boolean' ? [] : canvas.wrap(cellText(cell, language), text, width - indent);
      return { cell, lines, numeric, x: numeric ? left + width : left + indent };
    });
    const height = Math.max(...set.map(({ lines }) => lines.length));
    // A row moves to the next page whole, unless it is very tall.
    makeRoom(Math.min(height, 8) * lineHeight(text) + 2 * PADDING);
    canvas.y += PADDING;
    for (let line = 0; line < height; line++) {
      makeRoom(lineHeight(text));
      for (const { cell, lines, numeric, x } of set) {
        if (typeof cell === 'boolean' && line === 0) drawBox(cell, x);
        canvas.write(lines[line] ?? '', text, x, canvas.y, numeric ? 'right' : 'left');
      }
      canvas.y += lineHeight(text);
    }
    canvas.y += PADDING;
  }

  function drawHeader(): void {
    drawCells({ cells: columns.map(({ label }) => label.toUpperCase()) }, HEADER);
    canvas.rule(ink.ink);
    if (heading !== undefined) drawHeading(heading);
  }

  function drawHeading(text: string): void {
    canvas.y += 6;
    canvas.paragraph(text, HEADING);
    canvas.rule(ink.edge);
  }

  function makeRoom(height: number): void {
    if (canvas.makeRoom(height)) drawHeader();
  }

  drawHeader();
  for (const row of rows) {
    if (row.style === 'heading') {
      heading = cellText(row.cells[0] ?? '', language);
      if (canvas.makeRoom(60)) drawHeader();
      else drawHeading(heading);
    } else if (row.style === 'total') {
      canvas.rule(ink.ink);
      drawCells(row, TOTAL);
      canvas.doubleRule();
    } else {
      drawCells(row, PLAIN);
      canvas.rule();
    }
  }
}
