import type { MarkedSheet, Reading, ReadingChoices, Remembered } from '@guestlist/domain';
import { applyLayout } from './apply/apply-layout';
import { accountOf } from './explain/account';
import { describeSheet, markSheet } from './explain/describe-sheet';
import { recall, toRemember } from './explain/memory';
import { askQuestions } from './explain/questions';
import { warningsOf } from './explain/warnings';
import type { OpenedFile } from './files/read-grids';
import { proposeLayout } from './propose/propose-layout';
import { SheetProposer } from './propose/sheet-proposer';

export interface ReadOptions {
  /** Phones without a country code are read as this country's. */
  country: string;
  choices?: ReadingChoices;
  /** What the account kept from earlier files. */
  remembered?: Remembered[];
}

/** Proposes a layout, applies it, and explains the result. */
export function readList(file: OpenedFile, options: ReadOptions): { reading: Reading; marked: () => MarkedSheet[] } {
  const country = options.country.toUpperCase();
  const given = options.choices?.corrections ?? [];
  const separatorIn = (corrections: typeof given): Reading['separator'] =>
    corrections.findLast((each) => each.kind === 'separator')?.separator;
  const recalled = recall(file(separatorIn(given)), options.remembered ?? []);
  const corrections = [...recalled, ...given];
  const grids = file(separatorIn(corrections));

  const proposal = proposeLayout(
    grids.map((grid) => new SheetProposer(grid, country)),
    corrections,
  );
  const applied = applyLayout(grids, proposal.layout, country);
  const warnings = warningsOf(proposal, applied);
  const questions = askQuestions(proposal, applied, warnings, corrections);
  const { people, parties, fields, wordings, sheets } = applied;
  const reading: Reading = {
    people,
    sure: questions.length === 0 && people > 0,
    questions,
    account: sheets.flatMap(accountOf),
    wordings,
    separator: proposal.layout.separator,
    sheets: sheets.map(describeSheet),
    fields,
    warnings,
    parties,
    recalled,
    remember: toRemember(sheets, corrections),
  };
  return { reading, marked: () => sheets.map(markSheet) };
}
