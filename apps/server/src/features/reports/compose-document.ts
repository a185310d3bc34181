import {
  eventDateTime,
  isFieldSeenBy,
  reportOf,
  statementOf,
  type Caveat,
  type DocumentFormat,
  type DocumentName,
  type EventList,
  type Language,
} from '@guestlist/domain';
import {
  breakdownSections,
  catererSections,
  closingText,
  curveSection,
  joined,
  logSection,
  peopleSections,
  statementSections,
  tickSection,
  totalsSection,
  walkInLinesSection,
  Wording,
  type Section,
} from '@guestlist/messages/documents';

export interface DocumentOrder {
  name: DocumentName;
  format: DocumentFormat;
  fields: string[];
  language: Language;
  now: number;
  started: boolean;
}

export interface ComposedDocument {
  say: Wording;
  title: string;
  /** Lines under the event's name. */
  facts: string[];
  /** Why it is provisional, if it is. */
  caveats: string[];
  sections: Section[];
}

function reportSections(list: EventList, order: DocumentOrder, say: Wording): Section[] {
  const report = reportOf(list, order);
  // The file is for the client, who may not see every field.
  const seen = new Set(list.setup.fields.flatMap((field) => (isFieldSeenBy('client', field) ? field.id : [])));
  const byField = report.byField.filter(({ id }) => seen.has(id));
  return [
    totalsSection(report, say),
    curveSection(report, say),
    ...breakdownSections({ ...report, byField }, say),
    ...peopleSections(report, say),
    // On paper, the entries that stand would only repeat "Who attended".
    logSection(order.format === 'pdf' ? 'fallen' : 'log', report.log, say),
  ];
}

/** `findCaveats` is asked only for the documents that can be provisional. */
export function composeDocument(list: EventList, order: DocumentOrder, findCaveats: () => Caveat[]): ComposedDocument {
  const { name, language } = order;
  const { startsAt, venue, timeZone } = list.setup;
  const say = new Wording(list.setup, language);
  const statement = name === 'statement' ? statementOf(list) : undefined;
  const isAccount = name === 'report' || name === 'statement';
  const sections: Record<DocumentName, () => Section[]> = {
    report: () => reportSections(list, order, say),
    statement: () => (statement ? statementSections(statement, say) : []),
    'caterer-sheet': () => catererSections(list, order.fields, say),
    'door-list': () => [tickSection('door-list', list, say), walkInLinesSection(say)],
    'table-list': () => [tickSection('table-list', list, say)],
  };
  const facts = [
    joined(eventDateTime(startsAt, timeZone, language), venue),
    joined(
      say.t('issued', { when: eventDateTime(order.now, timeZone, language) }),
      isAccount && say.t('zone', { zone: timeZone.replaceAll('_', ' ') }),
    ),
    (statement && closingText(statement, say)) ?? '',
  ];
  return {
    say,
    title: say.t(`document.${name}`),
    facts: facts.filter(Boolean),
    caveats: isAccount ? findCaveats().map((caveat) => say.caveat(caveat)) : [],
    sections: sections[name](),
  };
}
