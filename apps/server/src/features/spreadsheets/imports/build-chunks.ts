import {
  applyOperation,
  draftOver,
  EventList,
  everyoneIn,
  type Circumstances,
  type Counts,
  type ImportPlan,
  type Intent,
  type Party,
  type PartyPlan,
  type Refusal,
  type Setup,
} from '@guestlist/domain';
import { operationOf } from '../../../core/list/apply-intents';

/** The door waits for one chunk at most. An edit costs more to store than a new person. */
const CHUNK_WEIGHT = 400;
const EDIT_WEIGHT = 3;
/** A person from a wide sheet weighs one more for each this many cells. */
const CELLS_PER_WEIGHT = 12;

/** What one short transaction stores, as JSON. */
export interface Chunk {
  parties: string;
  records: string;
  /** Operations on parties that are on the list already. */
  pending: string | null;
}

function inChunks(plans: PartyPlan[]): PartyPlan[][] {
  const chunks: PartyPlan[][] = [];
  let weight = Infinity;
  for (const plan of plans) {
    if (weight >= CHUNK_WEIGHT) {
      chunks.push([]);
      weight = 0;
    }
    chunks.at(-1)?.push(plan);
    for (const { said } of plan.records) weight += 1 + Math.floor(Object.keys(said).length / CELLS_PER_WEIGHT);
    weight += plan.intents.length * EDIT_WEIGHT;
  }
  return chunks;
}

/** Builds the plan's new parties by the same operations as any other, apart from the list. */
export function buildChunks(
  plan: ImportPlan,
  setup: Setup,
  circumstances: Circumstances,
): { chunks: Chunk[]; counts: Counts; uncounted: number } | { refusal: Refusal } {
  const draft = draftOver(new EventList(setup));
  let refusal: Refusal | undefined;
  function apply(intent: Intent): Party | undefined {
    const { outcome, parties } = applyOperation(draft, operationOf(intent, circumstances.now), circumstances);
    if (outcome.status === 'refused') refusal ??= outcome.refusal;
    return parties[0]?.after;
  }
  function build({ newParty, newPlaces = {} }: PartyPlan): Party[] {
    if (!newParty) return [];
    const added = apply({ kind: 'party.add', party: newParty, origin: 'import' });
    const personIds = Object.keys(newPlaces).filter((id) => !newPlaces[id]?.invited);
    const party = personIds.length > 0 ? apply({ kind: 'occasion.invite', personIds, invited: false }) : added;
    for (const person of party ? everyoneIn(party) : []) person.occasions = newPlaces[person.id]?.occasions;
    // The operation seats companions with their guest, but the plan has settled every table already.
    party?.companions.forEach((companion, at) => {
      if (newParty?.companions[at]?.table === undefined) delete companion.table;
    });
    return party ? [party] : [];
  }
  plan.fields.intents.forEach(apply);
  const chunks = inChunks(plan.parties).map((plans) => {
    const intents = plans.flatMap((each) => each.intents);
    return {
      parties: JSON.stringify(plans.flatMap(build)),
      records: JSON.stringify(plans.flatMap(({ records }) => records)),
      pending: intents.length > 0 ? JSON.stringify(intents) : null,
    };
  });
  return refusal ? { refusal } : { chunks, counts: draft.counts, uncounted: draft.sideCounts.uncounted };
}
