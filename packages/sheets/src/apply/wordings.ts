import type { AnswerMeaning, Layout, Wording } from '@guestlist/domain';
import { readRsvp } from '../cells/answers';
import { wordsOf } from '../words/words';
import { shorten, SHOWN_LENGTH } from '../words/shorten';

/** More than this is free text, not a set of answers. */
const MOST_LISTED = 100;

/** Equal for "Sim", "SIM" and "sim!". */
export function wordingKey(text: string): string {
  const shown = shorten(text, SHOWN_LENGTH);
  return wordsOf(shown) || shown;
}

/** Gives each way of wording an answer one meaning, and counts how often it is met. */
export class Wordings {
  readonly #set: Map<string, AnswerMeaning>;
  readonly #met = new Map<string, Wording>();

  constructor(answers: Layout['answers']) {
    this.#set = new Map(answers.map(({ wording, meaning }) => [wordingKey(wording), meaning]));
  }

  /** Undefined where it is not understood. */
  read(text: string, parse = readAnswer): AnswerMeaning | undefined {
    const key = wordingKey(text);
    let wording = this.#met.get(key);
    if (!wording) {
      const meaning = this.#set.get(key) ?? parse(text);
      wording = { wording: shorten(text, SHOWN_LENGTH), meaning: meaning ?? 'none', known: Boolean(meaning), count: 0 };
      this.#met.set(key, wording);
    }
    wording.count += 1;
    return wording.known ? wording.meaning : undefined;
  }

  /** The commonest first. */
  list(): Wording[] {
    return [...this.#met.values()].sort((a, b) => b.count - a.count).slice(0, MOST_LISTED);
  }
}

function readAnswer(text: string): AnswerMeaning | undefined {
  // An unticked checkbox is not a refusal.
  return /^(?:false|falso|0)$/i.test(text) ? 'none' : readRsvp(text);
}
