import type { ImportChoices, ImportPreview } from '@guestlist/domain';

export interface Editing {
  preview: ImportPreview;
  choices: ImportChoices;
  onChange: (choices: ImportChoices) => void;
}

/** Another reading gives other rows, so the answers about doubtful matches no longer hold. */
export function withReading(choices: ImportChoices, changes: ImportChoices): ImportChoices {
  return { ...choices, ...changes, matches: undefined };
}

export function hasSeveralSheets({ sheets }: ImportPreview): boolean {
  return sheets.filter(({ used }) => used).length > 1;
}
