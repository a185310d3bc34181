import { useEvent, useTexts } from '@guestlist/client/react';
import { partyFormOf, partyFormSchema, type Party, type PartyForm } from '@guestlist/domain';
import { phoneCommon } from '@guestlist/messages/phone-common';
import { phoneGuest } from '@guestlist/messages/phone-guest';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useEventPath, useSetup } from '../event/use-open-event';
import { confirm, goBack, toast, useBrowserBack } from '../kit';
import { loadPhoneReader } from './load-phone-reader';

interface PartyFormState {
  form: UseFormReturn<PartyForm>;
  opened: PartyForm;
  seenVersion: number;
  /** Wraps what saves the form. That gets valid values, with a changed phone in E.164. */
  onValid: (save: (values: PartyForm) => Promise<void>) => () => Promise<void>;
  /** Navigates away without asking about what was typed. */
  leave: (navigate: () => void) => void;
}

export function usePartyForm(party: () => Partial<Party> & { id: string }, typed?: Partial<PartyForm>): PartyFormState {
  const t = useTexts(phoneGuest);
  const common = useTexts(phoneCommon);
  const event = useEvent();
  const setup = useSetup();
  const path = useEventPath();
  const navigation = useNavigation();
  const [opened] = useState(() => partyFormOf(party(), setup));
  const [seenVersion] = useState(() => event.state.getState().version);
  const form = useForm<PartyForm>({
    resolver: valibotResolver(partyFormSchema(setup.fields)),
    defaultValues: { ...opened, ...typed },
  });
  const isFinished = useRef(false);

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    const question = { title: common('discardTitle'), detail: common('discardDetail'), action: common('discard') };
    if (isFinished.current || (await confirm(question))) navigation.dispatch(data.action);
  });
  useBrowserBack(form.formState.isDirty ? () => goBack(path) : undefined);

  async function readPhone(typed: string): Promise<string | undefined> {
    if (typed === '' || typed === opened.phone) return typed;
    const read = await loadPhoneReader();
    const phone = read?.(typed, setup.country);
    if (!read) toast({ text: t('phoneUnread'), failed: true });
    else if (!phone) form.setError('phone', { type: 'phone' }, { shouldFocus: true });
    return phone;
  }

  return {
    form,
    opened,
    seenVersion,
    onValid: (save) =>
      form.handleSubmit(async (values) => {
        const phone = await readPhone(values.phone);
        if (phone !== undefined) await save({ ...values, phone });
      }),
    leave(navigate) {
      isFinished.current = true;
      navigate();
    },
  };
}
