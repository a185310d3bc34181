import type { Doubt, Language, ReadingWarning, WordedWarning } from '@guestlist/domain';
import { translator } from '@guestlist/messages';
import { importErrors } from '@guestlist/messages/import-errors';
import { describeWarning } from '@guestlist/messages/sheets';
import { mapInTurns } from '../../../base/workers/packing';

/** For callers who saw no preview. So a doubtful match, which a preview would have asked about, is a warning too. */
export function wordWarnings(
  { warnings, doubts = [] }: { warnings: ReadingWarning[]; doubts?: Doubt[] },
  language: Language,
): Promise<WordedWarning[]> {
  const t = translator(importErrors, language);
  return mapInTurns([...warnings, ...doubts], (each): WordedWarning => {
    const place = { row: each.row, sheet: each.sheet || undefined };
    if ('code' in each) return { code: each.code, message: describeWarning(each, language), ...place };
    const names = { inFile: each.inFile.name, onList: each.onList.name };
    return { code: 'doubtful_match', message: t(each.same ? 'takenAsSame' : 'takenAsNew', names), ...place };
  });
}
