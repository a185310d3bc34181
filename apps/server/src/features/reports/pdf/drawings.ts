import type { Language } from '@guestlist/domain';
import { cellText, type Row } from '@guestlist/messages/documents';
import { ink, lineHeight, page, type Canvas, type TextStyle } from './canvas';

const FIGURE: TextStyle = { face: 'serif', size: 26, colour: ink.ink };
const CAPTION: TextStyle = { face: 'regular', size: 8, colour: ink.faded };
const AXIS: TextStyle = { face: 'regular', size: 7, colour: ink.faded };
const FIGURE_HEIGHT = 54;
const CHART_HEIGHT = 100;
const BARS_PER_CHART = 48;

export function drawFigures(canvas: Canvas, rows: Row[], language: Language): void {
  const perLine = rows.length > 4 ? 3 : rows.length;
  const width = page.width / perLine;
  rows.forEach(({ cells: [label = '', value = ''] }, index) => {
    const left = page.left + (index % perLine) * width;
    const top = canvas.y + Math.floor(index / perLine) * FIGURE_HEIGHT;
    canvas.write(cellText(value, language), FIGURE, left, top);
    canvas.wrap(cellText(label, language), CAPTION, width - 8).forEach((line, row) => {
      canvas.write(line, CAPTION, left, top + 33 + row * lineHeight(CAPTION));
    });
  });
  canvas.y += Math.ceil(rows.length / perLine) * FIGURE_HEIGHT;
}

/** Half a day to a chart. A longer event goes on in another, to the same scale. */
export function drawBars(canvas: Canvas, rows: Row[], language: Language): void {
  const bars = rows.map(({ cells: [label = '', value] }) => ({
    label: cellText(label, language),
    value: Number(value),
  }));
  const tallest = bars.reduce((most, { value }) => Math.max(most, value), 1);
  const step = Math.min(44, page.width / Math.min(bars.length, BARS_PER_CHART));
  for (let start = 0; start < bars.length; start += BARS_PER_CHART) {
    canvas.makeRoom(CHART_HEIGHT + 36);
    const base = canvas.y + CHART_HEIGHT + 14;
    let labelled = -Infinity;
    bars.slice(start, start + BARS_PER_CHART).forEach(({ label, value }, index) => {
      const middle = page.left + (index + 0.5) * step;
      const height = (value / tallest) * CHART_HEIGHT;
      const count = cellText(value, language);
      if (value > 0) {
        canvas.pdf
          .fillWith(ink.accent)
          .rect(middle - step * 0.4, base - height, step * 0.8, height)
          .fill();
        const size = Math.min(AXIS.size, (AXIS.size * step) / canvas.widthOf(count, AXIS));
        canvas.write(count, { ...AXIS, size }, middle, base - height - size - 3, 'middle');
      }
      const half = canvas.widthOf(label, AXIS) / 2;
      if (middle - half < labelled + 6) return;
      canvas.write(label, AXIS, middle, base + 3, 'middle');
      labelled = middle + half;
    });
    canvas.rule(ink.ink, base);
    canvas.y = base + 16;
  }
}
