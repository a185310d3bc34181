import { useClient, useEvent, useTexts } from '@guestlist/client/react';
import {
  checkInIntents,
  nameSchema,
  newPersonFrom,
  personEditIntents,
  personFormOf,
  personFormSchema,
  walkInCompanionIntents,
  withdrawWalkInIntents,
  type Party,
  type Person,
} from '@guestlist/domain';
import { phoneCommon } from '@guestlist/messages/phone-common';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { phoneGuest } from '@guestlist/messages/phone-guest';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useSubmit, type Submit } from '../event/use-submit';
import { KindChoice } from '../guest-form/kind-choice';
import { Banner, Button, Dialog, Field, Fill, Row } from '../kit';

const seatForm = v.object({ name: nameSchema });

interface SeatProps {
  person: Person;
  letIn: Submit;
  onClose: () => void;
}

/** Whoever gives their name for a seat is usually standing at the door, so one tap also checks them in. */
export function SeatDialog({ person, letIn, onClose }: SeatProps): ReactElement {
  const t = useTexts(phoneDoor);
  const common = useTexts(phoneCommon);
  const words = useTexts(vocabulary);
  const submit = useSubmit();
  const [problem, setProblem] = useState<string>();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(seatForm),
    defaultValues: { name: person.name ?? '' },
  });
  const save = handleSubmit(async ({ name }) => {
    if (await submit([{ kind: 'seat.name', personId: person.id, name }], setProblem)) onClose();
  });
  const checkIn = checkInIntents([person]);
  const saveAndCheckIn = handleSubmit(async ({ name }) => {
    if (await letIn([{ kind: 'seat.name', personId: person.id, name }, ...checkIn], setProblem)) onClose();
  });
  const isOutside = checkIn.length > 0 && person.name === undefined;
  return (
    <Dialog holdsInput title={t(person.name === undefined ? 'nameSeat' : 'correctName')} onClose={onClose}>
      <Field
        control={control}
        name="name"
        label={words('property.name')}
        autoFocus
        autoCapitalize="words"
        onSubmitEditing={() => void (isOutside ? saveAndCheckIn() : save())}
      />
      {problem && <Banner tone="danger" text={problem} />}
      {isOutside && <Button kind="main" label={t('saveAndCheckIn')} onPress={saveAndCheckIn} />}
      <Button kind={isOutside ? 'outline' : 'main'} label={common('save')} onPress={save} />
    </Dialog>
  );
}

interface CompanionProps {
  party: Party;
  /** A walk-in companion to correct. Without one, a new companion is added and checked in. */
  person?: Person;
  letIn: Submit;
  onClose: () => void;
}

export function CompanionDialog({ party, person, letIn, onClose }: CompanionProps): ReactElement {
  const t = useTexts(phoneDoor);
  const guest = useTexts(phoneGuest);
  const common = useTexts(phoneCommon);
  const words = useTexts(vocabulary);
  const event = useEvent();
  const { platform } = useClient();
  const submit = useSubmit();
  const [problem, setProblem] = useState<string>();
  const [opened] = useState(() => personFormOf(person ?? { id: platform.newId(), table: party.table }));
  const [seenVersion] = useState(() => event.state.getState().version);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: valibotResolver(personFormSchema),
    defaultValues: opened,
  });
  const [band, charge] = useWatch({ control, name: ['band', 'charge'] });

  const save = handleSubmit(async (form) => {
    const made = person
      ? submit(personEditIntents(opened, form, seenVersion), setProblem)
      : letIn(walkInCompanionIntents(party.id, newPersonFrom(form)), setProblem);
    if (await made) onClose();
  });

  async function withdraw(walkIn: Person): Promise<void> {
    onClose();
    await submit(withdrawWalkInIntents(party, walkIn, event.user.id));
  }

  return (
    <Dialog holdsInput title={t(person ? 'correct' : 'addCompanion')} onClose={onClose}>
      <Row top>
        <Fill share={3}>
          <Field
            control={control}
            name="name"
            label={words('property.name')}
            placeholder={words('unnamedSeat')}
            autoFocus
            autoCapitalize="words"
          />
        </Fill>
        <Fill>
          <Field control={control} name="table" label={words('property.table')} />
        </Fill>
      </Row>
      <KindChoice label={guest('kind')} band={band} charge={charge} onChange={setValue} />
      <Field
        control={control}
        name="authorisedBy"
        label={guest('optional', { label: words('property.authorisedBy') })}
        autoCapitalize="words"
      />
      {problem && <Banner tone="danger" text={problem} />}
      <Button
        kind="main"
        label={person ? common('save') : t('addAndCheckIn')}
        busy={formState.isSubmitting}
        onPress={save}
      />
      {person && <Button kind="danger" label={t('withdraw')} onPress={() => withdraw(person)} />}
    </Dialog>
  );
}
