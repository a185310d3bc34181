import { isFieldSeenBy, type Report } from '@guestlist/domain';
import { breakdownSections } from './report-sections';
import type { Section } from './section';
import type { Wording } from './wording';

/** The report's file is for the client, who may not see every field. */
export function printedBreakdowns(report: Report, say: Wording): Section[] {
  const seen = new Set(say.setup.fields.flatMap((field) => (isFieldSeenBy('client', field) ? field.id : [])));
  return breakdownSections({ ...report, byField: report.byField.filter(({ id }) => seen.has(id)) }, say);
}
