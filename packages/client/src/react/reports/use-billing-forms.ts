import { billingForms, type BillingForms } from '@guestlist/domain';
import { reportScreens } from '@guestlist/messages/report-screens';
import { useClient } from '../client-context';
import { useTexts } from '../language';

export function useBillingForms(): BillingForms {
  const t = useTexts(reportScreens);
  const { platform } = useClient();
  return billingForms({ heads: t('problem.heads'), money: t('problem.money'), reason: t('problem.reason') }, () =>
    platform.newId(),
  );
}
