import { withoutErased } from '../erasure/erase-traces';
import { checkQuotas, isBoundByQuotas } from '../hosts/quota';
import { hostOf } from '../model/host';
import { clientClosingTime } from '../model/setup';
import { draftAt } from '../occasions/draft-at';
import { occasionIdOf } from '../occasions/occasion-intents';
import { findOccasion } from '../occasions/occasions';
import { Draft } from './draft';
import type { Effect } from './effect';
import { ruleOf, type Operation } from './operation';
import { timeOf } from './operation-time';
import { NOT_THEIR_GUEST, type Refusal } from './outcome';
import { Workspace, type Circumstances } from './workspace';

function refused(refusal: Refusal): Effect {
  return { outcome: { status: 'refused', refusal }, parties: [] };
}

/** A door that was offline may have checked people in at an occasion that lost its list meanwhile. They must count. */
function restoreIfAttended(draft: Draft, occasionId: string): void {
  if (!draft.sideCounts.attended[occasionId]) return;
  const occasions = draft.setup.occasions?.map((each) =>
    each.id === occasionId ? { ...each, deleted: undefined, informationOnly: undefined } : each,
  );
  draft.setup = { ...draft.setup, occasions };
}

function applyRule(draft: Draft, operation: Operation, circumstances: Circumstances): Effect {
  const { author, now, version } = circumstances;
  const rule = ruleOf(operation);
  if (!rule.roles.includes(author.role)) return refused({ code: 'forbidden' });
  const isHost = author.hostId !== undefined;
  if (isHost && !hostOf(draft.setup, author)) return refused({ code: 'forbidden' });
  if (author.role === 'client' && now >= clientClosingTime(draft.setup, author))
    return refused({ code: 'client_closed' });

  // A late walk-in to an erased event still counts, with no name. A late edit has nothing left to say.
  const allowed = withoutErased(draft, operation);
  if (allowed !== operation && !('origin' in operation)) return refused({ code: 'erased' });

  const occasionId = occasionIdOf(operation);
  const occasion = findOccasion(draft.setup, occasionId);
  if (occasionId && !occasion) return refused({ code: 'unknown_occasion' });
  const mayBeLateDoorWork = occasion?.hadList && rule.roles.includes('receptionist');
  if (occasion?.informationOnly && operation.kind !== 'occasion.invite' && !mayBeLateDoorWork)
    return refused({ code: 'information_only' });

  const list = occasion ? draftAt(draft, occasion) : draft;
  const work = new Workspace(list, circumstances, timeOf(operation, list, now));
  const refusal = rule.apply(work, allowed);
  if (refusal) return refused(isHost && refusal.code === 'unknown_person' ? NOT_THEIR_GUEST : refusal);
  const parties = work.keep();
  if (occasion?.deleted ?? occasion?.informationOnly) restoreIfAttended(draft, occasion.id);
  const { setup } = draft;
  if (author.role !== 'guest' && !isHost && setup.staffNames[author.id] !== author.displayName) {
    draft.setup = { ...setup, staffNames: { ...setup.staffNames, [author.id]: author.displayName } };
  }
  const remarks = work.remarks.length > 0 ? work.remarks : undefined;
  return { outcome: { status: 'applied', version, remarks }, parties };
}

/** The one way a list changes. A device runs it to show a change at once, and the server to decide. */
export function applyOperation(draft: Draft, operation: Operation, circumstances: Circumstances): Effect {
  if (!isBoundByQuotas(draft.setup, circumstances.author)) return applyRule(draft, operation, circumstances);
  // Quotas are checked on the result, so that no rule can forget them.
  const trial = new Draft(draft);
  const effect = applyRule(trial, operation, circumstances);
  const refusal = checkQuotas(draft, trial);
  if (refusal) return refused(refusal);
  draft.setup = trial.setup;
  for (const [partyId, party] of trial.changed) draft.put(partyId, party);
  return effect;
}
