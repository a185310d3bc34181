import type {
  Correction,
  ImportChoices,
  ImportReview,
  ReadingQuestion,
  ReviewedLine,
  SheetView,
} from '@guestlist/domain';

export interface Upload {
  id: string;
  /** Empty for pasted text. */
  name: string;
}

/** Something that was on screen when the producer acted on it, and its place among its like. */
export interface Placed<Item> {
  item: Item;
  at: number;
}

/** One thing that the producer said about how the file is read. */
export interface Step {
  /** A later step on the same subject replaces this one. */
  subject?: string;
  corrections: Correction[];
  /** The next reading no longer has an answered question or a line that was switched off, yet they stay on screen. */
  question?: Placed<ReadingQuestion> & { option: number };
  line?: Placed<ReviewedLine>;
}

/** An upload, with all that the producer has said about it. It is kept on the device until Import or Cancel. */
export interface ImportDraft {
  upload: Upload;
  steps: Step[];
  choices: Omit<ImportChoices, 'corrections'>;
}

/** What each part of the preview is given. */
export interface Reviewing {
  review: ImportReview;
  draft: ImportDraft;
  onChange: (draft: ImportDraft) => void;
  /** Turns the sheet to these rows. */
  onView: (view: SheetView) => void;
}

export function correctionsOf({ steps }: ImportDraft): Correction[] {
  return steps.flatMap(({ corrections }) => corrections);
}

/** Another reading gives other people, so the answers about doubtful matches no longer hold. */
export function withSteps(draft: ImportDraft, steps: Step[]): ImportDraft {
  return { ...withChoices(draft, { matches: undefined }), steps };
}

export function withStep(draft: ImportDraft, step: Step): ImportDraft {
  return withSteps(draft, [...draft.steps.filter(({ subject }) => !subject || subject !== step.subject), step]);
}

export function withCorrection(draft: ImportDraft, correction: Correction): ImportDraft {
  return withStep(draft, { corrections: [correction] });
}

export function withChoices(draft: ImportDraft, choices: ImportDraft['choices']): ImportDraft {
  return { ...draft, choices: { ...draft.choices, ...choices } };
}

type OfKind<Kind> = Extract<Correction, { kind: Kind }>;

/** What was last said on a point, of this file or an earlier one. A control shows it while the server still reads. */
export function lastSaid<Kind extends Correction['kind']>(
  { review, draft }: Pick<Reviewing, 'review' | 'draft'>,
  kind: Kind,
  about: Partial<OfKind<Kind>> = {},
): OfKind<Kind> | undefined {
  const isAbout = (each: Correction): each is OfKind<Kind> =>
    each.kind === kind && Object.entries(about).every(([key, value]) => Reflect.get(each, key) === value);
  return [...review.recalled, ...correctionsOf(draft)].filter(isAbout).pop();
}

/** The reading's items, with those that the producer acted on back in their places, so that nothing moves. */
export function withPlaced<Item extends { id: string }>(live: Item[], placed: Placed<Item>[]): Item[] {
  const items = live.filter(({ id }) => !placed.some(({ item }) => item.id === id));
  for (const { item, at } of [...placed].sort((a, b) => a.at - b.at)) items.splice(at, 0, item);
  return items;
}

/** How many answers Import is waiting for. */
export function answersAwaited(review: ImportReview, draft: ImportDraft): number {
  return review.questions.filter(({ id }) => !draft.steps.some(({ subject }) => subject === id)).length;
}

/** A sheet is named only where several were read. */
export function sheetToName({ sheets }: ImportReview, sheet: string): string | undefined {
  return sheets.filter(({ used }) => used).length > 1 ? sheet : undefined;
}
