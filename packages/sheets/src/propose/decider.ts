import type { Correction, ReadingQuestion } from '@guestlist/domain';
import { wordingKey } from '../apply/wordings';

export type CorrectionOf<Kind extends Correction['kind']> = Extract<Correction, { kind: Kind }>;

/** One way to settle a point of the layout. Scores are points of evidence: a clear header is worth about 3. */
export interface Option<Said extends Correction = Correction> {
  correction: Said;
  score: number;
}

export type Topic = Pick<ReadingQuestion, 'code' | 'column' | 'value'> & { rows?: number[] };

/** A point that the evidence settled. A rival's score is relative to that of the chosen option. */
export interface Decision {
  topic: Topic;
  chosen: Correction;
  rivals: Option[];
}

/** Equal for two corrections about the same thing. */
export function subjectOf(correction: Correction): string {
  if (correction.kind === 'answer') return `answer ${wordingKey(correction.wording)}`;
  if (correction.kind === 'sizes')
    return `sizes ${correction.sizes.map(({ row, nameColumn }) => `${row}:${nameColumn}`).join()}`;
  if (correction.kind === 'marked') return correction.mark;
  if (correction.kind === 'rows' || correction.kind === 'names') return `${correction.kind} ${correction.rows?.join()}`;
  return 'column' in correction ? `${correction.kind} ${correction.column}` : correction.kind;
}

export function best<Scored extends { score: number }>(options: Scored[]): Scored | undefined {
  return options.reduce<Scored | undefined>((top, each) => (top && top.score >= each.score ? top : each), undefined);
}

/** Settles each point of one sheet's layout: as corrected, or else by the evidence, noting what came second. */
export class Decider {
  readonly sheet: string;
  decisions: Decision[] = [];
  readonly #pins = new Map<string, Correction>();

  constructor(sheet: string, corrections: Correction[]) {
    this.sheet = sheet;
    for (const correction of corrections) {
      if ('sheet' in correction && correction.sheet !== sheet) continue;
      this.#pins.delete(subjectOf(correction));
      this.#pins.set(subjectOf(correction), correction);
    }
  }

  /** In the order made. */
  pinned<Kind extends Correction['kind']>(kind: Kind): CorrectionOf<Kind>[] {
    return [...this.#pins.values()].filter((each): each is CorrectionOf<Kind> => each.kind === kind);
  }

  /** Drops a column's decision, once a later one has given the column another use. */
  overrule(column: number): void {
    this.decisions = this.decisions.filter(({ chosen }) => chosen.kind !== 'column' || chosen.column !== column);
  }

  /** The first option wins a tie, so it should be the literal one. */
  choose<Said extends Correction>(topic: Topic, first: Option<Said>, ...others: Option<Said>[]): Said {
    const pin = this.#pins.get(subjectOf(first.correction));
    if (pin) return pin as Said;
    const top = best([first, ...others]) ?? first;
    const rivals = [first, ...others]
      .filter((option) => option !== top)
      .map(({ correction, score }) => ({ correction, score: score - top.score }));
    if (rivals.length > 0) this.decisions.push({ topic, chosen: top.correction, rivals });
    return top.correction;
  }
}
