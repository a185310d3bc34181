import type { ReadingQuestion, ReadingQuestionCode, ReadingWarning, ReadingWarningCode } from '@guestlist/domain';
import { titleOf, type Column } from './columns/column';
import { shorten } from './parties/fit-limits';

const SHOWN_LENGTH = 160;

/** Collects what the producer should know about one sheet, and holds their answers. */
export class SheetLog {
  readonly warnings: ReadingWarning[] = [];
  readonly questions: ReadingQuestion[] = [];
  readonly sheet: string;
  readonly #answers: Record<string, boolean>;

  constructor(sheet: string, answers: Record<string, boolean> = {}) {
    this.sheet = sheet;
    this.#answers = answers;
  }

  warn(code: ReadingWarningCode, row?: number, value?: string, column?: Column): void {
    this.warnings.push({
      code,
      sheet: this.sheet,
      row,
      column: column && shorten(titleOf(column), SHOWN_LENGTH),
      value: value && shorten(value, SHOWN_LENGTH),
    });
  }

  /** The producer's answer, or else `assumed`. A question is put once. */
  ask(code: ReadingQuestionCode, assumed: boolean, column?: Column): boolean {
    const id = `${code}:${column?.index ?? ''}:${this.sheet}`;
    const asked = this.questions.find((question) => question.id === id);
    if (asked) return asked.answer;
    const answer = this.#answers[id] ?? assumed;
    this.questions.push({
      id,
      code,
      sheet: this.sheet,
      column: column && shorten(titleOf(column), SHOWN_LENGTH),
      answer,
      rows: [],
      options: [],
    });
    return answer;
  }
}
