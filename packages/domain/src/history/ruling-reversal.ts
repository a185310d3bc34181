import type { EventList } from '../list/event-list';
import { isListed } from '../model/party';
import { withEachLog } from '../occasions';
import type { Intent, Operation } from '../operations/operation';
import { isUndone } from '../operations/undone-rulings';
import { findMerge } from '../operations/unmerge-people';

type Of<Kind> = Extract<Operation, { kind: Kind }>;

/** Only for someone's latest merge, since it may rest on what an earlier one brought. */
export function mergeReversal(
  list: EventList,
  { deviceOpId: mergeId, keptId, mergedId }: Of<'people.merge'>,
): Intent[] {
  const kept = list.person(keptId);
  const isLatest = kept?.merges?.[kept.merges.length - 1]?.id === mergeId;
  const merge = isLatest && isListed(kept) && findMerge(kept, mergeId);
  return merge ? [{ kind: 'people.unmerge', mergeId, keptId, mergedId, guestId: merge.companionOf }] : [];
}

export function settlementReversal(list: EventList, operation: Of<'seat.settle'>): Intent[] {
  const { deviceOpId: settlementId, personId, entryId, secondPersonId, occasionId } = operation;
  const [seat, holder] = [list.person(personId), list.person(secondPersonId ?? personId)];
  if (!holder || isUndone(seat, settlementId) || list.partyOf(holder.id) !== list.partyOf(personId)) return [];
  const stands = withEachLog(holder).some(({ id, entries, settledEntries }) =>
    secondPersonId === undefined
      ? settledEntries?.includes(entryId)
      : id === secondPersonId && entries.some((entry) => entry.id === entryId),
  );
  return stands ? [{ kind: 'seat.unsettle', settlementId, personId, entryId, secondPersonId, occasionId }] : [];
}
