import { useLanguage, useTexts } from '@guestlist/client/react';
import {
  instantOfWallTime,
  languages,
  limits,
  newSetup,
  wallTime,
  type EventChanges,
  type EventDetails,
} from '@guestlist/domain';
import { eventTexts } from '@guestlist/messages/manager-events';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { Button, Group, NativeSelect, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { isNotEmpty } from '@mantine/form';
import { getCountries } from 'libphonenumber-js/max';
import { useDeferredValue, useMemo, type ReactElement, type ReactNode } from 'react';
import { Unsaved } from '../kit/form';
import { Problem } from '../kit/states';
import { useLiveForm } from '../kit/use-live-form';
import { isPlausible } from './event-time';
import { timeZoneOptions } from './time-zones';

export type FormDetails = Pick<
  EventDetails,
  'name' | 'startsAt' | 'endsAt' | 'venue' | 'timeZone' | 'country' | 'language'
>;

interface Props {
  /** The event as it is now. A new one has no times yet. */
  live: Omit<FormDetails, 'startsAt' | 'endsAt'> & Partial<FormDetails>;
  action: string;
  problem?: string;
  /** It resolves to whether they were saved. */
  onSave: (details: FormDetails, changes: EventChanges) => Promise<boolean>;
  /** Further fields. */
  children?: ReactNode;
}

/** The start is two values, so that changing the hour leaves the day following the event. */
interface Times {
  day: string;
  hour: string;
  /** Until the end is typed, it moves with the start. */
  typedEnd: string | null;
}

function dayAndHour(wall: string): Omit<Times, 'typedEnd'> {
  const [day = '', hour = ''] = wall.split('T');
  return { day, hour };
}

const startOf = ({ day, hour }: Times): string => (day ? `${day}T${hour}` : '');

export function EventForm({ live, action, problem, onSave, children }: Props): ReactElement {
  const t = useTexts(eventTexts);
  const required = useTexts(shellTexts)('required');
  const language = useLanguage();
  const [liveStart = '', liveEnd = ''] = [live.startsAt, live.endsAt].map((at) =>
    at === undefined ? '' : wallTime(at, live.timeZone),
  );
  const liveTimes: Times = { ...dayAndHour(liveStart), typedEnd: null };

  function endOf(times: Times): string {
    if (times.typedEnd !== null || !liveEnd || !isPlausible(startOf(times))) return times.typedEnd ?? liveEnd;
    const length = instantOfWallTime(liveEnd, 'UTC') - instantOfWallTime(liveStart, 'UTC');
    return wallTime(instantOfWallTime(startOf(times), 'UTC') + length, 'UTC');
  }

  const { form, draft } = useLiveForm(
    'event-details',
    {
      name: live.name,
      venue: live.venue ?? '',
      timeZone: live.timeZone,
      country: live.country,
      language: live.language,
      ...liveTimes,
    },
    {
      validate: {
        name: isNotEmpty(required),
        day: (_, times) => (isPlausible(startOf(times)) ? null : t('startRequired')),
        typedEnd: (end, times) => (!end || end > startOf(times) ? null : t('endAfterStart')),
      },
    },
  );
  const countries = useMemo(() => {
    const names = new Intl.DisplayNames(language, { type: 'region' });
    const options = getCountries().map((value) => ({ value, label: names.of(value) ?? value }));
    return options.sort((a, b) => a.label.localeCompare(b.label, language));
  }, [language]);
  // Naming four hundred zones takes a moment, so the form shows first.
  const isShown = useDeferredValue(true, false);
  const timeZones = useMemo(
    () => timeZoneOptions([live.timeZone, ...(isShown ? Intl.supportedValuesOf('timeZone') : [])], language),
    [live.timeZone, isShown, language],
  );

  async function save(values: typeof form.values): Promise<void> {
    const { name, timeZone, country } = values;
    const startsAt = instantOfWallTime(startOf(values), timeZone);
    const endsAt = endOf(values) ? instantOfWallTime(endOf(values), timeZone) : newSetup({ name, startsAt }).endsAt;
    const venue = values.venue.trim() || undefined;
    const { day, hour, typedEnd, ...changed } = draft.changes;
    const changes: EventChanges = {
      ...changed,
      ...('venue' in changed && { venue: venue ?? null }),
      ...((day ?? hour ?? changed.timeZone) !== undefined && { startsAt, endsAt }),
      ...(typedEnd !== undefined && { endsAt }),
    };
    const details = { name, venue, timeZone, country, language: values.language, startsAt, endsAt };
    if (await onSave(details, changes)) draft.discard();
  }

  return (
    <form onSubmit={form.onSubmit(save)}>
      <Stack maw={640}>
        <TextInput
          label={t('name')}
          autoFocus={live.startsAt === undefined}
          maxLength={limits.nameLength}
          {...form.getInputProps('name')}
        />
        <TextInput label={t('venue')} maxLength={200} {...form.getInputProps('venue')} />
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <TextInput
            type="datetime-local"
            label={t('starts')}
            description={t('startsHint')}
            error={isPlausible(startOf(form.values)) ? undefined : form.errors.day}
            value={startOf(form.values)}
            onChange={({ target }) => form.setValues(dayAndHour(target.value))}
          />
          <TextInput
            type="datetime-local"
            label={t('ends')}
            description={t('endsHint')}
            {...form.getInputProps('typedEnd')}
            value={endOf(form.values)}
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
        {children}
        <Problem message={problem} />
        <Group>
          <Button type="submit" loading={form.submitting}>
            {action}
          </Button>
          <Unsaved draft={draft} />
        </Group>
      </Stack>
    </form>
  );
}
