import { useClient, useTexts } from '@guestlist/client/react';
import { personFormOf, type Field, type PartyForm, type PersonForm } from '@guestlist/domain';
import { clientPageTexts } from '@guestlist/messages/client-page';
import { editingTexts } from '@guestlist/messages/editing';
import { Plus } from 'lucide-react';
import { useState, type ReactElement, type ReactNode } from 'react';
import styles from './buttons.module.css';
import noteStyles from './notes.module.css';
import { PersonFields } from './person-fields';

interface Props {
  party: PartyForm;
  fields: Field[];
  underName: (companion: PersonForm) => ReactNode;
  onChange: (companions: PersonForm[]) => void;
}

function withItemAt<Item>(items: Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function Companions({ party: { companions, table }, fields, underName, onChange }: Props): ReactElement {
  const t = useTexts(clientPageTexts);
  const editing = useTexts(editingTexts);
  const { platform } = useClient();
  const [addedId, setAddedId] = useState<string>();
  const [removed, setRemoved] = useState<{ companion: PersonForm; index: number }>();

  function add(): void {
    const id = platform.newId();
    setAddedId(id);
    onChange([...companions, personFormOf({ id })]);
  }

  const shown = companions.map((companion, index) => (
    <fieldset key={companion.id}>
      <legend>{t('companion', { number: index + 1 })}</legend>
      <button
        type="button"
        className={styles.plain}
        aria-label={t('removeCompanion', { number: index + 1 })}
        onClick={() => {
          setRemoved({ companion, index });
          onChange(companions.filter((each) => each !== companion));
        }}
      >
        {t('remove')}
      </button>
      <PersonFields
        person={companion}
        guestsTable={table}
        fields={fields}
        name={{ help: companion.name ? undefined : t('companionHelp'), autoFocus: companion.id === addedId }}
        onChange={(changed) => onChange(companions.map((each) => (each === companion ? changed : each)))}
      >
        {underName(companion)}
      </PersonFields>
    </fieldset>
  ));
  const wayBack = removed && (
    <output key="removed" className={noteStyles.notice}>
      {editing('removed', { who: removed.companion.name || t('companion', { number: removed.index + 1 }) })}
      <button
        type="button"
        className={styles.plain}
        onClick={() => {
          setRemoved(undefined);
          onChange(withItemAt(companions, removed.index, removed.companion));
        }}
      >
        {editing('undo')}
      </button>
    </output>
  );

  return (
    <>
      {wayBack ? withItemAt(shown, removed.index, wayBack) : shown}
      <button type="button" className={styles.button} onClick={add}>
        <Plus /> {t('addCompanion')}
      </button>
    </>
  );
}
