import { useDraft, useShownDraft, type FormDraft } from '@guestlist/client/react';
import { useEffect, useEffectEvent } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Resolver, type UseFormReturn } from 'react-hook-form';

/** React Hook Form's form, with its values held by `useDraft`. */
export function useLiveForm<Values extends FieldValues, Saved = Values>(
  name: string,
  live: Values,
  resolver: Resolver<Values, unknown, Saved>,
): { form: UseFormReturn<Values, unknown, Saved>; draft: FormDraft<Values> } {
  const draft = useDraft(name, live);
  const form = useForm({ resolver, defaultValues: draft.values as DefaultValues<Values> });
  const keep = useEffectEvent(() => draft.set(form.getValues()));
  const { subscribe } = form;
  useEffect(() => subscribe({ formState: { values: true }, callback: () => keep() }), [subscribe]);
  useShownDraft(draft, {
    shown: () => form.getValues(),
    show: (values) => form.reset(values, { keepErrors: true, keepIsSubmitted: true }),
  });
  return { form, draft };
}
