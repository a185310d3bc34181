import { useClient, useDraft, useEventState, useOccasions, useTexts } from '@guestlist/client/react';
import { formatPhone, limits } from '@guestlist/domain';
import { guestTexts } from '@guestlist/messages/manager-guests';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { readTypedParty } from '@guestlist/sheets/typed-party';
import { Button, TextInput } from '@mantine/core';
import { memo, useState, type ReactElement } from 'react';
import styles from './guests.module.css';
import { useListActions } from './use-list-actions';

/** One that is accepted if typed as shown. */
const examplePhone = (country: string): string =>
  formatPhone(country === 'BR' ? '+5551999990000' : '+12125550123', country);

export const QuickAdd = memo(function QuickAdd(): ReactElement {
  const t = useTexts(guestTexts);
  const word = useTexts(vocabulary);
  const { platform } = useClient();
  const actions = useListActions();
  const country = useEventState((state) => state.setup?.country ?? '');
  const draft = useDraft('party-line', { line: '' });
  const { line } = draft.values;
  const setLine = (text: string): void => draft.set({ line: text });
  const [problem, setProblem] = useState<string>();
  const { badPhone, badCount, ...typed } = readTypedParty(line, country);
  const { name, companions, table, phone, rsvp, notes } = typed;
  const { occasions, shownId } = useOccasions();
  const inviting = occasions.filter(
    ({ id, everyone, informationOnly }) => id === shownId || (everyone && !informationOnly),
  );
  const reading = [
    [name, ...companions.flatMap((each) => each.name ?? [])].join(', '),
    word('people', { count: companions.length + 1 }),
    table && word('tableNumber', { table }),
    phone && formatPhone(phone, country),
    rsvp && word(`rsvp.${rsvp}`),
    shownId && inviting.map((occasion) => occasion.name).join(' + '),
    notes && `${word('property.notes')}: ${notes}`,
  ];

  async function add(): Promise<void> {
    if (name === '') return setProblem(t('nameFirst'));
    if (badPhone !== undefined) return setProblem(t('badPhone', { text: badPhone }));
    if (badCount !== undefined) return setProblem(t('badCount', { text: badCount, limit: limits.companionsPerGuest }));
    const people = companions.map((each) => ({ id: platform.newId(), ...each }));
    const party = { ...typed, id: platform.newId(), companions: people };
    setLine('');
    if (!(await actions.submit([{ kind: 'party.add', origin: 'list', party }], t('added', { name })))) setLine(line);
  }

  return (
    <form
      className={styles.quickAdd}
      onSubmit={(submitting) => {
        submitting.preventDefault();
        void add();
      }}
    >
      <TextInput
        aria-label={t('addParty')}
        placeholder={t('addExample', { phone: examplePhone(country) })}
        description={problem ? undefined : name ? reading.filter(Boolean).join(' · ') : t('addHint')}
        inputWrapperOrder={['input', 'description', 'error']}
        error={problem}
        value={line}
        onChange={({ target }) => {
          setLine(target.value);
          setProblem(undefined);
        }}
      />
      <Button type="submit">{t('add')}</Button>
    </form>
  );
});
