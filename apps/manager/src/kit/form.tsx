import { useTexts } from '@guestlist/client/react';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { Button, Group, Modal, Stack, TextInput, type TextInputProps } from '@mantine/core';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useReturnFocus } from './use-return-focus';

const FIELD_WIDTH = '26rem';

interface FormProps {
  onSubmit: (form: HTMLFormElement) => unknown;
  children: ReactNode;
}

/** A column of fields that checks its own input, in the user's language rather than the browser's. */
export function Form({ onSubmit, children }: FormProps): ReactElement {
  return (
    <form
      noValidate
      style={{ width: '100%' }}
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit(event.currentTarget);
      }}
    >
      <Stack align="start">{children}</Stack>
    </form>
  );
}

type FieldProps = Omit<TextInputProps, 'onChange'> & { ref?: Ref<HTMLInputElement>; onChange?: (text: string) => void };

export function Field({ onChange, ...input }: FieldProps): ReactElement {
  return (
    <TextInput
      autoComplete="off"
      w="100%"
      maw={FIELD_WIDTH}
      inputWrapperOrder={['label', 'input', 'error', 'description']}
      {...input}
      onChange={({ target }) => onChange?.(target.value)}
    />
  );
}

interface FormDialogProps extends FormProps {
  title: string;
  action: string;
  otherAction?: ReactNode;
  onClose: () => void;
}

/** Render it only while it is open. When it goes, the focus returns to what opened it. */
export function FormDialog({ title, action, otherAction, onSubmit, onClose, children }: FormDialogProps): ReactElement {
  const t = useTexts(shellTexts);
  useReturnFocus();
  return (
    <Modal opened onClose={onClose} title={title} returnFocus={false}>
      <Form onSubmit={onSubmit}>
        {children}
        <Group gap="xs" w="100%">
          {otherAction}
          <Button variant="default" ml="auto" onClick={onClose}>
            {t('cancel')}
          </Button>
          <Button type="submit">{action}</Button>
        </Group>
      </Form>
    </Modal>
  );
}
