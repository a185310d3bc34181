import { useTexts } from '@guestlist/client/react';
import { fold, type PartyForm, type PersonForm } from '@guestlist/domain';
import { clientPageTexts } from '@guestlist/messages/client-page';
import type { ReactNode } from 'react';
import styles from './fields.module.css';

/** Whose name was typed over, if anyone's. */
export function replacedName(live: PartyForm, { id, name }: PersonForm): string | undefined {
  const before = [live, ...live.companions].find((each) => each.id === id)?.name;
  return before && name.trim() && fold(before) !== fold(name.trim()) ? before : undefined;
}

interface Props {
  live: PartyForm;
  person: PersonForm;
  chosenIds: string[];
  onChange: (personIds: string[]) => void;
}

/** A changed name is a correction, unless this says that it is someone else's. */
export function SubstituteChoice({ live, person, chosenIds, onChange }: Props): ReactNode {
  const t = useTexts(clientPageTexts);
  const name = replacedName(live, person);
  const isChosen = chosenIds.includes(person.id);
  const toggle = (): void =>
    onChange(isChosen ? chosenIds.filter((id) => id !== person.id) : [...chosenIds, person.id]);
  return (
    name && (
      <div>
        <label className={styles.choice}>
          <input type="checkbox" checked={isChosen} onChange={toggle} /> {t('substitute', { name })}
        </label>
        {isChosen && <small>{t('substituteEffect', { name })}</small>}
      </div>
    )
  );
}
