import { useClient, useEvent, useTexts } from '@guestlist/client/react';
import {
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
import { useWatch } from 'react-hook-form';
import { useSubmit, type Submit } from '../event/use-submit';
import { KindChoice } from '../guest-form/kind-choice';
import { Banner, Button, Dialog, Field, Fill, Row, useLiveForm } from '../kit';
import { useUndo } from './use-undo';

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
  const { user } = useEvent();
  const { undo } = useUndo();
  const { platform } = useClient();
  const submit = useSubmit();
  const [problem, setProblem] = useState<string>();
  const live = personFormOf(person ?? { id: '', table: party.table });
  const { form, draft } = useLiveForm(`companion/${(person ?? party).id}`, live, valibotResolver(personFormSchema));
  const { control, handleSubmit, setValue, formState } = form;
  const [band, charge] = useWatch({ control, name: ['band', 'charge'] });

  function finish(): void {
    draft.discard();
    onClose();
  }

  const save = handleSubmit(async (values) => {
    const made = person
      ? submit(personEditIntents(live, values, draft.seenVersion), setProblem)
      : letIn(walkInCompanionIntents(party.id, newPersonFrom({ ...values, id: platform.newId() })), setProblem);
    if (await made) finish();
  });

  async function withdraw(walkIn: Person): Promise<void> {
    finish();
    await undo(withdrawWalkInIntents(party, walkIn, user.id), [walkIn]);
  }

  return (
    <Dialog draft={draft} title={t(person ? 'correct' : 'addCompanion')} onClose={onClose}>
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
