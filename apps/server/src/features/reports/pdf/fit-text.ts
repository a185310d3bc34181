import { lineHeight, type Canvas, type TextStyle } from './canvas';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Below this size a long word is broken, and no longer shrunk. */
const SMALLEST_FOR_A_WORD = 8;

export function inset({ x, y, width, height }: Box, margin: number): Box {
  return { x: x + margin, y: y + margin, width: width - 2 * margin, height: height - 2 * margin };
}

/** The part of a box between two shares of its height. */
export function band(box: Box, from: number, to: number): Box {
  return { ...box, y: box.y + from * box.height, height: (to - from) * box.height };
}

/** Centres text in a box, in the style's size or as much smaller as it takes. Nothing is cut off. */
export function fitText(canvas: Canvas, text: string, largest: TextStyle, box: Box): void {
  const widest = text.split(/\s+/).reduce((most, word) => Math.max(most, canvas.widthOf(word, largest)), 1);
  const sizeForWords = Math.max((largest.size * (box.width - 1)) / widest, SMALLEST_FOR_A_WORD);
  const style = { ...largest, size: Math.min(largest.size, sizeForWords) };
  let lines = canvas.wrap(text, style, box.width);
  while (lines.length * lineHeight(style) > box.height) {
    style.size *= 0.92;
    lines = canvas.wrap(text, style, box.width);
  }
  const top = box.y + (box.height - lines.length * lineHeight(style)) / 2;
  lines.forEach((line, at) => canvas.write(line, style, box.x + box.width / 2, top + at * lineHeight(style), 'middle'));
}
