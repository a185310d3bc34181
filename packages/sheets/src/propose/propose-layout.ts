import type { Correction, Layout } from '@guestlist/domain';
import { chooseSheets, type ProposedSheet } from './choose-sheets';
import { Decider } from './decider';
import { sectionNamed } from './rows/correct-rows';
import { searchLayouts } from './search';
import type { SheetProposer } from './sheet-proposer';
import { shorten } from '../words/shorten';

export interface Proposal {
  layout: Layout;
  /** In the file's order. A sheet that is not used has no decision but that one. */
  sheets: ProposedSheet[];
}

/** The layout of a whole file: as corrected, and otherwise as the evidence suggests. */
export function proposeLayout(proposers: SheetProposer[], corrections: Correction[]): Proposal {
  const searched = proposers.map((proposer) => ({ proposer, draft: searchLayouts(proposer, corrections) }));
  const choices = chooseSheets(searched, corrections);
  const usesSeveral = [...choices.values()].filter(({ used }) => used).length > 1;
  const sheets = searched.map((sheet): ProposedSheet => {
    const { proposer, draft } = sheet;
    const { used = false, decisions = [] } = choices.get(sheet) ?? {};
    // Sheets called "Noiva" or "Mesa 3" say something of everyone in them.
    const section = usesSeveral ? sectionNamed(shorten(draft.layout.name, 40)) : {};
    const tables = draft.layout.tables.map((table) => ({ ...table, section: { ...section, ...table.section } }));
    const layout = { ...draft.layout, used, tables };
    return { proposer, draft: { ...draft, layout, decisions: used ? [...decisions, ...draft.decisions] : decisions } };
  });
  const layout: Layout = {
    separator: proposers[0]?.grid.separator,
    sheets: sheets.map(({ draft }) => draft.layout),
    answers: sheets.flatMap(({ draft }) => (draft.layout.used ? draft.answers : [])),
    ninthDigit: new Decider('', corrections).pinned('ninthDigit')[0]?.add ?? true,
  };
  return { layout, sheets };
}
