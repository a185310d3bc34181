import { useTexts } from '@guestlist/client/react';
import { bands, limits, type Field, type PersonForm } from '@guestlist/domain';
import { clientPageTexts } from '@guestlist/messages/client-page';
import { vocabulary } from '@guestlist/messages/vocabulary';
import { useId, useState, type InputHTMLAttributes, type ReactElement, type ReactNode } from 'react';
import styles from './fields.module.css';

interface TextFieldProps extends Omit<InputHTMLAttributes<HTMLInputElement>, 'onChange'> {
  label: string;
  help?: string;
  error?: string;
  onChange: (text: string) => void;
}

export function TextField({ label, help, error, onChange, ...input }: TextFieldProps): ReactElement {
  const id = useId();
  return (
    <div className={styles.field}>
      <label htmlFor={id}>{label}</label>
      <input
        {...input}
        id={id}
        className={styles.input}
        autoComplete="off"
        aria-invalid={error !== undefined}
        aria-describedby={`${id}-note`}
        onChange={(event) => onChange(event.target.value)}
      />
      <small id={`${id}-note`} className={error ? styles.problem : undefined}>
        {error ?? help}
      </small>
    </div>
  );
}

interface ChoiceFieldProps<Value> {
  label: string;
  value: Value;
  options: readonly Value[];
  describe?: (value: Value) => string;
  onChange: (value: Value) => void;
}

export function ChoiceField<Value extends string>(props: ChoiceFieldProps<Value>): ReactElement {
  const { label, value, options, describe = String, onChange } = props;
  const id = useId();
  return (
    <div className={styles.field}>
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        className={styles.input}
        value={value}
        onChange={(event) => onChange(event.target.value as Value)}
      >
        {[...new Set([...options, value])].map((option) => (
          <option key={option} value={option}>
            {describe(option)}
          </option>
        ))}
      </select>
    </div>
  );
}

interface PersonFieldsProps {
  person: PersonForm;
  fields: Field[];
  /** Shown for a companion with no table of their own. */
  guestsTable?: string;
  name: Pick<TextFieldProps, 'help' | 'error' | 'autoFocus'> & { 'data-first'?: boolean };
  onChange: (person: PersonForm) => void;
  /** Goes under the name. */
  children?: ReactNode;
}

export function PersonFields({
  person,
  fields,
  guestsTable,
  name,
  onChange,
  children,
}: PersonFieldsProps): ReactElement {
  const t = useTexts(clientPageTexts);
  const word = useTexts(vocabulary);
  const [showsFields, setShowsFields] = useState(false);

  function customField({ id, label, kind, options }: Field): ReactElement {
    const shared = {
      label,
      value: person.values[id] ?? '',
      onChange: (value: string): void => onChange({ ...person, values: { ...person.values, [id]: value } }),
    };
    if (kind === 'choice') return <ChoiceField key={id} {...shared} options={['', ...options]} />;
    const inputMode = kind === 'number' ? 'decimal' : 'text';
    return <TextField key={id} {...shared} maxLength={limits.valueLength} inputMode={inputMode} />;
  }

  return (
    <>
      <TextField
        {...name}
        label={word('property.name')}
        autoCapitalize="words"
        maxLength={limits.nameLength}
        value={person.name}
        onChange={(typed) => onChange({ ...person, name: typed })}
      />
      {children}
      <div className={styles.pair}>
        <ChoiceField
          label={word('property.band')}
          value={person.band}
          options={bands}
          describe={(band) => word(`band.${band}`)}
          onChange={(band) => onChange({ ...person, band })}
        />
        <TextField
          label={word('property.table')}
          maxLength={limits.tableLength}
          placeholder={guestsTable}
          value={person.table}
          onChange={(table) => onChange({ ...person, table })}
        />
      </div>
      {fields.length > 0 && (
        <details onToggle={(event) => setShowsFields(event.currentTarget.open)}>
          <summary>{t('moreDetails')}</summary>
          {showsFields && fields.map(customField)}
        </details>
      )}
    </>
  );
}
