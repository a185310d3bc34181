export interface Word<Holder> {
  id: number;
  text: string;
  /** Where the word is used, once for each use. */
  holders: Holder[];
}

/**
 * Distinct words and who holds each. They are also strung into one text, so that the engine's own `indexOf` does the
 * scanning. A word that nobody holds any longer stays, and finds nobody.
 */
export class Lexicon<Holder> {
  readonly words: Word<Holder>[] = [];
  private readonly byText = new Map<string, Word<Holder>>();
  /** Each word, after a line break. */
  private strung = '';
  private readonly starts: number[] = [];

  get(text: string): Word<Holder> | undefined {
    return this.byText.get(text);
  }

  intern(text: string): Word<Holder> {
    let word = this.byText.get(text);
    if (!word) {
      word = { id: this.words.length, text, holders: [] };
      this.words.push(word);
      this.byText.set(text, word);
      this.starts.push(this.strung.length);
      this.strung += `\n${text}`;
    }
    return word;
  }

  startingWith(text: string): Word<Holder>[] {
    return this.containing(`\n${text}`);
  }

  containing(text: string): Word<Holder>[] {
    const { strung, starts, words } = this;
    const found: Word<Holder>[] = [];
    let id = 0;
    for (let at = strung.indexOf(text); at >= 0; at = strung.indexOf(text, starts[id] ?? Infinity)) {
      // Gallops, since hits may be in the next word or thousands of words on.
      for (let step = 1; step > 0;) {
        if ((starts[id + step] ?? Infinity) <= at) {
          id += step;
          step *= 2;
        } else step >>= 1;
      }
      const word = words[id++];
      if (!word) break;
      found.push(word);
    }
    return found;
  }

  /** Includes every word that is, or starts with, `text` but for one slip: a slip leaves one of its ends whole. */
  near(text: string): Word<Holder>[] {
    const middle = (text.length - 1) >> 1;
    return this.startingWith(text.slice(0, middle)).concat(this.containing(text.slice(middle + 1)));
  }
}

export function release<Holder>({ holders }: Word<Holder>, holder: Holder): void {
  const at = holders.lastIndexOf(holder);
  if (at >= 0) holders.splice(at, 1);
}
