import { useEndpointAction, useTexts } from '@guestlist/client/react';
import { changeAccount, deleteAccount, type Account } from '@guestlist/domain';
import { accountTexts } from '@guestlist/messages/account-page';
import type { ReactElement } from 'react';
import { Confirm } from '../kit/confirm';
import { Help } from '../kit/lines';
import { Banner } from '../kit/states';

export interface Ending {
  account: Account;
  way: 'disable' | 'delete';
}

export function EndingQuestion({ account, way, onClose }: Ending & { onClose: () => void }): ReactElement {
  const t = useTexts(accountTexts);
  const change = useEndpointAction(changeAccount);
  const remove = useEndpointAction(deleteAccount);
  const { id: userId, displayName: name, login, soleEvents: count } = account;
  const params = { userId };
  const isForGood = way === 'delete';
  return (
    <Confirm
      title={t(`admin.${way}One`, { name })}
      action={t(`admin.${way}`)}
      onConfirm={() =>
        isForGood ? remove.mutateAsync({ params }) : change.mutateAsync({ params, body: { disabled: true } })
      }
      onClose={onClose}
    >
      {login}
      <Help>{t(`admin.${way}Question`)}</Help>
      {count > 0 && <Banner tone="caution">{t(isForGood ? 'admin.passing' : 'admin.waiting', { count })}</Banner>}
    </Confirm>
  );
}
