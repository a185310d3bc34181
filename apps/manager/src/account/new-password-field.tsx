import type { ApiError } from '@guestlist/client';
import { useTexts } from '@guestlist/client/react';
import { MIN_PASSWORD_LENGTH as least } from '@guestlist/domain';
import { accountTexts } from '@guestlist/messages/account-page';
import type { ReactElement } from 'react';
import { Field } from '../kit/form';

interface NewPasswordFieldProps {
  value: string;
  /** Shown here if it is about this field. */
  refusal: ApiError | null;
  onChange: (value: string) => void;
}

export function NewPasswordField({ value, refusal, onChange }: NewPasswordFieldProps): ReactElement {
  const t = useTexts(accountTexts);
  const reason = refusal?.code === 'invalid' ? t('newShort', { least }) : refusal?.message;
  return (
    <Field
      type="password"
      autoComplete="new-password"
      maxLength={256}
      label={t('new')}
      description={t('newHelp', { least })}
      error={refusal?.body.field === 'password' ? reason : undefined}
      value={value}
      onChange={onChange}
    />
  );
}
