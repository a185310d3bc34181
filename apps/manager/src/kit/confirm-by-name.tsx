import { useTexts } from '@guestlist/client/react';
import { eventTexts } from '@guestlist/messages/manager-events';
import { Button, TextInput } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { Confirm } from './confirm';

interface Props {
  /** The event's name, which must be typed to go ahead. */
  name: string;
  title: string;
  warning: string;
  action: string;
  onConfirm: () => Promise<unknown>;
}

/** A button for what cannot be undone and touches a whole event. */
export function ConfirmByName({ name, title, warning, action, onConfirm }: Props): ReactElement {
  const t = useTexts(eventTexts);
  const [typed, setTyped] = useState<string>();
  return (
    <>
      <Button variant="outline" color="red" onClick={() => setTyped('')}>
        {title}
      </Button>
      {typed !== undefined && (
        <Confirm
          title={title}
          action={action}
          disabled={typed.trim() !== name}
          onConfirm={onConfirm}
          onClose={() => setTyped(undefined)}
        >
          {warning}
          <TextInput
            data-autofocus
            label={t('typeName', { name })}
            value={typed}
            onChange={({ target }) => setTyped(target.value)}
          />
        </Confirm>
      )}
    </>
  );
}
