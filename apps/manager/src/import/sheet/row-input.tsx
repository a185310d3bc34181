import { TextInput, type TextInputProps } from '@mantine/core';
import type { ReactElement } from 'react';

interface Props extends Pick<TextInputProps, 'label' | 'aria-label' | 'placeholder' | 'w'> {
  /** 0 for none. */
  row: number;
  onEnter: (row: number) => void;
}

/** A row's number. It counts once it is whole: "1" on the way to "120" would be read as a row too. */
export function RowInput({ row, onEnter, ...looks }: Props): ReactElement {
  function enter(input: HTMLInputElement): void {
    if (input.reportValidity() && Number(input.value) !== row) onEnter(Number(input.value));
  }
  return (
    <TextInput
      {...looks}
      key={row}
      type="number"
      inputMode="numeric"
      min={0}
      defaultValue={row || ''}
      onBlur={({ currentTarget }) => currentTarget.validity.valid && enter(currentTarget)}
      onKeyDown={({ key, currentTarget }) => key === 'Enter' && enter(currentTarget)}
    />
  );
}
