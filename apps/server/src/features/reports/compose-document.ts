import {
  eventDateTime,
  reportOf,
  statementOf,
  type Caveat,
  type DocumentChoices,
  type DocumentName,
  type EventList,
  type Language,
} from '@guestlist/domain';
import {
  catererSections,
  closingText,
  curveSection,
  joined,
  logSection,
  peopleSections,
  printedBreakdowns,
  statementSections,
  tickSection,
  totalsSection,
  walkInLinesSection,
  Wording,
  type Section,
} from '@guestlist/messages/documents';

export interface DocumentOrder extends DocumentChoices {
  language: Language;
  now: number;
  started: boolean;
}

export interface ComposedDocument {
  name: DocumentName;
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
  return [
    totalsSection(report, say),
    curveSection(report, say),
    ...printedBreakdowns(report, say).filter(({ key }) => !order.leftOut.includes(key)),
    ...peopleSections(report, say),
    // On paper, the entries that stand would only repeat "Who attended".
    logSection(order.format === 'pdf' ? 'fallen' : 'log', report.log, say),
  ];
}

/** `findCaveats` is asked only for the documents that can be provisional. */
export function composeDocument(
  name: DocumentName,
  list: EventList,
  order: DocumentOrder,
  findCaveats: () => Caveat[],
): ComposedDocument {
  const { language } = order;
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
    name,
    say,
    title: say.t(`document.${name}`),
    facts: facts.filter(Boolean),
    caveats: isAccount ? findCaveats().map((caveat) => say.caveat(caveat)) : [],
    sections: sections[name](),
  };
}
