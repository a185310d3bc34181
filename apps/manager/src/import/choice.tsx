import { NativeSelect } from '@mantine/core';
import type { ReactElement } from 'react';

interface Props<Value> {
  label?: string;
  'aria-label'?: string;
  value: Value;
  options: readonly Value[];
  describe: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** A drop-down list whose values keep their type. */
export function Choice<Value>({ value, options, describe, onChange, ...labels }: Props<Value>): ReactElement {
  return (
    <NativeSelect
      {...labels}
      value={options.indexOf(value)}
      data={options.map((option, at) => ({ value: String(at), label: describe(option) }))}
      onChange={({ target }) => onChange(options[Number(target.value)] as Value)}
    />
  );
}
