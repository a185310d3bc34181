import type { Correction } from '@guestlist/domain';
import { headCount, type AppliedSheet } from '../apply/apply-sheet';
import { Unreadable } from '../files/grid';
import { shareOf } from '../words/words';
import { sampleSize } from './columns/profile';
import { best, subjectOf, type Decision } from './decider';
import type { Draft, SheetProposer } from './sheet-proposer';

/** A rival this far behind on the evidence is still tried out, since a result that hangs together can make up for it. */
const WORTH_TRYING = -4;
/** To take a count as leaving out the guest adds a seat to every party. With a smaller lead, it is only asked about. */
const CLEAR_WIN = 1.5;
const MOST_TRIALS = 10;
const MOST_STEPS = 3;
/** The points on which the result can tell one option from another. */
const CHECKED = new Set<Correction['kind']>(['column', 'parties', 'seats']);

/** Points for a result that agrees with itself and with the file. */
function coherence({ parties, log }: AppliedSheet, { surveys }: Draft): number {
  const gaps = log.countGaps;
  // A count may leave room for more than are named, but seldom for fewer.
  const agreement = gaps.reduce((sum, gap) => sum + (gap === 0 ? 1 : gap > 0 ? -0.15 : -1), 0) / (gaps.length + 0.5);
  const matchesTotal = surveys.some(({ sorted }) => sorted.sums.includes(headCount(parties)));
  const guests = new Set(parties.map(({ name }) => name));
  const beside = parties.flatMap((party) =>
    party.companions.filter(({ row, name }) => row === party.row && name?.includes(' ')),
  );
  const countedTwice = shareOf(beside, ({ name = '' }) => guests.has(name));
  return (agreement > 0 ? 3.5 : 1.5) * agreement + (matchesTotal ? 3.5 : 0) - 4 * countedTwice;
}

/**
 * The best layout of a sheet. It starts from the draft that the evidence points to, tries each close rival on the
 * sheet's first rows, and moves to one whose result hangs together enough better.
 */
export function searchLayouts(proposer: SheetProposer, corrections: Correction[]): Draft {
  const steps: Decision[] = [];
  const draftWith = (...more: Correction[]): Draft =>
    proposer.draft([...steps.map(({ chosen }) => chosen), ...more, ...corrections]);
  const merit = (draft: Draft): number => {
    try {
      return coherence(
        proposer.tryOut(draft, sampleSize(draft.layout.tables.flatMap(({ columns }) => columns).length)),
        draft,
      );
    } catch (error) {
      if (error instanceof Unreadable) return 0;
      throw error;
    }
  };
  for (;;) {
    const draft = draftWith();
    const trials = draft.decisions
      .flatMap((decision) => decision.rivals.map((rival) => ({ decision, rival })))
      .filter(({ rival }) => rival.score > WORTH_TRYING && CHECKED.has(rival.correction.kind))
      .sort((a, b) => b.rival.score - a.rival.score)
      .slice(0, MOST_TRIALS);
    for (const { rival } of trials) {
      const { correction } = rival;
      rival.score += merit(draftWith(correction)) - merit(draft);
      const addsToEveryParty = correction.kind === 'column' && correction.meaning === 'companionCount';
      if (addsToEveryParty && rival.score < CLEAR_WIN) rival.score = Math.min(rival.score, 0);
    }
    const top = best(trials.map((trial) => ({ ...trial, score: trial.rival.score })));
    if (!top || top.score <= 0 || steps.length === MOST_STEPS) {
      const open = draft.decisions.filter(
        ({ chosen }) => !steps.some((step) => subjectOf(step.chosen) === subjectOf(chosen)),
      );
      return { ...draft, decisions: [...steps, ...open] };
    }
    const { decision, rival, score } = top;
    const losers = [{ correction: decision.chosen, score: 0 }, ...decision.rivals.filter((other) => other !== rival)];
    steps.push({
      topic: decision.topic,
      chosen: rival.correction,
      rivals: losers.map((loser) => ({ ...loser, score: loser.score - score })),
    });
  }
}
