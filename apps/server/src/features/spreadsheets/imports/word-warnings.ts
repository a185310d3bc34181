import type { ImportPreview, Language, PlannedParty, Reading, WordedWarning } from '@guestlist/domain';
import { translator } from '@guestlist/messages';
import { importErrors } from '@guestlist/messages/import-errors';
import { fieldLabel } from '@guestlist/messages/refusals';
import { describeOption, describeQuestion, describeWarning } from '@guestlist/messages/sheets';

function warning(code: string, message: string, { sheet, row }: { sheet?: string; row?: number }): WordedWarning {
  return { code, message, row, sheet: sheet || undefined };
}

/** For callers who saw no preview. So each question that a preview would have asked is a warning, with the answer used. */
export function wordReading(
  { sure, questions, warnings }: Pick<Reading, 'sure' | 'questions' | 'warnings'>,
  language: Language,
): WordedWarning[] {
  const t = translator(importErrors, language);
  const unsure = questions.map((question) => {
    const [taken] = question.options;
    const asked = describeQuestion(question, language);
    const message = taken ? t('answeredWith', { question: asked, answer: describeOption(taken, language) }) : asked;
    return warning('unsure', message, { sheet: question.sheet, row: question.rows[0] });
  });
  if (unsure.length === 0) unsure.push(warning('unsure', t('unsure'), {}));
  return [
    ...(sure ? [] : unsure),
    ...warnings.map((each) => warning(each.code, describeWarning(each, language), each)),
  ];
}

/** The reading's warnings, then each doubtful match, and all that the file asked for and did not get. */
export function wordImport(preview: ImportPreview, language: Language): WordedWarning[] {
  const t = translator(importErrors, language);
  function notFollowed({ sheet, people, dropped }: PlannedParty): WordedWarning[] {
    const found: WordedWarning[] = [];
    for (const [at, { row, fate, cells, conflicts, erased }] of people.entries()) {
      const warn = (code: keyof typeof importErrors.en.notFollowed, details?: object): number =>
        found.push(
          warning(code, t(`notFollowed.${code}`, { name: String(cells.name ?? '+1'), ...details }), { sheet, row }),
        );
      if (fate === 'deleted') warn('stays_deleted');
      if (erased) warn('stays_erased');
      if (conflicts)
        warn('value_kept', { fields: conflicts.map(({ field }) => fieldLabel(field, preview, language)).join(', ') });
      if (dropped && at === 0) warn('companions_kept', { more: dropped.length });
    }
    return found;
  }
  const doubts = preview.doubts.map((doubt) => {
    const names = { inFile: doubt.inFile.name, onList: doubt.onList.name };
    return warning('doubtful_match', t(doubt.same ? 'takenAsSame' : 'takenAsNew', names), doubt);
  });
  return [...wordReading(preview, language), ...doubts, ...preview.parties.flatMap(notFollowed)];
}
