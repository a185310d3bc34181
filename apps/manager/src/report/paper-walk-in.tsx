import { useClient, useTexts, useWording } from '@guestlist/client/react';
import { bands, limits, type Band, type Intent } from '@guestlist/domain';
import { reportScreens } from '@guestlist/messages/report-screens';
import { Checkbox, NativeSelect } from '@mantine/core';
import { isNotEmpty } from '@mantine/form';
import type { ReactElement } from 'react';
import { Field, FormDialog } from '../kit/form';
import { useLiveForm } from '../kit/use-live-form';
import { useSubmit } from '../kit/use-submit';

const BLANK = { name: '', table: '', authorisedBy: '', band: 'adult' as Band, isSupplier: false };

const unlessBlank = (text: string): string | undefined => text.trim() || undefined;

/** Someone whom the door wrote on the paper. Like any paper mark, theirs has no time. */
export function PaperWalkIn({ onClose }: { onClose: () => void }): ReactElement {
  const t = useTexts(reportScreens);
  const { term } = useWording();
  const { platform } = useClient();
  const submit = useSubmit();
  const { form, draft } = useLiveForm('paper walk-in', BLANK, {
    validate: { name: isNotEmpty(t('paper.nameNeeded')) },
  });

  const add = form.onSubmit(async ({ name, table, authorisedBy, band, isSupplier }) => {
    const id = platform.newId();
    const details = {
      table: unlessBlank(table),
      authorisedBy: unlessBlank(authorisedBy),
      charge: isSupplier ? ('staff' as const) : undefined,
    };
    const intents: Intent[] = [
      { kind: 'party.add', origin: 'walk_in', party: { id, name, band, ...details, companions: [] } },
      { kind: 'attendance', personId: id, action: 'in', paper: true },
    ];
    if (!(await submit(intents, t('paper.entered', { who: name })))) return;
    draft.discard();
    onClose();
  });

  return (
    <FormDialog
      title={t('paper.walkIn')}
      action={t('paper.addWalkIn')}
      draft={draft}
      isBusy={form.submitting}
      onSubmit={() => add()}
      onClose={onClose}
    >
      <Field
        data-autofocus
        label={term('property.name')}
        maxLength={limits.nameLength}
        {...form.getInputProps('name')}
      />
      <NativeSelect
        label={term('property.band')}
        data={bands.map((value) => ({ value, label: term(`band.${value}`) }))}
        {...form.getInputProps('band')}
      />
      <Field label={term('property.table')} maxLength={limits.tableLength} {...form.getInputProps('table')} />
      <Field
        label={term('property.authorisedBy')}
        maxLength={limits.nameLength}
        {...form.getInputProps('authorisedBy')}
      />
      <Checkbox label={term('charge.staff')} {...form.getInputProps('isSupplier', { type: 'checkbox' })} />
    </FormDialog>
  );
}
