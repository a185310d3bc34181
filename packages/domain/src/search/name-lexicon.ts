import { Lexicon, type Word } from './lexicon';
import { givenNamesOf } from './nicknames';
import { soundsOf } from './sounds';
import { keyOf, piecesOf } from './words';

/** Its holders are mentions: see `mentionOf`. */
export type NameWord = Word<number>;

/** The words of people's names, reachable by spelling, by sound and by the given name they are short for. */
export class NameLexicon {
  readonly spellings = new Lexicon<number>();
  readonly sounds = new Lexicon<NameWord>();
  /** By word id. */
  readonly usualSounds: string[] = [];
  /** By the sound of the given name. */
  readonly nicknames = new Map<string, NameWord[]>();
  /** Names repeat their words, so each is folded once. */
  private readonly byWritten = new Map<string, NameWord[]>();

  /** The words in a run between spaces: the whole, then its pieces if punctuation parts it. */
  wordsIn(written: string): NameWord[] {
    let words = this.byWritten.get(written);
    if (!words) this.byWritten.set(written, (words = this.learn(written)));
    return words;
  }

  private learn(written: string): NameWord[] {
    const pieces = piecesOf(written);
    if (pieces.length === 0) return [];
    const whole = this.intern(pieces.join(''));
    // Folding drops the cedilla, and with it the reason why Gonçalves sounds like Gonsalves.
    if (/ç/i.test(written)) this.addSounds(whole, soundsOf(keyOf(written.replace(/ç/gi, 'ss'))));
    if (pieces.length === 1) return [whole];
    return [whole, ...pieces.filter((piece) => piece.length > 1).map((piece) => this.intern(piece))];
  }

  private intern(text: string): NameWord {
    const known = this.spellings.get(text);
    if (known) return known;
    const word = this.spellings.intern(text);
    const sounds = soundsOf(text);
    this.usualSounds[word.id] = sounds[0] ?? '';
    this.addSounds(word, sounds);
    for (const given of givenNamesOf(text, sounds[0] ?? '')) {
      this.nicknames.set(given, [...(this.nicknames.get(given) ?? []), word]);
    }
    return word;
  }

  private addSounds(word: NameWord, sounds: readonly string[]): void {
    for (const sound of sounds) this.sounds.intern(sound).holders.push(word);
  }
}
