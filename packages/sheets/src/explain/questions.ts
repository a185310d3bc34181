import {
  type Correction,
  type QuestionOption,
  type ReadingQuestion,
  type ReadingWarning,
  type ReadParty,
} from '@guestlist/domain';
import type { Applied } from '../apply/apply-layout';
import { Unreadable } from '../files/grid';
import { proposeLayout, type Proposal } from '../propose/propose-layout';
import { shorten, SHOWN_LENGTH } from '../words/shorten';
import { doubtsOfCells } from './cell-doubts';
import { MOST_QUESTIONS, type Doubt } from './doubt';
import { doubtsOfRows, doubtsOfSheets } from './size-doubts';

/** A rival within this many points of the chosen option is asked about, if it would give another list. */
const CLOSE = 1.5;
/** The same, where it would leave the head count as it is. */
const CLOSE_WITH_SAME_COUNT = 1;
const RESIZING = new Set<ReadingQuestion['code']>(['header_row', 'name_column', 'column_meaning', 'parties', 'seats']);
const MOST_RIVALS = 2;
const MOST_WEIGHED = 8;
/** Each option is counted by reading the whole list again, so a longer one gets its questions one at a time. */
const LONG_LIST = 5000;

/** The close calls that would change the list, the weightiest first. */
export function askQuestions(
  proposal: Proposal,
  applied: Applied,
  warnings: ReadingWarning[],
  corrections: Correction[],
): ReadingQuestion[] {
  const proposers = proposal.sheets.map(({ proposer }) => proposer);
  const partiesWith = (correction: Correction): ReadParty[] | undefined => {
    if (correction.kind === 'ninthDigit') return applied.parties;
    try {
      const { sheets } = proposeLayout(proposers, [...corrections, correction]);
      return sheets.flatMap(({ proposer, draft }) => (draft.layout.used ? proposer.tryOut(draft).parties : []));
    } catch (error) {
      if (error instanceof Unreadable) return undefined;
      throw error;
    }
  };
  const doubts: Doubt[] = [
    ...proposal.sheets.flatMap(({ draft }) =>
      draft.decisions.map((decision) => ({ ...decision, sheet: draft.layout.name })),
    ),
    ...doubtsOfSheets(proposal, applied, warnings, corrections),
    ...doubtsOfCells(applied, corrections),
    ...doubtsOfRows(applied),
  ]
    .map((doubt) => ({
      ...doubt,
      rivals: doubt.rivals
        .filter(({ score }) => score > -CLOSE)
        .sort((a, b) => b.score - a.score)
        .slice(0, MOST_RIVALS),
    }))
    .filter((doubt: Doubt) => doubt.insists ?? doubt.rivals.length > 0);

  const weighed: { question: ReadingQuestion; weight: number }[] = [];
  for (const { topic, chosen, rivals, sheet, insists } of doubts) {
    if (weighed.length === (applied.people > LONG_LIST ? 1 : MOST_WEIGHED)) break;
    // A row's size is asked about last, since another reading of the columns would give it another.
    if (
      chosen.kind === 'sizes' &&
      weighed.some(({ question }) => question.sheet === sheet && RESIZING.has(question.code))
    )
      continue;
    const present = optionOf(chosen, applied.parties);
    const others = rivals.flatMap(({ correction, score }) => {
      const parties = partiesWith(correction);
      if (!parties?.length) return [];
      const option = optionOf(correction, parties);
      if (option.people === present.people && score <= -CLOSE_WITH_SAME_COUNT) return [];
      const weight =
        correction.kind === 'ninthDigit' ? 1 : difference(present, option) + renamed(applied.parties, parties);
      return weight > 0 ? { option, weight } : [];
    });
    if (others.length === 0 && !(insists && applied.people > 0)) continue;
    // Whichever answer is given, the sign has been seen.
    if (chosen.kind === 'accept') for (const { option } of others) option.corrections.push(chosen);
    const { code, column, value, rows = [] } = topic;
    const question = {
      id: [code, sheet, 'column' in chosen ? chosen.column : (rows[0] ?? weighed.length)].join(':'),
      code,
      sheet,
      column: column && shorten(column, SHOWN_LENGTH),
      value: value && shorten(value, SHOWN_LENGTH),
      rows,
      options: [present, ...others.map(({ option }) => option)].map((option) =>
        code === 'column_meaning' ? option : { ...option, column: headerOf(option.corrections[0], applied) },
      ),
    };
    weighed.push({ question, weight: Math.max(...others.map(({ weight }) => weight)) });
  }
  return weighed
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MOST_QUESTIONS)
    .map(({ question }) => question);
}

function headerOf(said: Correction | undefined, { sheets }: Applied): string | undefined {
  if (said?.kind !== 'column' && said?.kind !== 'parties') return undefined;
  const index = said.kind === 'column' ? said.column : said.rule.column;
  const tables = sheets.find(({ layout }) => layout.name === said.sheet)?.layout.tables ?? [];
  const header = tables.flatMap(({ columns }) => columns).find((column) => column.index === index)?.header;
  return header && shorten(header, SHOWN_LENGTH);
}

function optionOf(correction: Correction, parties: ReadParty[]): QuestionOption {
  const option = {
    corrections: [correction],
    people: 0,
    parties: parties.length,
    confirmed: 0,
    declined: 0,
    seated: 0,
  };
  for (const party of parties) {
    for (const { rsvp, table } of [party, ...party.companions]) {
      option.people += 1;
      if (table) option.seated += 1;
      if (rsvp === 'confirmed' || rsvp === 'declined') option[rsvp] += 1;
    }
  }
  return option;
}

/** A person more or less matters most. */
function difference(one: QuestionOption, other: QuestionOption): number {
  const apart = (key: Exclude<keyof QuestionOption, 'corrections' | 'column'>): number =>
    Math.abs(one[key] - other[key]);
  return 100 * apart('people') + apart('parties') + apart('confirmed') + apart('declined') + apart('seated');
}

/** How many parties have another guest, and how many tables more or fewer there are. */
function renamed(parties: ReadParty[], others: ReadParty[]): number {
  const tables = (some: ReadParty[]): number => new Set(some.map(({ table }) => table)).size;
  const guests = parties.filter(({ name }, place) => name.slice(0, 40) !== others[place]?.name.slice(0, 40));
  return guests.length + Math.abs(tables(parties) - tables(others));
}
