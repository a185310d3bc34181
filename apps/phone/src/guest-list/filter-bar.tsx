import { useFromList, useTexts } from '@guestlist/client/react';
import { groupsInUse, lettersInUse, rsvps, tableKey, tablesOf, type EventList } from '@guestlist/domain';
import { phoneDoor } from '@guestlist/messages/phone-door';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { memo, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import {
  AfterFirstFrame,
  Button,
  Chip,
  Choice,
  Dialog,
  Icon,
  Input,
  space,
  themedStyles,
  Touchable,
  View,
} from '../kit';
import { clearFilters, useSearch } from './door-state';

const STATUSES = ['not_arrived', 'present', 'left'] as const;
/** With more tables than this, the picker shows the first ones and a box to narrow them. */
const TABLES_SHOWN = 60;

const lettersOf = (list: EventList): string => lettersInUse(list).join('');

export function FilterBar(): ReactElement {
  const t = useTexts(phoneDoor);
  const words = useTexts(vocabulary);
  const styles = useStyles();
  const table = useSearch((search) => search.table);
  const isNarrowed = useSearch(({ status, rsvp, group }) => Boolean(status ?? rsvp ?? group));
  const [open, setOpen] = useState<'table' | 'filters'>();
  const close = (): void => setOpen(undefined);
  return (
    <View style={styles.bar}>
      <View style={styles.table}>
        <Chip
          bare
          role="button"
          icon="open"
          selected={table !== undefined}
          label={table ? words('tableNumber', { table }) : words('property.table')}
          onPress={() => setOpen('table')}
        />
      </View>
      <Touchable
        aria-label={t('filters')}
        onPress={() => setOpen('filters')}
        style={[styles.filters, isNarrowed && styles.inked]}
      >
        <Icon name="filter" tone={isNarrowed ? 'paper' : 'ink'} />
      </Touchable>
      <View style={styles.divider} />
      <AfterFirstFrame>
        <Letters />
      </AfterFirstFrame>
      {open === 'table' && <TablePicker onClose={close} />}
      {open === 'filters' && <MoreFilters onClose={close} />}
    </View>
  );
}

function Letters(): ReactElement {
  return <LetterChips letters={useFromList(lettersOf)} />;
}

const LetterChips = memo(function LetterChips({ letters }: { letters: string }): ReactElement {
  const chosen = useSearch((search) => search.letter);
  // The chosen letter stays after its last guest has gone, so that it can be turned off.
  const shown = chosen && !letters.includes(chosen) ? chosen + letters : letters;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
      {shown.split('').map((letter) => (
        <Chip
          key={letter}
          bare
          label={letter}
          selected={letter === chosen}
          onPress={() => useSearch.setState({ letter: letter === chosen ? undefined : letter })}
        />
      ))}
    </ScrollView>
  );
});

function TablePicker({ onClose }: { onClose: () => void }): ReactElement {
  const t = useTexts(phoneDoor);
  const words = useTexts(vocabulary);
  const tables = useFromList(tablesOf);
  const [typed, setTyped] = useState('');
  const wanted = tableKey(typed).replace(/^0+/, '');
  const shown = tables.filter(({ key }) => key.includes(wanted)).slice(0, TABLES_SHOWN);
  function pick(table: string | undefined): void {
    useSearch.setState({ table });
    onClose();
  }
  return (
    <Dialog title={words('property.table')} onClose={onClose}>
      {tables.length > TABLES_SHOWN && (
        <Input aria-label={t('findTable')} placeholder={t('findTable')} value={typed} onChangeText={setTyped} />
      )}
      <Choice
        label={t('filters')}
        options={[{ value: undefined, label: t('allTables') }, ...shown.map(({ label }) => ({ value: label, label }))]}
        value={useSearch((search) => search.table)}
        onChange={pick}
      />
    </Dialog>
  );
}

function MoreFilters({ onClose }: { onClose: () => void }): ReactElement {
  const t = useTexts(phoneDoor);
  const words = useTexts(vocabulary);
  const groups = useFromList(groupsInUse);
  const search = useSearch();
  const all = { value: undefined, label: t('all') };
  return (
    <Dialog title={t('filters')} onClose={onClose}>
      <Choice
        label={t('status')}
        options={[all, ...STATUSES.map((value) => ({ value, label: words(`status.${value}`) }))]}
        value={search.status}
        onChange={(status) => useSearch.setState({ status })}
      />
      <Choice
        label={words('property.rsvp')}
        options={[all, ...rsvps.map((value) => ({ value, label: words(`rsvp.${value}`) }))]}
        value={search.rsvp}
        onChange={(rsvp) => useSearch.setState({ rsvp })}
      />
      {groups.length > 0 && (
        <Choice
          label={words('property.group')}
          options={[all, ...groups.map((value) => ({ value, label: value }))]}
          value={search.group}
          onChange={(group) => useSearch.setState({ group })}
        />
      )}
      <Button kind="plain" label={t('clearFilters')} onPress={clearFilters} />
      <Button kind="main" label={t('done')} onPress={onClose} />
    </Dialog>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xs,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
  table: { maxWidth: '40%' },
  filters: { alignItems: 'center' },
  inked: { backgroundColor: colours.ink },
  divider: { width: 1, height: space.xl, backgroundColor: colours.rule },
}));
