import { useClient, useTexts } from '@guestlist/client/react';
import { answers, personFormOf, type PartyForm } from '@guestlist/domain';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { phoneGuest } from '@guestlist/messages/phone-guest';
import { vocabulary } from '@guestlist/messages/vocabulary';
import type { ReactElement, ReactNode } from 'react';
import { Controller, useController, useFieldArray, useWatch, type UseFormReturn } from 'react-hook-form';
import { useSetup } from '../event/use-open-event';
import { Button, Choice, Field, Fill, IconButton, Row, Section, space, typeScale, View } from '../kit';
import { KindChoice } from './kind-choice';

export interface FormProps {
  form: UseFormReturn<PartyForm>;
}

export function TableAndPhone({ form: { control } }: FormProps): ReactElement {
  const t = useTexts(phoneGuest);
  const words = useTexts(vocabulary);
  return (
    <Row top>
      <Fill>
        <Field control={control} name="table" label={words('property.table')} />
      </Fill>
      <Fill share={2}>
        <Field control={control} name="phone" label={words('property.phone')} invalid={t('badPhone')} inputMode="tel" />
      </Fill>
    </Row>
  );
}

interface PersonProps extends FormProps {
  /** The path of a companion. Without it, the guest's. */
  of?: '' | `companions.${number}.`;
}

/** For an answer given by word of mouth. "Sent" is set only by sending, so it shows only where it is the case. */
export function Answer({ form: { control }, of = '' }: PersonProps): ReactElement {
  const words = useTexts(vocabulary);
  const { value = 'none', onChange } = useController({ control, name: `${of}rsvp` }).field;
  const options = [value === 'sent' ? value : ('none' as const), ...answers];
  return (
    <Choice
      label={words('property.rsvp')}
      options={options.map((rsvp) => ({ value: rsvp, label: words(`rsvp.${rsvp}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}

export function Kind({ form: { control, setValue }, of = '' }: PersonProps): ReactElement {
  const t = useTexts(phoneGuest);
  const [band, charge] = useWatch({ control, name: [`${of}band`, `${of}charge`] });
  return (
    <KindChoice
      label={t('kind')}
      band={band}
      charge={charge}
      onChange={(property, value) => setValue(`${of}${property}`, value, { shouldDirty: true })}
    />
  );
}

export function Companions({ form, areInvited }: FormProps & { areInvited?: boolean }): ReactElement {
  const t = useTexts(phoneGuest);
  const door = useTexts(phoneDoor);
  const words = useTexts(vocabulary);
  const { platform } = useClient();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'companions', keyName: 'key' });
  const add = (): void =>
    append(personFormOf({ id: platform.newId() }), { focusName: `companions.${fields.length}.name` });
  return (
    <Section title={words('property.companions')}>
      {fields.map(({ id }, at) => (
        <View key={id} style={{ gap: space.sm, paddingBottom: space.sm }}>
          <Row top>
            <Fill share={2}>
              <Field
                control={control}
                name={`companions.${at}.name`}
                label={t('companion', { number: at + 1 })}
                placeholder={words('unnamedSeat')}
                autoCapitalize="words"
              />
            </Fill>
            <Fill>
              <Field
                control={control}
                name={`companions.${at}.table`}
                label={words('property.table')}
                aria-label={t('companionTable', { number: at + 1 })}
                placeholder={t('sameTable')}
              />
            </Fill>
            <View style={{ paddingTop: typeScale.label.line + space.xs }}>
              <IconButton icon="delete" label={t('removeCompanion', { number: at + 1 })} onPress={() => remove(at)} />
            </View>
          </Row>
          <Kind form={form} of={`companions.${at}.`} />
          {areInvited && <Answer form={form} of={`companions.${at}.`} />}
        </View>
      ))}
      <Button icon="add" label={door('addCompanion')} onPress={add} />
    </Section>
  );
}

export function CustomValues({ form: { control } }: FormProps): ReactNode {
  const t = useTexts(phoneGuest);
  const { fields } = useSetup();
  if (fields.length === 0) return null;
  return (
    <Section title={t('customFields')}>
      {fields.map(({ id, label, kind, options }) =>
        kind === 'choice' ? (
          <Controller
            key={id}
            control={control}
            name={`values.${id}`}
            render={({ field: { value, onChange } }) => (
              <Choice
                label={label}
                options={[
                  { value: '', label: t('none') },
                  ...options.map((option) => ({ value: option, label: option })),
                ]}
                value={value}
                onChange={onChange}
              />
            )}
          />
        ) : (
          <Field
            key={id}
            control={control}
            name={`values.${id}`}
            label={label}
            {...(kind === 'number' && { keyboardType: 'numbers-and-punctuation', invalid: t('badNumber') })}
          />
        ),
      )}
    </Section>
  );
}
