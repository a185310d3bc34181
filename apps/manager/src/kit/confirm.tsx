import { useTexts } from '@guestlist/client/react';
import { shellTexts } from '@guestlist/messages/manager-shell';
import { Button, Group, Modal, Stack } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Problem } from './states';
import { useReturnFocus } from './use-return-focus';

interface Props {
  title: string;
  /** The label of the button that goes ahead. */
  action: string;
  disabled?: boolean;
  /** Going ahead loses nothing, so its button is not red. */
  isHarmless?: boolean;
  /** The dialog closes when it resolves, and shows the message if it throws. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** Asks before something that cannot be undone. Render it only while it is open. */
export function Confirm({ title, action, disabled, isHarmless, onConfirm, onClose, children }: Props): ReactElement {
  const t = useTexts(shellTexts);
  useReturnFocus();
  const { mutate, isPending, error } = useMutation({
    mutationFn: onConfirm,
    onSuccess: onClose,
    networkMode: 'always',
  });
  return (
    <Modal opened onClose={onClose} title={title}>
      <Stack
        component="form"
        onSubmit={(submitting) => {
          submitting.preventDefault();
          // React would carry it on to a form around the dialog.
          submitting.stopPropagation();
          mutate();
        }}
      >
        {children}
        <Problem message={error?.message} />
        <Group justify="end" gap="xs">
          <Button variant="default" onClick={onClose}>
            {t('cancel')}
          </Button>
          <Button type="submit" color={isHarmless ? undefined : 'red'} disabled={disabled} loading={isPending}>
            {action}
          </Button>
        </Group>
      </Stack>
    </Modal>
  );
}
