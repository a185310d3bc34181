import { useFromList, useTexts } from '@guestlist/client/react';
import { newPartyFrom, similarNames, tableLabel, tablesOf, walkInIntents, type EventList } from '@guestlist/domain';
import { phoneGuest } from '@guestlist/messages/phone-guest';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { TableNumeral } from '../check-in/table-numeral';
import { useEventPath } from '../event/use-open-event';
import { useSubmit } from '../event/use-submit';
import { admit } from '../guest-list/door-state';
import { Button, Choice, Field, goBack, Item, Resumed, Screen, Text, View } from '../kit';
import { buzz } from '../platform/feedback';
import { fromSearch } from './from-search';
import { HostChoice } from './host-choice';
import { Companions, Kind, TableAndPhone, type FormProps } from './party-fields';
import { usePartyForm } from './use-party-form';

const SUGGESTIONS = 3;

export function WalkInScreen(): ReactElement {
  const t = useTexts(phoneGuest);
  const words = useTexts(vocabulary);
  const path = useEventPath();
  const submit = useSubmit();
  const { typed = '' } = useLocalSearchParams<{ typed?: string }>();
  const searched = fromSearch(typed);
  const { form, draft, onValid, leave } = usePartyForm(undefined, searched);

  const register = onValid(async (values) => {
    const companions = values.companions.map((each) => ({ ...each, authorisedBy: values.authorisedBy }));
    const operations = await submit(walkInIntents(newPartyFrom({ ...values, companions })));
    if (!operations) return;
    buzz('accepted');
    admit({ partyId: values.id, operations });
    leave(() => goBack(path));
  });

  return (
    <Screen
      title={t('walkIn')}
      onBack={() => goBack(path)}
      footer={
        <Button
          kind="main"
          icon="present"
          label={t('register')}
          busy={form.formState.isSubmitting}
          onPress={register}
        />
      }
    >
      <Resumed draft={draft} />
      <Field
        control={form.control}
        name="name"
        label={words('property.name')}
        autoFocus={searched.name === ''}
        autoCapitalize="words"
      />
      <SimilarNames form={form} onOpen={(partyId) => leave(() => router.replace(`${path}/party/${partyId}`))} />
      <HostChoice form={form} searched={typed} />
      <Kind form={form} />
      <TableAndPhone form={form} />
      <FreeTables form={form} />
      <Field
        control={form.control}
        name="authorisedBy"
        label={t('optional', { label: words('property.authorisedBy') })}
        autoCapitalize="words"
      />
      <Companions form={form} />
    </Screen>
  );
}

function SimilarNames({ form: { control }, onOpen }: FormProps & { onOpen: (partyId: string) => void }): ReactNode {
  const t = useTexts(phoneGuest);
  const [id, name] = useWatch({ control, name: ['id', 'name'] });
  const similar = useFromList(useCallback((list: EventList) => similarNames(list, name, SUGGESTIONS), [name])).filter(
    ({ party }) => party.id !== id,
  );
  if (similar.length === 0) return null;
  return (
    <View>
      <Text variant="label" tone="caution">
        {t('alreadyListed')}
      </Text>
      {similar.map(({ party, person }) => (
        <Item
          key={person.id}
          title={person.name ?? party.name}
          detail={person.id === party.id ? party.label : t('withGuest', { name: party.name })}
          onPress={() => onOpen(party.id)}
        >
          <TableNumeral table={person.table} />
        </Item>
      ))}
    </View>
  );
}

function FreeTables({ form: { control, setValue } }: FormProps): ReactNode {
  const t = useTexts(phoneGuest);
  const [table, companions] = useWatch({ control, name: ['table', 'companions'] });
  const options = useFromList(tablesOf)
    .map(({ label, capacity = 0, expected }) => ({ table: label, count: capacity - expected }))
    .filter(({ count }) => count > companions.length)
    .sort((a, b) => b.count - a.count)
    .slice(0, SUGGESTIONS)
    .map((free) => ({ value: free.table, label: t('free', free) }));
  if (options.length === 0) return null;
  return (
    <Choice
      label={t('freeSeats')}
      options={options}
      value={tableLabel(table)}
      onChange={(value) => setValue('table', value, { shouldDirty: true })}
    />
  );
}
