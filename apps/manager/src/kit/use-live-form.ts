import { useDraft, useShownDraft, type FormDraft } from '@guestlist/client/react';
import { useForm, type UseFormInput, type UseFormReturnType } from '@mantine/form';

/** Mantine's form, with its values held by `useDraft`. */
export function useLiveForm<Values extends object>(
  name: string,
  live: Values,
  options: Pick<UseFormInput<Values>, 'validate'> = {},
): { form: UseFormReturnType<Values>; draft: FormDraft<Values> } {
  const draft = useDraft(name, live);
  const form = useForm<Values>({ ...options, initialValues: draft.values, onValuesChange: draft.set });
  useShownDraft(draft, { shown: form.getValues, show: form.setValues });
  return { form, draft };
}
