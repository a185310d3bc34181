import { useEventState, useTexts } from '@guestlist/client/react';
import {
  checkInIntents,
  hasAttendedAnyOccasion,
  isInvited,
  presenceOf,
  soughtFirst,
  type Operation,
  type Party,
  type Person,
} from '@guestlist/domain';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { substituteTexts } from '@guestlist/messages/substitutes';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { EventBanners } from '../event/event-banners';
import { useEventPath, useIsProducer } from '../event/use-open-event';
import { useSubmit, type Submit } from '../event/use-submit';
import { admit } from '../guest-list/door-state';
import { Banner, Button, hideToast, Screen, View } from '../kit';
import { buzz } from '../platform/feedback';
import { AlreadyIn } from './already-in';
import { CheckInButtons } from './check-in-buttons';
import { CompanionDialog } from './companion-dialog';
import { SubstituteDialog } from './name-dialogs';
import { PartyHeading } from './party-heading';
import { PersonButtons } from './person-buttons';
import { PersonLine } from './person-line';
import { isPresent } from './status-wording';
import { useSecondTap } from './use-second-tap';

interface Props {
  party: Party;
  /** Whom the search singled out. They come first. */
  soughtId: string | undefined;
  /** The list is in view too, with its banners and its search. */
  isBesideList?: boolean;
  onClose: () => void;
}

export function PartyCheckIn({ party, soughtId, isBesideList, onClose }: Props): ReactElement {
  const t = useTexts(phoneDoor);
  const substitutes = useTexts(substituteTexts);
  const path = useEventPath();
  const submit = useSubmit();
  const isProducer = useIsProducer();
  const isPending = useEventState((state) => state.pendingParties.has(party.id));
  const [refusedId, setRefusedId] = useState<string>();
  const [adding, setAdding] = useState<'companion' | 'substitute'>();
  const [madeHere, setMadeHere] = useState<Operation[]>([]);
  const hasLeft = useRef(false);
  const isSecondTap = useSecondTap();

  const people = soughtFirst(party, soughtId);
  const countedIds = new Set(
    people.filter(isPresent).flatMap((person) => presenceOf(person).standing.map(({ id }) => id)),
  );
  const hasAdmitted = madeHere.some(({ deviceOpId }) => countedIds.has(deviceOpId));

  const letIn: Submit = async (intents, onProblem) => {
    const operations = await submit(intents, onProblem);
    if (!operations) return undefined;
    buzz('accepted');
    setMadeHere((before) => [...before, ...operations]);
    return operations;
  };

  function refuse({ id }: Person): void {
    buzz('refused');
    setRefusedId(id);
  }

  function toggle(person: Person): void {
    if (isSecondTap(person.id)) return;
    if (isPresent(person)) refuse(person);
    else void letIn(checkInIntents([person]));
  }

  function readyList(justMade: Operation[] = []): void {
    if (hasAdmitted || justMade.length > 0)
      admit({ partyId: party.id, soughtId, operations: [...madeHere, ...justMade] });
  }

  // The system's back button and a swipe close the screen without passing through `leave`. Beside the list, what
  // closes it is the choice of the next guest, whose search must stay.
  const onClosed = useEffectEvent(() => hasLeft.current || isBesideList || readyList());
  useEffect(() => () => void onClosed(), []);

  function leave(justMade?: Operation[]): void {
    hasLeft.current = true;
    readyList(justMade);
    hideToast();
    onClose();
  }

  async function checkIn(chosen: Person[]): Promise<void> {
    if (isSecondTap('several')) return;
    if (chosen.every(isPresent)) return refuse(chosen[0] ?? party);
    const operations = await letIn(checkInIntents(chosen));
    if (operations) leave(operations);
  }

  const holders = people.filter(
    (person) => person.name && !person.erased && isInvited(party, person) && !hasAttendedAnyOccasion(person),
  );
  const dialog = { letIn, onClose: () => setAdding(undefined) };
  const onDone = hasAdmitted ? () => leave() : undefined;
  const edit = (): void => router.push(`${path}/guest/${party.id}`);
  return (
    <Screen
      title={t('checkIn')}
      onBack={() => leave()}
      aboveTabs={isBesideList && isProducer}
      footer={<CheckInButtons party={party} soughtId={soughtId} onCheckIn={checkIn} onDone={onDone} />}
      masthead={!isBesideList && <EventBanners />}
      actions={isProducer && <Button kind="plain" icon="edit" label={t('edit')} onPress={edit} />}
    >
      <PartyHeading party={party} />
      <View>
        {people.map((person) => (
          <PersonLine key={person.id} person={person} onToggle={() => toggle(person)}>
            <PersonButtons party={party} person={person} letIn={letIn} onEditGuest={edit} />
          </PersonLine>
        ))}
      </View>
      <Button icon="add" label={t('addCompanion')} onPress={() => setAdding('companion')} />
      {holders.length > 0 && <Button label={substitutes('cameInPlaceOf')} onPress={() => setAdding('substitute')} />}
      {isPending && <Banner icon="pending" text={t('pendingSync')} />}
      {refusedId && <AlreadyIn personId={refusedId} onClose={() => setRefusedId(undefined)} />}
      {adding === 'companion' && <CompanionDialog party={party} {...dialog} />}
      {adding === 'substitute' && (
        <SubstituteDialog partyId={party.id} holders={holders} soughtId={soughtId} {...dialog} />
      )}
    </Screen>
  );
}
