import { fold } from '../text/fold';
import type { TextRange } from './found-guests';
import { keyOf } from './words';

export interface TextPart {
  text: string;
  matched: boolean;
}

/** Cuts a text into the runs to draw plain and the runs to draw highlighted. */
export function highlightParts(text: string, ranges: readonly TextRange[]): TextPart[] {
  const parts: TextPart[] = [];
  let done = 0;
  for (const [start, end] of ranges) {
    if (start > done) parts.push({ text: text.slice(done, start), matched: false });
    parts.push({ text: text.slice(start, end), matched: true });
    done = end;
  }
  if (done < text.length) parts.push({ text: text.slice(done), matched: false });
  return parts;
}

/** Where in a text as written each of some keys is, preferring a whole word, then a word's start. */
export function rangesOf(text: string, keys: readonly string[], toKey = keyOf): TextRange[] {
  let key = '';
  /** For each letter of `key`, where it came from. */
  const sources: number[] = [];
  const breaks = new Set([0]);
  for (let at = 0; at < text.length; at++) {
    const character = text.charAt(at);
    const letters = toKey(character);
    if (!letters && fold(character)) breaks.add(key.length);
    key += letters;
    while (sources.length < key.length) sources.push(at);
  }
  breaks.add(key.length);

  const marked = new Uint8Array(text.length);
  for (const wanted of keys.filter(Boolean)) {
    let best: { start: number; end: number; merit: number } | undefined;
    for (let at = key.indexOf(wanted); at >= 0; at = key.indexOf(wanted, at + 1)) {
      const start = sources[at] ?? 0;
      const end = (sources[at + wanted.length - 1] ?? 0) + 1;
      const merit = (marked[start] ? 0 : 4) + (breaks.has(at) ? 2 : 0) + (breaks.has(at + wanted.length) ? 1 : 0);
      if (!best || merit > best.merit) best = { start, end, merit };
    }
    if (best) marked.fill(1, best.start, best.end);
  }

  const ranges: [number, number][] = [];
  for (let at = 0; at < text.length; at++) {
    const open = ranges[ranges.length - 1];
    // An accent written as a character of its own stays with its letter.
    if (open?.[1] === at && (marked[at] || !fold(text.charAt(at)))) open[1]++;
    else if (marked[at]) ranges.push([at, at + 1]);
  }
  return ranges;
}
