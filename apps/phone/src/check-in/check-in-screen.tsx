import { useEvent, useEventState, useTexts } from '@guestlist/client/react';
import {
  checkInIntents,
  formatPhone,
  listedIn,
  presenceOf,
  type Intent,
  type Operation,
  type Party,
  type Person,
} from '@guestlist/domain';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { EventBanners } from '../event/event-banners';
import { GuestGone } from '../event/guest-gone';
import { useEventPath, useIsProducer, useRoutedParty, useSetup } from '../event/use-open-event';
import { useSubmit } from '../event/use-submit';
import { admit } from '../guest-list/door-state';
import { Banner, Button, DOUBLE_TAP_MS, goBack, hideToast, Screen, space, Text, View } from '../kit';
import { buzz } from '../platform/feedback';
import { AlreadyIn } from './already-in';
import { CompanionDialog, SeatDialog } from './person-dialogs';
import { PersonLine } from './person-line';
import { isPresent } from './standing';

type Opened = { dialog: 'already-in' | 'seat'; personId: string } | { dialog: 'companion'; personId?: string };

export function CheckInScreen(): ReactElement {
  const party = useRoutedParty();
  return party ? <PartyCheckIn key={party.id} party={party} /> : <GuestGone />;
}

function PartyCheckIn({ party }: { party: Party }): ReactElement {
  const t = useTexts(phoneDoor);
  const path = useEventPath();
  const submit = useSubmit();
  const { user } = useEvent();
  const isProducer = useIsProducer();
  const isPending = useEventState((state) => state.pendingParties.has(party.id));
  const [opened, setOpened] = useState<Opened>();
  const [madeHere, setMadeHere] = useState<Operation[]>([]);
  const lastTap = useRef({ target: '', at: 0 });
  const hasLeft = useRef(false);

  const people = listedIn(party);
  const chosen = people.find(({ id }) => id === opened?.personId);
  const standingIds = new Set(
    people.filter(isPresent).flatMap((person) => presenceOf(person).standing.map(({ id }) => id)),
  );
  const admitted = madeHere.filter(({ deviceOpId }) => standingIds.has(deviceOpId));
  const isAllIn = people.every(isPresent);
  const isOwnWalkIn = ({ origin, createdBy }: Person): boolean => origin === 'walk_in' && createdBy === user.id;
  const close = (): void => setOpened(undefined);
  const edit = (): void => router.push(`${path}/guest/${party.id}`);

  function isSecondTap(target: string): boolean {
    const before = lastTap.current;
    lastTap.current = { target, at: performance.now() };
    return before.target === target && lastTap.current.at - before.at < DOUBLE_TAP_MS;
  }

  async function letIn(
    intents: readonly Intent[],
    onProblem?: (text: string) => void,
  ): Promise<Operation[] | undefined> {
    const operations = await submit(intents, onProblem);
    if (!operations) return undefined;
    buzz('accepted');
    setMadeHere((before) => [...before, ...operations]);
    return operations;
  }

  function refuse({ id }: Person): void {
    buzz('refused');
    setOpened({ dialog: 'already-in', personId: id });
  }

  function toggle(person: Person): void {
    if (isSecondTap(person.id)) return;
    if (isPresent(person)) refuse(person);
    else void letIn(checkInIntents([person]));
  }

  function readyList(operations: Operation[]): void {
    const additions = madeHere.filter(({ kind }) => kind === 'companion.add');
    if (operations.length > 0) admit({ partyId: party.id, operations: [...additions, ...operations] });
  }

  // The system's back button and a swipe close the screen without passing through `leave`.
  const onClosed = useEffectEvent(() => hasLeft.current || readyList(admitted));
  useEffect(() => () => void onClosed(), []);

  function leave(operations: Operation[]): void {
    hasLeft.current = true;
    readyList(operations);
    hideToast();
    goBack(path);
  }

  async function checkInAll(): Promise<void> {
    if (isSecondTap('all')) return;
    if (isAllIn) return admitted.length > 0 ? leave(admitted) : refuse(party);
    const operations = await letIn(checkInIntents(people));
    if (operations) leave([...admitted, ...operations]);
  }

  const footer = (
    <>
      {admitted.length > 0 && !isAllIn && <Button label={t('done')} onPress={() => leave(admitted)} />}
      <Button
        kind="main"
        icon="present"
        label={t(isAllIn && admitted.length > 0 ? 'done' : 'checkInAll')}
        onPress={checkInAll}
      />
    </>
  );
  return (
    <Screen
      title={t('checkIn')}
      onBack={() => leave(admitted)}
      footer={footer}
      masthead={<EventBanners />}
      actions={isProducer && <Button kind="plain" icon="edit" label={t('edit')} onPress={edit} />}
    >
      <Heading party={party} />
      <View>
        {people.map((person) => (
          <PersonLine key={person.id} person={person} onToggle={() => toggle(person)}>
            {person.name === undefined && (
              <Button
                kind="plain"
                label={t('nameSeat')}
                onPress={() => setOpened({ dialog: 'seat', personId: person.id })}
              />
            )}
            {!isProducer && isOwnWalkIn(person) && (
              <Button
                kind="plain"
                label={t('correct')}
                onPress={person.id === party.id ? edit : () => setOpened({ dialog: 'companion', personId: person.id })}
              />
            )}
          </PersonLine>
        ))}
      </View>
      <Button icon="add" label={t('addCompanion')} onPress={() => setOpened({ dialog: 'companion' })} />
      {isPending && <Banner icon="pending" text={t('pendingSync')} />}
      {opened?.dialog === 'already-in' && chosen && <AlreadyIn person={chosen} onClose={close} />}
      {opened?.dialog === 'seat' && chosen && <SeatDialog person={chosen} letIn={letIn} onClose={close} />}
      {opened?.dialog === 'companion' && (
        <CompanionDialog party={party} person={chosen} letIn={letIn} onClose={close} />
      )}
    </Screen>
  );
}

function Heading({ party }: { party: Party }): ReactElement {
  const words = useTexts(vocabulary);
  const { country } = useSetup();
  const about = [party.label, party.group, party.phone && formatPhone(party.phone, country)]
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={{ gap: space.xs }}>
      {party.vip && <Text variant="label" tone="caution">{`◆ ${words('property.vip')}`}</Text>}
      <Text role="heading" aria-level={2} variant="title">
        {party.name}
      </Text>
      {about !== '' && (
        <Text variant="small" tone="faded">
          {about}
        </Text>
      )}
      {party.notes && (
        <View style={{ paddingTop: space.sm }}>
          <Text variant="label" tone="faded">
            {words('property.notes')}
          </Text>
          <Text>{party.notes}</Text>
        </View>
      )}
    </View>
  );
}
