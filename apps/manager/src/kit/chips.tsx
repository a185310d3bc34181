import { Chip, Group } from '@mantine/core';
import { useId, type ReactElement } from 'react';
import styles from './chips.module.css';

interface ChipsProps<Value> {
  label: string;
  value: Value;
  options: readonly Value[];
  describe: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** One of a few. The chosen one is inked. */
export function Chips<Value extends string>({
  label,
  value,
  options,
  describe,
  onChange,
}: ChipsProps<Value>): ReactElement {
  const name = useId();
  return (
    <Group role="radiogroup" aria-label={label} gap="xs">
      {options.map((option) => (
        <Chip
          key={option}
          type="radio"
          name={name}
          variant="outline"
          radius="sm"
          size="md"
          classNames={styles}
          icon={null}
          checked={option === value}
          onChange={() => onChange(option)}
        >
          {describe(option)}
        </Chip>
      ))}
    </Group>
  );
}
