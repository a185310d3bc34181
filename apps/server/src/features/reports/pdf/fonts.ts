import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { inflateSync } from 'node:zlib';
import { create, type Font } from 'fontkit';

const FILES = {
  regular: '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
  bold: '@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf',
  serif: '@expo-google-fonts/source-serif-4/600SemiBold/SourceSerif4_600SemiBold.ttf',
  emoji: '@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
  /** Plain, but it has every script of Unicode's basic plane, whatever the file's name says. */
  universal: '@fontsource/unifont/files/unifont-latin-400-normal.woff',
};
export type Face = keyof typeof FILES;

const FALLBACKS: Face[] = ['regular', 'emoji', 'universal'];

const loaded = new Map<Face, { bytes: Buffer; font: Font }>();

/** WOFF 1.0 to the plain font inside. Given the WOFF itself, fontkit inflates all the outlines for each glyph. */
function unwrapWoff(woff: Buffer): Buffer {
  const count = woff.readUInt16BE(12);
  const font = Buffer.alloc(woff.readUInt32BE(16));
  woff.copy(font, 0, 4, 8);
  font.writeUInt16BE(count, 4);
  for (let table = 0, end = 12 + 16 * count; table < count; table++) {
    const field = (index: number): number => woff.readUInt32BE(44 + 20 * table + 4 * index);
    const [tag, offset, storedLength, length, checksum] = [field(0), field(1), field(2), field(3), field(4)];
    const stored = woff.subarray(offset, offset + storedLength);
    [tag, checksum, end, length].forEach((value, index) => font.writeUInt32BE(value, 12 + 16 * table + 4 * index));
    (storedLength < length ? inflateSync(stored) : stored).copy(font, end);
    end += Math.ceil(length / 4) * 4;
  }
  return font;
}

export function fontOf(face: Face): { bytes: Buffer; font: Font } {
  let found = loaded.get(face);
  if (!found) {
    const file = readFileSync(createRequire(import.meta.url).resolve(FILES[face]));
    const bytes = face === 'universal' ? unwrapWoff(file) : file;
    loaded.set(face, (found = { bytes, font: create(bytes) as Font }));
  }
  return found;
}

export interface Run {
  face: Face;
  text: string;
}

/** Cuts text into runs that one font can draw. What no font has is spelled out as its code, never dropped. */
export function runsOf(text: string, face: Face): Run[] {
  if (/^[ -~]*$/.test(text)) return [{ face, text }];
  const runs: Run[] = [];
  for (const character of text) {
    const code = character.codePointAt(0) ?? 0;
    const last = runs.at(-1);
    // A joiner stays with its emoji, and a space with its words, so that those of a right-to-left name keep their order.
    const staysInRun = last && character === (last.face === 'emoji' ? '\u200d' : ' ');
    const candidates = staysInRun ? [last.face] : [face, ...FALLBACKS];
    const found = candidates.find((each) => fontOf(each).font.hasGlyphForCodePoint(code));
    const run = { face: found ?? face, text: found ? character : `[U+${code.toString(16).toUpperCase()}]` };
    if (last?.face === run.face) last.text += run.text;
    else runs.push(run);
  }
  return runs;
}
