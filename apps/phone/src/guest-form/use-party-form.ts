import { useClient, useTexts, type FormDraft } from '@guestlist/client/react';
import { partyFormOf, partyFormSchema, personFormOf, type Party, type PartyForm } from '@guestlist/domain';
import { phoneCommon } from '@guestlist/messages/phone-common';
import { phoneGuest } from '@guestlist/messages/phone-guest';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useEventPath, useSetup } from '../event/use-open-event';
import { confirm, goBack, toast, useBrowserBack, useLiveForm } from '../kit';
import { loadPhoneReader } from './load-phone-reader';

interface PartyFormState {
  form: UseFormReturn<PartyForm>;
  draft: FormDraft<PartyForm>;
  /** The party as it is on the list now. */
  live: PartyForm;
  /** Wraps what saves the form. That gets valid values, with a changed phone in E.164. */
  onValid: (save: (values: PartyForm) => Promise<void>) => () => Promise<void>;
  /** Navigates away without asking about what was typed. */
  leave: (navigate: () => void) => void;
}

/** Without a `party` it is a new one's form, which may start with what was `searched` for. */
export function usePartyForm(party: Party | undefined, searched?: Partial<PartyForm>): PartyFormState {
  const t = useTexts(phoneGuest);
  const common = useTexts(phoneCommon);
  const { platform } = useClient();
  const setup = useSetup();
  const path = useEventPath();
  const navigation = useNavigation();
  const [id] = useState(() => platform.newId());
  const live = partyFormOf(party ?? { id }, setup);
  // Named by the search too, so that what was typed for one walk-in is not offered for the next.
  const name = `party/${party?.id ?? JSON.stringify(searched ?? 'new')}`;
  const { form, draft } = useLiveForm(name, { ...live, ...searched }, valibotResolver(partyFormSchema(setup.fields)));
  const isFinished = useRef(false);

  usePreventRemove(draft.isDirty, async ({ data }) => {
    const question = { title: common('discardTitle'), detail: common('discardDetail'), action: common('discard') };
    if (!isFinished.current && !(await confirm(question))) return;
    draft.discard();
    navigation.dispatch(data.action);
  });
  useBrowserBack(draft.isDirty ? () => goBack(path) : undefined);

  async function readPhone(typed: string): Promise<string | undefined> {
    if (typed === '' || typed === live.phone) return typed;
    const read = await loadPhoneReader();
    const phone = read?.(typed, setup.country);
    if (!read) toast({ text: t('phoneUnread'), failed: true });
    else if (!phone) form.setError('phone', { type: 'phone' }, { shouldFocus: true });
    return phone;
  }

  /** "Beto +2" in the name would look like three people on the list, and count as one. */
  function withTypedSeats(values: PartyForm): PartyForm {
    const [, guest, seats] = /^(.*[^\s+]) *\+ ?(\d)$/.exec(values.name) ?? [];
    if (!guest || values.name === live.name) return values;
    const length = Number(seats) - values.companions.length;
    const added = Array.from({ length }, () => personFormOf({ id: platform.newId() }));
    return { ...values, name: guest, companions: [...values.companions, ...added] };
  }

  return {
    form,
    draft,
    live,
    onValid: (save) =>
      form.handleSubmit(async (values) => {
        const phone = await readPhone(values.phone);
        if (phone !== undefined) await save({ ...withTypedSeats(values), phone });
      }),
    leave(navigate) {
      isFinished.current = true;
      navigate();
      draft.discard();
    },
  };
}
