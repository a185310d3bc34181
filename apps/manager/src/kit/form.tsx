import { useLeaving, useTexts, type TypedWork } from '@guestlist/client/react';
import { editingTexts } from '@guestlist/messages/editing';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { Button, Group, Modal, Stack, Text, TextInput, type TextInputProps } from '@mantine/core';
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

/** Goes beside a page's Save button, since typed work that was kept would otherwise pass for saved. */
export function Unsaved({ draft }: { draft: TypedWork }): ReactNode {
  const t = useTexts(editingTexts);
  if (!draft.isDirty) return null;
  return (
    <Group gap="xs">
      <Text size="sm" c="var(--caution)">
        {t('unsaved')}
      </Text>
      <Button variant="subtle" size="compact-sm" onClick={draft.discard}>
        {t('discard')}
      </Button>
    </Group>
  );
}

interface FormDialogProps extends FormProps {
  title: string;
  action: string;
  otherAction?: ReactNode;
  /** From `useDraft`. Without it, closing asks once anything inside has been typed in. With null, it never asks. */
  draft?: TypedWork | null;
  isBusy?: boolean;
  onClose: () => void;
}

/** Render it only while it is open. When it goes, the focus returns to what opened it. */
export function FormDialog(props: FormDialogProps): ReactElement {
  const { title, action, otherAction, draft, isBusy, onSubmit, onClose, children } = props;
  const t = useTexts(shellTexts);
  const editing = useTexts(editingTexts);
  const { isAsking, leave, stay, discard, noteTyping } = useLeaving(draft, onClose);
  useReturnFocus();
  return (
    <Modal opened onClose={leave} onInput={noteTyping} title={title} returnFocus={false}>
      <Form onSubmit={onSubmit}>
        {draft?.isResumed && <Unsaved draft={draft} />}
        {children}
        {isAsking ? (
          <Group key="question" gap="xs" w="100%" justify="end">
            <Text role="alert" w="100%">
              {editing('discardQuestion')}
            </Text>
            <Button variant="outline" color="red" onClick={discard}>
              {editing('discard')}
            </Button>
            <Button autoFocus onClick={stay}>
              {editing('keepEditing')}
            </Button>
          </Group>
        ) : (
          <Group gap="xs" w="100%">
            {otherAction}
            <Button variant="default" ml="auto" onClick={leave}>
              {t('cancel')}
            </Button>
            <Button type="submit" loading={isBusy}>
              {action}
            </Button>
          </Group>
        )}
      </Form>
    </Modal>
  );
}
