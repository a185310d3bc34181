import { useSession, useTexts } from '@guestlist/client/react';
import { accountTexts } from '@guestlist/messages/account-page';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { Confirm } from '../kit/confirm';
import { Field } from '../kit/form';

type Props = Omit<ComponentProps<typeof Confirm>, 'onConfirm'> & { onConfirm: (password: string) => Promise<unknown> };

/** Asks before something that a borrowed session must not be enough to do. */
export function ConfirmByPassword({ children, disabled, onConfirm, ...dialog }: Props): ReactElement {
  const t = useTexts(accountTexts);
  const { user } = useSession();
  const [password, setPassword] = useState('');
  return (
    <Confirm {...dialog} disabled={disabled || password === ''} onConfirm={() => onConfirm(password)}>
      {children}
      <input hidden readOnly autoComplete="username" value={user?.login} />
      {!disabled && (
        <Field
          type="password"
          autoComplete="current-password"
          data-autofocus
          label={t('current')}
          value={password}
          onChange={setPassword}
        />
      )}
    </Confirm>
  );
}
