import {
  alreadyCheckedIn,
  checkInBefore,
  everyoneIn,
  isErased,
  peopleNamedBy,
  presenceOf,
  staffName,
  withEachLog,
  withoutErased,
  type EventList,
  type Language,
  type Operation,
  type Party,
  type Refusal,
  type Remark,
  type Setup,
} from '@guestlist/domain';
import { refusalText, remarkText } from '@guestlist/messages/refusals';
import type { OutboxItem } from '../outbox/outbox';

/** Something that the user learns after the fact. It stays on the device until they dismiss it. */
export type Notice = { id: string; personId?: string; personName?: string } & (
  { refusal: Refusal; operation: Operation } | { remark: Remark }
);

function nameIn(list: EventList | undefined, personId: string | undefined): string | undefined {
  return personId === undefined ? undefined : (list?.person(personId)?.name ?? list?.partyOf(personId)?.name);
}

export function refusalNotice(list: EventList | undefined, operation: Operation, refusal: Refusal): Notice {
  const added =
    operation.kind === 'party.add'
      ? operation.party
      : operation.kind === 'companion.add'
        ? operation.companion
        : undefined;
  const personId = added?.name ? added.id : peopleNamedBy(operation)[0];
  const personName = added?.name ?? nameIn(list, personId);
  return { id: operation.deviceOpId, personId, personName, refusal, operation };
}

export function remarkNotice(list: EventList | undefined, deviceOpId: string, remark: Remark): Notice {
  const { personId, field = '' } = remark;
  return { id: `${deviceOpId}-${field}`, personId, personName: nameIn(list, personId), remark };
}

/** This device's check-ins that another door's turned out to precede, in whichever order the two synced. */
export function newRepeatsIn(
  parties: Party[],
  list: EventList,
  findOwn: (deviceOpId: string) => OutboxItem | undefined,
): { item: OutboxItem; notice: Notice }[] {
  return parties
    .flatMap(everyoneIn)
    .flatMap(withEachLog)
    .flatMap((person) =>
      presenceOf(person).repeated.flatMap((entry) => {
        const item = findOwn(entry.id);
        const first = checkInBefore(person, entry);
        if (
          item?.operation.kind !== 'attendance' ||
          item.operation.anyway ||
          item.recovery.told ||
          entry.paper ||
          !first
        )
          return [];
        const remark = alreadyCheckedIn(list.setup, person.id, first, staffName(list.setup, first.by));
        return [{ item, notice: remarkNotice(list, entry.id, remark) }];
      }),
    );
}

export function noticeWithoutErased(list: EventList, notice: Notice): Notice {
  const { personId } = notice;
  const isStale = personId !== undefined && (isErased(list, personId) || list.partyOf(personId)?.erased);
  const renamed = isStale ? { ...notice, personName: nameIn(list, personId) } : notice;
  return 'operation' in renamed ? { ...renamed, operation: withoutErased(list, renamed.operation) } : renamed;
}

export function noticeText(notice: Notice, setup: Setup | undefined, language: Language): string {
  const text =
    'refusal' in notice
      ? refusalText(notice.refusal, language)
      : remarkText(notice.remark, setup ?? { fields: [], timeZone: 'UTC' }, language);
  return notice.personName === undefined ? text : `${notice.personName} · ${text}`;
}
