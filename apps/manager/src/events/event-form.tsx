import { useLanguage, useTexts } from '@guestlist/client/react';
import { instantOfWallTime, languages, limits, wallTime, type EventDetails } from '@guestlist/domain';
import { eventTexts } from '@guestlist/messages/manager-events';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Button, NativeSelect, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { getCountries } from 'libphonenumber-js/max';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { Problem } from '../kit/states';
import { timeZoneOptions } from './time-zones';

export type FormDetails = Pick<EventDetails, 'name' | 'startsAt' | 'venue' | 'timeZone' | 'country' | 'language'> & {
  endsAt?: number;
};

interface Props {
  initial: Omit<FormDetails, 'startsAt'> & { startsAt?: number };
  action: string;
  problem?: string;
  onSave: (details: FormDetails) => Promise<unknown>;
}

export function EventForm({ initial, action, problem, onSave }: Props): ReactElement {
  const t = useTexts(eventTexts);
  const required = useTexts(shellTexts)('required');
  const language = useLanguage();
  const shown = (at: number | undefined): string => (at === undefined ? '' : wallTime(at, initial.timeZone));
  const form = useForm({
    initialValues: {
      ...initial,
      venue: initial.venue ?? '',
      startsAt: shown(initial.startsAt),
      endsAt: shown(initial.endsAt),
    },
    validate: {
      name: isNotEmpty(required),
      startsAt: (value) => (value > '1971' && value < '2199' && value[4] === '-' ? null : t('startRequired')),
      endsAt: (value, { startsAt }) => (value === '' || value > startsAt ? null : t('endAfterStart')),
    },
    // Moving the start moves the end with it.
    onValuesChange({ startsAt, endsAt }, before) {
      const shift = instantOfWallTime(startsAt, 'UTC') - instantOfWallTime(before.startsAt, 'UTC');
      if (shift && endsAt !== '')
        form.setFieldValue('endsAt', wallTime(instantOfWallTime(endsAt, 'UTC') + shift, 'UTC'));
    },
  });
  const countries = useMemo(() => {
    const names = new Intl.DisplayNames(language, { type: 'region' });
    const options = getCountries().map((value) => ({ value, label: names.of(value) ?? value }));
    return options.sort((a, b) => a.label.localeCompare(b.label, language));
  }, [language]);
  // Naming four hundred zones takes a moment, so the form shows first.
  const isShown = useDeferredValue(true, false);
  const timeZones = useMemo(
    () => timeZoneOptions([initial.timeZone, ...(isShown ? Intl.supportedValuesOf('timeZone') : [])], language),
    [initial.timeZone, isShown, language],
  );

  function save({
    name,
    venue,
    startsAt,
    endsAt,
    timeZone,
    country,
    language: guestLanguage,
  }: typeof form.values): Promise<unknown> {
    const times = {
      startsAt: instantOfWallTime(startsAt, timeZone),
      endsAt: endsAt === '' ? undefined : instantOfWallTime(endsAt, timeZone),
    };
    return onSave({ name, venue: venue.trim() || undefined, timeZone, country, language: guestLanguage, ...times });
  }

  return (
    <form onSubmit={form.onSubmit(save)}>
      <Stack maw={640}>
        <TextInput
          label={t('name')}
          autoFocus={initial.startsAt === undefined}
          maxLength={limits.nameLength}
          {...form.getInputProps('name')}
        />
        <TextInput label={t('venue')} maxLength={200} {...form.getInputProps('venue')} />
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <TextInput
            type="datetime-local"
            label={t('starts')}
            description={t('startsHint')}
            {...form.getInputProps('startsAt')}
          />
          <TextInput
            type="datetime-local"
            label={t('ends')}
            description={t('endsHint')}
            {...form.getInputProps('endsAt')}
          />
          <NativeSelect
            label={t('timeZone')}
            description={t('timeZoneHint')}
            data={timeZones}
            {...form.getInputProps('timeZone')}
          />
          <NativeSelect
            label={t('country')}
            description={t('countryHint')}
            data={countries}
            {...form.getInputProps('country')}
          />
          <NativeSelect
            label={t('language')}
            description={t('languageHint')}
            data={languages.map((value) => ({ value, label: vocabulary.en.language[value] }))}
            {...form.getInputProps('language')}
          />
        </SimpleGrid>
        <Problem message={problem} />
        <Button type="submit" loading={form.submitting} style={{ alignSelf: 'start' }}>
          {action}
        </Button>
      </Stack>
    </form>
  );
}
