import { useAct, useEvent, useTexts } from '@guestlist/client/react';
import {
  deleteIntents,
  hasAttendedAnyOccasion,
  listedIn,
  newPartyFrom,
  partyEditIntents,
  restoreIntents,
  wasAddedAtDoor,
  withdrawWalkInIntents,
  type Party,
  type Person,
} from '@guestlist/domain';
import { phoneCommon } from '@guestlist/messages/phone-common';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { phoneGuest } from '@guestlist/messages/phone-guest';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { GuestGone } from '../event/guest-gone';
import { useEventPath, useIsProducer, useList, useRoutedParty } from '../event/use-open-event';
import { Button, Chip, confirm, Field, goBack, Resumed, Row, Screen, toast } from '../kit';
import { HostChoice } from './host-choice';
import { Answer, Companions, CustomValues, Kind, TableAndPhone } from './party-fields';
import { usePartyForm } from './use-party-form';

export function NewGuestScreen(): ReactElement {
  return <GuestForm />;
}

/** A producer edits anyone here. A receptionist corrects only a walk-in of their own. */
export function EditGuestScreen(): ReactElement {
  const current = useRoutedParty();
  // The form outlives a deletion, so that what was typed is not snatched away.
  const [party] = useState(current);
  const { user } = useEvent();
  const path = useEventPath();
  const isProducer = useIsProducer();
  const shown = current ?? party;
  if (!shown) return <GuestGone />;
  const mayEdit = isProducer || (wasAddedAtDoor(shown) && shown.createdBy === user.id);
  return mayEdit ? <GuestForm party={shown} /> : <Redirect href={path} />;
}

function GuestForm({ party }: { party?: Party }): ReactElement {
  const t = useTexts(phoneGuest);
  const door = useTexts(phoneDoor);
  const common = useTexts(phoneCommon);
  const words = useTexts(vocabulary);
  const path = useEventPath();
  const list = useList();
  const act = useAct();
  const { user } = useEvent();
  const isProducer = useIsProducer();
  const { form, draft, live, onValid, leave } = usePartyForm(party);
  const { control } = form;
  const isWalkIn = party !== undefined && wasAddedAtDoor(party);
  const namesOf = (people: Person[]): string => people.map(({ name }) => name ?? words('unnamedSeat')).join(', ');

  function confirmDeletion(name: string, leavers: Person[]): Promise<boolean> {
    const names = namesOf(leavers.filter(hasAttendedAnyOccasion));
    return confirm({
      title: t('deleteTitle', { name }),
      detail: names ? t('hasAttended', { names }) : t('deleteDetail'),
      action: t('delete'),
    });
  }

  /** For a guest whom someone else deleted while the form was open. */
  function sayDeleted({ id, name }: Pick<Party, 'id' | 'name'>): void {
    const undo = { label: common('undo'), run: () => act(restoreIntents([id])) };
    toast(isProducer ? { text: t('deleted', { name }), action: undo } : { text: door('withdrawn', { name }) });
  }

  const save = onValid(async (values) => {
    const removed = live.companions.filter(({ id }) => !values.companions.some((kept) => kept.id === id));
    const came = removed.flatMap(({ id }) => list.person(id) ?? []).filter(hasAttendedAnyOccasion);
    // Built before asking, so that it vouches only for the check-ins that the question names.
    const intents = party
      ? partyEditIntents(list, live, values, draft.seenVersion)
      : [{ kind: 'party.add', party: newPartyFrom(values), origin: 'list' } as const];
    if (came.length > 0 && !(await confirmDeletion(namesOf(came), came))) return;
    if (!(await act(intents, { done: t('saved', { name: values.name }) }))) return;
    if (party && list.person(party.id)?.deletedAt) sayDeleted({ id: party.id, name: values.name });
    leave(() => goBack(path));
  });

  async function remove(guest: Party): Promise<void> {
    const intents = isProducer ? deleteIntents(list, [guest.id]) : withdrawWalkInIntents(guest, guest, user.id);
    if (!(await confirmDeletion(guest.name, isProducer ? listedIn(guest) : []))) return;
    const done = isProducer ? t('deleted', { name: guest.name }) : door('withdrawn', { name: guest.name });
    if (await act(intents, { done })) leave(() => router.dismissTo(path));
  }

  return (
    <Screen
      title={isProducer ? t(party ? 'editGuest' : 'newGuest') : door('correct')}
      onBack={() => goBack(path)}
      footer={<Button kind="main" label={common('save')} busy={form.formState.isSubmitting} onPress={save} />}
    >
      <Resumed draft={draft} />
      <Field control={control} name="name" label={words('property.name')} autoFocus={!party} autoCapitalize="words" />
      <TableAndPhone form={form} />
      {isProducer && (
        <Field
          control={control}
          name="email"
          label={words('property.email')}
          invalid={t('badEmail')}
          inputMode="email"
          autoCapitalize="none"
        />
      )}
      <Kind form={form} />
      {isWalkIn ? (
        <Field control={control} name="authorisedBy" label={words('property.authorisedBy')} autoCapitalize="words" />
      ) : (
        <Answer form={form} />
      )}
      {isProducer && (
        <>
          <Field control={control} name="notes" label={words('property.notes')} multiline autoCorrect />
          <Companions form={form} areInvited={!isWalkIn} />
          <Field control={control} name="label" label={words('property.label')} autoCapitalize="words" />
          <HostChoice form={form} />
          <Field control={control} name="group" label={words('property.group')} />
          <Row>
            <Controller
              control={control}
              name="vip"
              render={({ field: { value, onChange } }) => (
                <Chip
                  label={words('property.vip')}
                  icon={value ? 'present' : 'not_arrived'}
                  selected={value}
                  onPress={() => onChange(!value)}
                />
              )}
            />
          </Row>
          <CustomValues form={form} />
        </>
      )}
      {party && (
        <Button
          kind="danger"
          icon="delete"
          label={isProducer ? t('deleteGuest') : door('withdraw')}
          onPress={() => remove(party)}
        />
      )}
    </Screen>
  );
}
