import { useOccasions, useTexts } from '@guestlist/client/react';
import { checkInIntents, nameSchema, type Intent, type Person } from '@guestlist/domain';
import { phoneCommon } from '@guestlist/messages/phone-common';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { substituteTexts } from '@guestlist/messages/substitutes';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactElement, type ReactNode } from 'react';
import * as v from 'valibot';
import { useSubmit, type Submit } from '../event/use-submit';
import { Banner, Button, Choice, Dialog, Field, Text, useLiveForm } from '../kit';
import { isPresent } from './status-wording';

const nameForm = v.object({ name: nameSchema });

interface DialogProps {
  letIn: Submit;
  onClose: () => void;
}

interface NameProps extends DialogProps {
  title: string;
  draftName: string;
  given?: string;
  /** Undefined until the user has said which. */
  seat: Person | undefined;
  offersCheckIn: boolean;
  intentFor: (seat: { personId: string; name: string }, isLetIn: boolean) => Intent;
  children?: ReactNode;
}

/** Whoever gives their name for a seat is usually standing at the door, so one tap also checks them in. */
function NameDialog(props: NameProps): ReactElement {
  const { title, draftName, given = '', seat, offersCheckIn, intentFor, letIn, onClose, children } = props;
  const t = useTexts(phoneDoor);
  const common = useTexts(phoneCommon);
  const words = useTexts(vocabulary);
  const substitutes = useTexts(substituteTexts);
  const submit = useSubmit();
  const [problem, setProblem] = useState<string>();
  const { form, draft } = useLiveForm(draftName, { name: given }, valibotResolver(nameForm));
  const saving = (isLetIn: boolean): (() => Promise<void>) =>
    form.handleSubmit(async ({ name }) => {
      if (!seat) return setProblem(substitutes('pickHolder'));
      const intent = intentFor({ personId: seat.id, name }, isLetIn);
      const made = isLetIn ? letIn([intent, ...checkInIntents([seat])], setProblem) : submit([intent], setProblem);
      if (!(await made)) return;
      draft.discard();
      onClose();
    });
  return (
    <Dialog draft={draft} title={title} onClose={onClose}>
      {children}
      <Field
        control={form.control}
        name="name"
        label={words('property.name')}
        autoFocus={seat !== undefined}
        autoCapitalize="words"
        onSubmitEditing={() => void saving(offersCheckIn)()}
      />
      {problem && <Banner tone="danger" text={problem} />}
      {offersCheckIn && <Button kind="main" label={t('saveAndCheckIn')} onPress={saving(true)} />}
      <Button kind={offersCheckIn ? 'outline' : 'main'} label={common('save')} onPress={saving(false)} />
    </Dialog>
  );
}

/** Names an unnamed seat, or corrects the name that a door gave. */
export function SeatDialog({ person, ...props }: DialogProps & { person: Person }): ReactElement {
  const t = useTexts(phoneDoor);
  // If another door names the seat meanwhile, this is a second name for it, and no correction.
  const [given] = useState(person.name);
  return (
    <NameDialog
      {...props}
      title={t(given ? 'correctName' : 'nameSeat')}
      draftName={`seat/${person.id}`}
      given={given}
      seat={person}
      offersCheckIn={!given && !isPresent(person)}
      intentFor={(seat) => ({ kind: 'seat.name', ...seat, corrects: given ? true : undefined })}
    />
  );
}

interface SubstituteProps extends DialogProps {
  partyId: string;
  /** Those whose seat can still be taken. */
  holders: Person[];
  soughtId: string | undefined;
}

export function SubstituteDialog({ partyId, holders, soughtId, ...props }: SubstituteProps): ReactElement {
  const t = useTexts(substituteTexts);
  const words = useTexts(vocabulary);
  const hasOccasions = useOccasions().occasions.filter(({ informationOnly }) => !informationOnly).length > 1;
  const [holderId, setHolderId] = useState(holders.length === 1 ? holders[0]?.id : soughtId);
  return (
    <NameDialog
      {...props}
      title={t('cameInPlaceOf')}
      draftName={`substitute/${partyId}`}
      seat={holders.find(({ id }) => id === holderId)}
      offersCheckIn
      intentFor={(seat, isLetIn) => ({ kind: 'people.substitute', ...seat, atDoor: isLetIn || undefined })}
    >
      <Text variant="small" tone="faded">
        {t('detail')}
      </Text>
      {hasOccasions && (
        <Text variant="small" tone="caution">
          {t('everywhere')}
        </Text>
      )}
      <Choice
        label={words('property.inPlaceOf')}
        options={holders.map(({ id, name = '' }) => ({ value: id, label: name }))}
        value={holderId}
        onChange={setHolderId}
      />
    </NameDialog>
  );
}
